import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { FriendTripCard } from '@/components/trips/FriendTripCard';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDistanceText } from '@/hooks/useDistanceText';
import { getErrorMessage } from '@/lib/errors';

function LocationCard({ friend, onPress }) {
	const distanceText = useDistanceText(friend.location);
	return (
		<Card className="flex-row items-center gap-3" onPress={() => onPress(friend)}>
			<Avatar person={friend} size={40} />
			<View className="flex-1 gap-0.5">
				<Text variant="heading" numberOfLines={1} className="text-left">
					{friend.displayName}
				</Text>
				<Text variant="caption">
					{friend.location.isApproximate ? `${distanceText} · approximate` : distanceText}
				</Text>
			</View>
		</Card>
	);
}

export function FriendRow(props) {
	return props.friend.trip ? <FriendTripCard {...props} /> : <LocationCard {...props} />;
}

export function SelectedFriendActions({ friend }) {
	return (
		<View className="flex-row gap-2.5">
			<Button
				variant="secondary"
				size="small"
				icon={MessageCircle}
				label="Message"
				className="flex-1"
				onPress={() => router.push(`/chats/${friend.id}`)}
			/>
			<Button
				variant="secondary"
				size="small"
				icon={UserRound}
				label="Profile"
				className="flex-1"
				onPress={() => router.push(`/friends/${friend.id}`)}
			/>
		</View>
	);
}

/** A notice that is short enough for the resting sheet. */
function SheetNotice({ title, message, action }) {
	return (
		<Card className="items-center gap-1 pb-1">
			<Text role="heading" variant="heading" className="text-center">
				{title}
			</Text>
			<Text className="text-center text-muted">{message}</Text>
			<Button variant="link" size="small" {...action} />
		</Card>
	);
}

/** What the sheet shows when `query`, the circle, gives it nobody to list. */
export function NoFriendsOnMap({ query }) {
	if (query.data?.length > 0) {
		return (
			<SheetNotice
				title="No one on the map yet"
				message="Friends appear when they share their location or a trip."
				action={{ label: 'Message a friend', onPress: () => router.navigate('/chats') }}
			/>
		);
	}
	if (query.data) {
		return (
			<SheetNotice
				title="Your map is for your circle"
				message="Add someone close. Nothing is shared until you turn it on."
				action={{ label: 'Add a friend', onPress: () => router.push('/add-friend') }}
			/>
		);
	}
	if (!query.error) return <PersonCardsSkeleton count={2} />;
	return (
		<SheetNotice
			title="Couldn’t load your friends"
			message={getErrorMessage(query.error)}
			action={{ label: 'Try again', onPress: () => query.refetch() }}
		/>
	);
}
