import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function RoutesSkeleton({ count }) {
	return (
		<SkeletonGroup>
			{Array.from({ length: count }, (_, index) => (
				<Card key={index} className="flex-row items-center gap-3 py-2.5">
					<Skeleton className="h-12 w-12 rounded-[10px]" />
					<View className="flex-1 gap-2">
						<Skeleton className="h-4 w-3/5" />
						<Skeleton className="h-3 w-2/5" />
					</View>
				</Card>
			))}
		</SkeletonGroup>
	);
}
