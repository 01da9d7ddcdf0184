import { useRouter } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { METRICS } from '@/constants/metrics';
import { useHealthState } from '@/hooks/useHealthState';
import { findMeasurements, getOwnHistoryDays } from '@/lib/readings';
import { useProfile } from '@/queries/profile';

import { MetricGrid } from './MetricGrid';
import { METRIC_LABELS } from './metricLabels';
import { Tile } from './MetricTile';

// HealthKit does not reveal a denied read permission, so both causes are always named.
const NOT_SHARED_TITLE = 'Not shared from health data';
const NOT_SHARED_CAUSES =
	'Either Nearbeat isn’t allowed to read it, or your health app has nothing recent.';

const NOT_SHARED_COPY = {
	title: NOT_SHARED_TITLE,
	message: NOT_SHARED_CAUSES,
	actionLabel: 'Open settings',
};
const NOT_CONNECTED_COPY = {
	title: 'See your health here',
	message: 'Heart rate, steps, sleep and more. It’s private until you share it.',
	actionLabel: 'Connect health data',
};

function NoReadingsCard({ onOpenSettings }) {
	const { availability, enabledMetrics } = useHealthState();
	const canConnect = enabledMetrics.length === 0 && availability !== 'unsupported';
	const { actionLabel, ...copy } = canConnect ? NOT_CONNECTED_COPY : NOT_SHARED_COPY;
	return (
		<Card className="p-0">
			<EmptyState
				{...copy}
				icon={HeartPulse}
				iconColor="heart"
				action={{ label: actionLabel, onPress: onOpenSettings }}
			/>
		</Card>
	);
}

/** The user's own `latest` readings and their charts. */
export function OwnReadings({ latest, scrollRef }) {
	const router = useRouter();
	const profile = useProfile();
	const measurements = findMeasurements(latest, METRICS);
	const emptyCount = METRICS.filter((metric) => !measurements[metric]).length;
	const openSettings = () => router.push('/health-data');

	if (emptyCount === METRICS.length) return <NoReadingsCard onOpenSettings={openSettings} />;

	return (
		<>
			<MetricGrid
				ownerId={profile.id}
				historyDays={getOwnHistoryDays(profile)}
				measurements={measurements}
				scrollRef={scrollRef}
				renderEmptyTile={(metric) => (
					<Tile
						metric={metric}
						aria-label={`${METRIC_LABELS[metric].title}, ${NOT_SHARED_TITLE}, Open settings`}
						onPress={openSettings}
					>
						<Text variant="caption">{NOT_SHARED_TITLE}</Text>
						<Text variant="caption" className="font-semibold text-tint">
							Open settings
						</Text>
					</Tile>
				)}
			/>
			{emptyCount > 0 && (
				<Text variant="caption" className="px-1">
					Missing something? {NOT_SHARED_CAUSES}
				</Text>
			)}
		</>
	);
}
