import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { List, ListRow } from '@/components/ui/List';
import { useAccount } from '@/hooks/useAccount';
import { useHealthState } from '@/hooks/useHealthState';
import { useLatestReadings } from '@/queries/readings';

import { ImportStatus } from './ImportStatus';

/** The status of the import, or an invitation to start it. Nothing while it is up to date. */
export function ImportProgress() {
	const { userId } = useAccount();
	const { availability, enabledMetrics } = useHealthState();
	const hasReadings = useLatestReadings(userId).data?.readings.length > 0;

	if (enabledMetrics.length > 0) return <ImportStatus />;
	// Without readings, the empty state of My Health already invites the user.
	if (availability === 'unsupported' || !hasReadings) return null;
	return (
		<List>
			<ListRow
				icon={HeartPulse}
				iconColor="heart"
				title="Connect health data"
				description="Keep readings up to date"
				onPress={() => router.push('/health-data')}
			/>
		</List>
	);
}
