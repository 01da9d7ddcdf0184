import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { FriendMenu } from '@/components/safety/FriendMenu';
import { Avatar } from '@/components/ui/Avatar';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatAge, isReadingStale } from '@/lib/time';

// On narrower phones the heart rate and its age need the room.
const MIN_WIDTH_FOR_AVATAR = 360;

function HeartRateLine({ measurement: { value, measuredAt } }) {
	const now = useNow();
	const age = formatAge(measuredAt, now);
	const isStale = isReadingStale(measuredAt, now);
	return (
		<View className="flex-row items-center gap-1">
			<Icon icon={Heart} color={isStale ? 'muted' : 'heart'} size={11} isFilled />
			<Text variant="caption" className="shrink" maxFontSizeMultiplier={1.3}>
				{isStale ? `last reading ${age}` : `${Math.round(value)} bpm · ${age}`}
			</Text>
		</View>
	);
}

export function ChatHeader({ friend, onNudge, isNudging }) {
	const { width } = useWindowDimensions();
	return (
		<Header
			trailing={
				<View className="flex-row">
					<IconButton
						icon={Vibrate}
						label={`Nudge ${friend.displayName}`}
						className="bg-card"
						disabled={isNudging}
						onPress={onNudge}
					/>
					<FriendMenu person={friend} isFriend />
				</View>
			}
		>
			<Pressable
				role="link"
				accessibilityHint="Opens their page"
				className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
				onPress={() => router.push(`/friends/${friend.id}`)}
			>
				{width >= MIN_WIDTH_FOR_AVATAR && <Avatar person={friend} size={38} />}
				<View className="flex-1">
					<Text variant="heading" numberOfLines={1} className="text-left">
						{friend.displayName}
					</Text>
					{friend.heartRate && <HeartRateLine measurement={friend.heartRate} />}
				</View>
			</Pressable>
		</Header>
	);
}
