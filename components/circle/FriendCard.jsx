import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { DistanceLabel } from '@/components/location/DistanceLabel';
import { TripBadge } from '@/components/trips/TripBadge';
import { Card } from '@/components/ui/Card';

import { PersonSummary } from './PersonSummary';

export const FriendCard = memo(function FriendCard({ friend }) {
	const { access, heartRate, location, status, trip } = friend;
	return (
		<Card className="mb-2.5 gap-2" onPress={() => router.push(`/friends/${friend.id}`)}>
			<PersonSummary
				person={friend}
				status={status}
				isHeartRateShared={access.heartRate}
				heartRate={heartRate}
			/>
			{(trip || location) && (
				<View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5 pl-[60px]">
					{trip && <TripBadge trip={trip} />}
					{location && <DistanceLabel location={location} isCompact={Boolean(trip)} />}
				</View>
			)}
		</Card>
	);
});
