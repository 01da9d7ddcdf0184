import { useRouter } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { ChatActions } from '@/components/chat/ChatActions';
import { DistanceLabel } from '@/components/location/DistanceLabel';
import { PlusThroughNote } from '@/components/plus/PlusThroughNote';
import { FriendMenu } from '@/components/safety/FriendMenu';
import { FriendTripCard } from '@/components/trips/FriendTripCard';
import { Avatar } from '@/components/ui/Avatar';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatStatus } from '@/lib/status';
import { useFriend } from '@/queries/circle';
import { useRefreshReadings } from '@/queries/readings';

import { ActionTile } from './ActionTile';
import { FriendReadings } from './FriendReadings';
import { SharingSummaryRow } from './SharingSummaryRow';

/** The scroll offset past which the header takes over the friend's name. */
const HEADING_SCROLL_OFFSET = 48;

function FriendHeading({ friend }) {
	return (
		<View className="flex-row items-center gap-3 pb-1">
			<Avatar person={friend} size={64} />
			<View className="flex-1 gap-0.5">
				<Text role="heading" variant="value" numberOfLines={3}>
					{friend.displayName}
				</Text>
				{friend.status && <Text className="text-muted">{formatStatus(friend.status)}</Text>}
				{friend.location && <DistanceLabel location={friend.location} />}
			</View>
		</View>
	);
}

export function FriendPage({ friend }) {
	const router = useRouter();
	const { refetch: refetchFriend } = useFriend(friend.id);
	const refreshReadings = useRefreshReadings(friend.id);
	const scrollRef = useRef(null);
	const [isHeadingHidden, setIsHeadingHidden] = useState(false);

	return (
		<Screen
			header={
				<Header
					title={isHeadingHidden ? friend.displayName : undefined}
					trailing={<FriendMenu person={friend} isFriend />}
				/>
			}
			scrollRef={scrollRef}
			onScroll={({ nativeEvent }) =>
				setIsHeadingHidden(nativeEvent.contentOffset.y > HEADING_SCROLL_OFFSET)
			}
			onRefresh={() => Promise.all([refetchFriend(), refreshReadings()])}
		>
			<FriendHeading friend={friend} />
			<View className="flex-row gap-1.5">
				<ChatActions friend={friend} />
				<ActionTile
					icon={Route}
					label="Share trip"
					onPress={() => router.push(`/start-trip?friendId=${friend.id}`)}
				/>
			</View>
			{friend.trip && <FriendTripCard friend={friend} />}
			<FriendReadings friend={friend} scrollRef={scrollRef} />
			<PlusThroughNote friend={friend} />
			<SharingSummaryRow friend={friend} />
		</Screen>
	);
}
