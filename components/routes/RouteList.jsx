import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Text } from '@/components/ui/Text';
import { RETENTION_DAYS } from '@/constants/time';

import { RouteRow } from './RouteRow';
import { RoutesSkeleton } from './RoutesSkeleton';

const getRouteId = (route) => route.id;
const renderRoute = ({ item }) => (
	<View className="pb-2.5">
		<List>
			<RouteRow route={item} />
		</List>
	</View>
);

function ListFooter({ query }) {
	const router = useRouter();
	const { historyDays } = query.data;
	if (query.isFetchNextPageError && !query.isFetching) {
		return (
			<>
				<Text variant="caption" className="text-center">
					Couldn’t load older routes.
				</Text>
				<Button
					variant="link"
					size="small"
					label="Try again"
					onPress={() => query.fetchNextPage()}
				/>
			</>
		);
	}
	if (query.hasNextPage) return <RoutesSkeleton count={1} />;
	return (
		<>
			<Text variant="caption" className="pt-1.5 text-center">
				Your last {historyDays} days, visible only to you
			</Text>
			{historyDays < RETENTION_DAYS && (
				<Button
					variant="link"
					size="small"
					label={`See ${RETENTION_DAYS} days with Plus`}
					onPress={() => router.push('/paywall?reason=history')}
				/>
			)}
		</>
	);
}

/** Every route of `query`, a result of `useRoutes`, loaded a page at a time. */
export function RouteList({ query }) {
	function loadNextPage() {
		if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: query.isRefetching });
	}

	return (
		<FlashList
			data={query.data.routes}
			keyExtractor={getRouteId}
			renderItem={renderRoute}
			onEndReached={loadNextPage}
			ListFooterComponent={<ListFooter query={query} />}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
			refreshControl={<PullToRefresh onRefresh={query.refetch} />}
		/>
	);
}
