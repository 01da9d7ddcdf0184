import { View } from 'react-native';

import { ChartSkeleton } from '@/components/charts/ChartPlaceholder';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

import { Tile } from './MetricTile';

const TILE_COUNT = 4;

function ReadingLines() {
	return (
		<View className="gap-2.5">
			<Skeleton className="h-3 w-16" />
			<Skeleton className="h-6 w-20" />
			<Skeleton className="h-3 w-24" />
		</View>
	);
}

export function TilesSkeleton() {
	return (
		<SkeletonGroup className="flex-row flex-wrap">
			{Array.from({ length: TILE_COUNT }, (_, index) => (
				<Tile key={index}>
					<ReadingLines />
				</Tile>
			))}
		</SkeletonGroup>
	);
}

export function ReadingsSkeleton() {
	return (
		<>
			<Card className="gap-2">
				<ReadingLines />
				<ChartSkeleton />
				<Skeleton className="mt-1 h-9 rounded-[10px]" />
			</Card>
			<TilesSkeleton />
		</>
	);
}
