import CirclePause from 'lucide-react-native/icons/circle-pause';

import { Banner } from '@/components/ui/Banner';
import { useIsUnsaved } from '@/hooks/useIsUnsaved';
import { useProfile } from '@/queries/profile';
import { useIsPauseQueued, useResumeSharing } from '@/queries/sharingPause';

export function PauseBanner() {
	const { isSharingPaused } = useProfile();
	const isUnsaved = useIsUnsaved(useIsPauseQueued());
	const { resumeSharing, isResuming } = useResumeSharing();
	if (!isSharingPaused) return null;

	return (
		<Banner
			icon={CirclePause}
			title="Sharing is paused"
			message={isUnsaved && 'Not saved yet'}
			action={{ label: 'Resume', isLoading: isResuming, onPress: resumeSharing }}
			className="mx-4 mb-2.5"
		/>
	);
}
