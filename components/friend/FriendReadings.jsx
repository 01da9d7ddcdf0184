import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { MetricGrid } from '@/components/health/MetricGrid';
import { Tile } from '@/components/health/MetricTile';
import { TilesSkeleton } from '@/components/health/ReadingsSkeleton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Text } from '@/components/ui/Text';
import { METRICS } from '@/constants/metrics';
import { findMeasurements, getSharingType } from '@/lib/readings';
import { useLatestReadings } from '@/queries/readings';

function renderEmptyTile(metric) {
	return (
		<Tile accessible metric={metric}>
			<Text className="pt-1 text-muted">No recent reading</Text>
		</Tile>
	);
}

function VitalsPlaceholder({ query }) {
	if (!query.error) return <TilesSkeleton />;
	return <ErrorState isInline query={query} title="Couldn’t load vitals" />;
}

/** The readings that `friend` shares. The heart rate does not wait for the vitals to load. */
export function FriendReadings({ friend, scrollRef }) {
	const { access, heartRate } = friend;
	const vitalsQuery = useLatestReadings(friend.id, { enabled: access.vitals });

	if (!access.heartRate && !access.vitals) {
		return (
			<Card className="p-0">
				<EmptyState
					icon={HeartPulse}
					iconColor="muted"
					title="No readings shared"
					message="If they share heart rate or vitals with you, you’ll see them here."
				/>
			</Card>
		);
	}

	const { today, fetchDate, readings = [] } = vitalsQuery.data ?? {};
	const isLoaded = { heartRate: access.heartRate, vitals: access.vitals && Boolean(today) };
	const metrics = METRICS.filter((metric) => isLoaded[getSharingType(metric)]);
	const heartRates = heartRate ? [{ type: 'hr', ...heartRate }] : [];
	return (
		<>
			{metrics.length > 0 && (
				<MetricGrid
					ownerId={friend.id}
					historyDays={friend.historyDays}
					measurements={findMeasurements(
						{ today, fetchDate, readings: [...heartRates, ...readings] },
						metrics,
					)}
					renderEmptyTile={renderEmptyTile}
					scrollRef={scrollRef}
				/>
			)}
			{access.vitals && !isLoaded.vitals && <VitalsPlaceholder query={vitalsQuery} />}
		</>
	);
}
