import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsUnsaved } from '@/hooks/useIsUnsaved';
import { useProfile } from '@/queries/profile';
import { useIsPauseQueued, usePauseSharing, useResumeSharing } from '@/queries/sharingPause';
import { useActiveTrip } from '@/queries/trips';

import { UnsavedNote } from './UnsavedNote';

export function PauseSwitch() {
	const { isSharingPaused } = useProfile();
	const activeTrip = useActiveTrip();
	const isUnsaved = useIsUnsaved(useIsPauseQueued());
	const pauseSharing = usePauseSharing();
	const { resumeSharing, isResuming } = useResumeSharing();
	const [isConfirming, setIsConfirming] = useState(false);

	function setPaused(isPaused) {
		if (!isPaused) resumeSharing();
		else if (activeTrip) setIsConfirming(true);
		else pauseSharing.mutate();
	}

	function confirmPause() {
		setIsConfirming(false);
		pauseSharing.mutate();
	}

	return (
		<Section note="Friends aren’t notified, and resuming puts everything back as it was. Pausing ends a trip you’re on.">
			<List>
				<View>
					<SwitchRow
						icon={CirclePause}
						iconColor="warning"
						title="Pause all sharing"
						description="Hides your health and location"
						isOn={isSharingPaused}
						disabled={isResuming}
						onChange={setPaused}
					/>
					{isUnsaved && <UnsavedNote className="-mt-1 pb-3 pl-[60px] pr-3.5" />}
				</View>
			</List>
			<ConfirmDialog
				isOpen={isConfirming}
				onClose={() => setIsConfirming(false)}
				title="Pause and end your trip?"
				message="Friends who are following it will see that it ended."
				confirmLabel="Pause and end trip"
				onConfirm={confirmPause}
			/>
		</Section>
	);
}
