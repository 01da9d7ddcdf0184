import { View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Card } from './Card';

/** A grey shape that stands where content will appear. */
export function Skeleton({ className }) {
	return <View className={mergeClassNames('rounded-md bg-border', className)} />;
}

/** Announces its skeleton `children` as loading. */
export function SkeletonGroup({ className, children }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label="Loading"
			className={mergeClassNames('gap-2.5', className)}
		>
			{children}
		</View>
	);
}

/** `count` cards, each with an avatar and two lines. */
export function PersonCardsSkeleton({ count = 4 }) {
	return (
		<SkeletonGroup>
			{Array.from({ length: count }, (_, index) => (
				<Card key={index} className="flex-row items-center gap-3">
					<Skeleton className="h-12 w-12 rounded-full" />
					<View className="flex-1 gap-2">
						<Skeleton className="h-4 w-1/3" />
						<Skeleton className="h-3 w-1/2" />
					</View>
				</Card>
			))}
		</SkeletonGroup>
	);
}
