import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { ImportStatus } from './ImportStatus';
import { List, ListRow } from '@/components/ui/List';
import { useAccount } from '@/hooks/useAccount';
import { useHealthState } from '@/hooks/useHealthState';

/** The status of the import, or an invitation to start it. Nothing while it is up to date. */
export function ImportProgress() {
	const { storeName } = useAccount().health;
	const { availability, enabledMetrics } = useHealthState();

	if (enabledMetrics.length > 0) return <ImportStatus />;
	if (availability === 'unsupported') return null;
	return (
		<List>
			<ListRow
				icon={HeartPulse}
				iconColor="heart"
				title="Connect health data"
				description={`Choose what to read from ${storeName}`}
				onPress={() => router.push('/health-data')}
			/>
		</List>
	);
}
