import Route from 'lucide-react-native/icons/route';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useRouteRecording, useSetRouteRecording } from '@/queries/locationSettings';

/** The "Record my routes" switch, as a row of a `List`. */
export function RecordRoutesRow() {
	const { location } = useAccount();
	const permission = useLocationPermission();
	const { isRecording, isStopUnsent } = useRouteRecording();
	const setRecording = useSetRouteRecording();
	const isUnsaved = useIsOffline() && isStopUnsent;

	function requestFirstPermission() {
		if (permission === 'undetermined') location.requestPermission('whileUsing');
	}

	return (
		<SwitchRow
			icon={Route}
			title="Record my routes"
			description={isUnsaved ? 'Not saved yet' : 'Only you can see them'}
			isOn={setRecording.isPending ? setRecording.variables : isRecording}
			onChange={(isOn) =>
				setRecording.mutate(isOn, isOn ? { onSuccess: requestFirstPermission } : {})
			}
		/>
	);
}
