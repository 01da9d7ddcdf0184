import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { RANGE_DAYS } from '@/constants/metrics';
import { getErrorMessage } from '@/lib/errors';

import { CHART_HEIGHT } from './chartLayout';

const BAR_HEIGHT_CLASSES = ['h-16', 'h-24', 'h-12', 'h-20', 'h-28', 'h-14', 'h-[72px]'];

export function ChartSkeleton() {
	return (
		<View className="justify-center" style={{ height: CHART_HEIGHT }}>
			<SkeletonGroup className="flex-row items-end justify-around">
				{BAR_HEIGHT_CLASSES.map((className) => (
					<Skeleton key={className} className={`w-3 rounded-full ${className}`} />
				))}
			</SkeletonGroup>
		</View>
	);
}

/** Fills a chart's area while its history `query` is loading, has failed or has no readings. */
export function ChartPlaceholder({ query, range }) {
	if (!query.data && !query.error) return <ChartSkeleton />;

	const period = range === 'day' ? 'yet today' : `in the last ${RANGE_DAYS[range]} days`;
	return (
		<View className="items-center justify-center gap-1 px-2" style={{ minHeight: CHART_HEIGHT }}>
			<Text className="text-center font-semibold">
				{query.data ? `No readings ${period}` : 'Couldn’t load this chart'}
			</Text>
			<Text variant="caption" className="text-center">
				{query.data ? 'They show up here once they’re measured.' : getErrorMessage(query.error)}
			</Text>
			{!query.data && (
				<Button label="Try again" variant="link" size="small" onPress={() => query.refetch()} />
			)}
		</View>
	);
}
