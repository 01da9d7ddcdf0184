import { useRef } from 'react';

import { ImportProgress } from '@/components/health/ImportProgress';
import { OwnReadings } from '@/components/health/OwnReadings';
import { ReadingsSkeleton } from '@/components/health/ReadingsSkeleton';
import { RouteHistory } from '@/components/routes/RouteHistory';
import { TabHeader } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { WatchSyncChip } from '@/components/watch/WatchSyncChip';
import { useAccount } from '@/hooks/useAccount';
import { useLatestReadings, useRefreshReadings } from '@/queries/readings';
import { invalidateRouteList } from '@/queries/routes';

export default function HealthScreen() {
	const { health, queryClient, userId } = useAccount();
	const query = useLatestReadings(userId);
	const refreshReadings = useRefreshReadings(userId);
	const scrollRef = useRef(null);

	// An import can take minutes, so it is not awaited: its events update the screen.
	function handleRefresh() {
		health.importChanges();
		return Promise.all([refreshReadings(), invalidateRouteList(queryClient)]);
	}

	return (
		<Screen
			kind="tab"
			header={<TabHeader title="My Health" trailing={<WatchSyncChip />} />}
			scrollRef={scrollRef}
			onRefresh={handleRefresh}
		>
			<ImportProgress />
			<QueryContent
				query={query}
				skeleton={<ReadingsSkeleton />}
				errorTitle="Couldn’t load your readings"
			>
				{(latest) => <OwnReadings latest={latest} scrollRef={scrollRef} />}
			</QueryContent>
			<RouteHistory />
		</Screen>
	);
}
