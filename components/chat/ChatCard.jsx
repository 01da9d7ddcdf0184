import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { formatMessagePreview } from '@/lib/chats';
import { mergeClassNames } from '@/lib/classNames';
import { formatMessageTime } from '@/lib/messageTime';
import { isBlank } from '@/lib/text';
import { useUnsentMessages } from '@/queries/messages';

/** Returns the `text` under the name, and a `label` for text that has not reached the server. */
function getPreview({ friend, lastMessage, unreadCount }, unsentItems, draft) {
	const failedItem = unsentItems.find(({ errorCode }) => errorCode);
	if (unreadCount === 0) {
		if (failedItem)
			return { label: 'Not sent', isError: true, text: failedItem.payload.message.body };
		if (!isBlank(draft)) return { label: 'Draft', text: draft };
		if (unsentItems.length > 0)
			return { label: 'Queued', text: unsentItems.at(-1).payload.message.body };
	}
	if (!lastMessage) return { text: 'Say hello' };
	return { text: formatMessagePreview(lastMessage, lastMessage.senderId !== friend.id) };
}

export const ChatCard = memo(function ChatCard({ chat }) {
	const { friend, lastMessage, unreadCount } = chat;
	const now = useNow();
	const [draft] = useDraft(friend.id);
	const { label, isError, text } = getPreview(chat, useUnsentMessages(friend.id), draft);
	const time = lastMessage && formatMessageTime(lastMessage.createdAt, now);
	const isUnread = unreadCount > 0;
	const spokenParts = [friend.displayName, isUnread && `${unreadCount} unread`, label, text, time];

	return (
		<Card
			aria-label={spokenParts.filter(Boolean).join(', ')}
			className="mb-2.5 flex-row items-center gap-3"
			onPress={() => router.push(`/chats/${friend.id}`)}
		>
			<Avatar person={friend} />
			<View className="flex-1 gap-0.5">
				<View className="flex-row items-center gap-2">
					<Text variant="heading" numberOfLines={1} className="flex-1 text-left">
						{friend.displayName}
					</Text>
					<Text variant="caption" className={mergeClassNames(isUnread && 'font-medium text-tint')}>
						{time}
					</Text>
				</View>
				<View className="flex-row items-center gap-2">
					<Text
						numberOfLines={1}
						className={mergeClassNames('flex-1 text-left', !isUnread && 'text-muted')}
					>
						{label && (
							<Text
								className={mergeClassNames(
									'font-medium',
									isError ? 'text-destructive' : 'text-warning',
								)}
							>
								{`${label}: `}
							</Text>
						)}
						{text.replace(/\s+/g, ' ')}
					</Text>
					<CountBadge count={unreadCount} />
				</View>
			</View>
		</Card>
	);
});
