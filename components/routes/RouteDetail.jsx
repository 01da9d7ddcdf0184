import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { MetricValue } from '@/components/health/MetricValue';
import { RouteMap } from '@/components/map/RouteMap';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatDistance } from '@/lib/geo';
import { formatRouteDay, formatRouteDuration, formatRouteTitle, joinDetails } from '@/lib/routes';
import { formatClockTime } from '@/lib/time';
import { getDestination } from '@/lib/trips';

const TRIP_OUTCOMES = { arrived: 'Arrived', ended: 'Ended early', expired: 'Timed out' };

function RouteTimes({ route }) {
	const now = useNow();
	const times = `${formatClockTime(route.startedAt)} – ${formatClockTime(route.endedAt)}`;
	const parts = [formatRouteDay(route, now), times, TRIP_OUTCOMES[route.trip?.state]];
	return <Text className="text-muted">{joinDetails(parts)}</Text>;
}

/** Splits a text such as "1 h 5 min" into `{ number, unit }` pairs. */
function splitIntoParts(text) {
	return Array.from(text.matchAll(/([^ ]+) ([^ ]+)/g), ([, number, unit]) => ({ number, unit }));
}

function Statistic({ icon, label, value }) {
	return (
		<Card accessible role="img" aria-label={`${label}, ${value}`} className="flex-1 gap-1">
			<View className="flex-row items-center gap-1.5">
				<Icon icon={icon} size={15} />
				<Text variant="caption" className="font-semibold text-tint">
					{label}
				</Text>
			</View>
			<MetricValue variant="value" parts={splitIntoParts(value)} />
		</Card>
	);
}

export function RouteDetail({ route }) {
	return (
		<>
			<View className="min-h-60 flex-1 overflow-hidden rounded-card bg-card">
				<RouteMap
					isInteractive
					points={route.points}
					destination={route.trip && getDestination(route.trip)}
				/>
			</View>
			<View className="gap-0.5 px-0.5 py-1.5">
				<Text role="heading" variant="subtitle" numberOfLines={3}>
					{formatRouteTitle(route)}
				</Text>
				<RouteTimes route={route} />
			</View>
			<View className="flex-row gap-2.5">
				<Statistic icon={Route} label="Distance" value={formatDistance(route.distanceM)} />
				<Statistic icon={Timer} label="Duration" value={formatRouteDuration(route)} />
			</View>
		</>
	);
}

export function RouteDetailSkeleton() {
	return (
		<SkeletonGroup className="flex-1">
			<Card className="min-h-60 flex-1" />
			<View className="gap-2.5 py-2">
				<Skeleton className="h-5 w-3/5" />
				<Skeleton className="h-4 w-2/5" />
			</View>
			<View className="flex-row gap-2.5">
				<Card className="h-20 flex-1" />
				<Card className="h-20 flex-1" />
			</View>
		</SkeletonGroup>
	);
}
