import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatDistance } from '@/lib/geo';
import { formatAge } from '@/lib/time';
import { formatSilence, getTripProgress, TRAVEL_PHRASES } from '@/lib/trips';

import { TRAVEL_MODES } from './travelModes';
import { TripHeadline } from './TripHeadline';

const MIN_WIDTH_FOR_LARGE_HEADLINE = 360;

function TripProgressBar({ trip }) {
	const progress = getTripProgress(trip);
	return (
		<View aria-hidden className="flex-row items-center">
			<View className="h-1.5 rounded-l-full bg-tint" style={{ flexGrow: progress }} />
			<View className="h-6 w-6 items-center justify-center rounded-full bg-primary">
				<Icon icon={TRAVEL_MODES[trip.mode].icon} color="white" size={13} />
			</View>
			<View className="h-1.5 rounded-r-full bg-border" style={{ flexGrow: 1 - progress }} />
		</View>
	);
}

function showOnMap(friend) {
	router.dismissTo({ pathname: '/map', params: { friendId: friend.id } });
}

/** The trip of `friend`, if they are on one. `onPress(friend)` defaults to opening the map. */
export function FriendTripCard({ friend, onPress = showOnMap }) {
	const now = useNow();
	const { width, fontScale } = useWindowDimensions();
	const { trip } = friend;
	if (!trip) return null;

	const { distanceM, remainingM = distanceM, startedAt, locatedAt = startedAt } = trip;
	const silence = formatSilence(trip, now);
	return (
		<Card className="gap-2" onPress={() => onPress(friend)}>
			<View className="flex-row items-center gap-3">
				<Avatar person={friend} size={40} />
				<TripHeadline
					trip={trip}
					now={now}
					title={`${friend.displayName} is ${TRAVEL_PHRASES[trip.mode]}`}
					subtitle={`to ${trip.destName}`}
					isCompact={width / fontScale < MIN_WIDTH_FOR_LARGE_HEADLINE}
				/>
			</View>
			<TripProgressBar trip={trip} />
			<Text variant="caption">
				{`${formatDistance(remainingM)} to go · `}
				{silence ? (
					<Text variant="caption" className="font-semibold text-warning">
						{silence}
					</Text>
				) : (
					`updated ${formatAge(locatedAt, now)}`
				)}
			</Text>
		</Card>
	);
}
