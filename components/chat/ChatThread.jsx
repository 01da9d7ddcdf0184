import { useEffect, useRef } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { showErrorToast } from '@/lib/toast';
import { markMessagesRead, useSendMessage, useSendNudge } from '@/queries/messages';
import { useThread } from '@/queries/threads';

import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ReactionBar } from './ReactionBar';

/** While the chat is visible, marks `messages` as read and suppresses their notifications. */
function useMarkChatRead(friendId, messages) {
	const account = useAccount();
	const isVisible = useIsScreenVisible();

	useEffect(() => {
		if (isVisible) return account.notifications.suppressChat(friendId);
	}, [account, friendId, isVisible]);

	useEffect(() => {
		if (!isVisible || !messages) return;
		const unreadMessages = messages.filter(
			({ senderId, readAt }) => senderId === friendId && !readAt,
		);
		if (unreadMessages.length === 0) return;
		const nudge = unreadMessages.findLast(({ kind }) => kind === 'nudge');
		if (nudge) account.messages.nudges.playNudge(nudge);
		markMessagesRead(account, friendId, messages.at(-1).sequence).catch(showErrorToast);
	}, [account, friendId, isVisible, messages]);
}

export function ChatThread({ friend }) {
	const { haptics } = useAccount().adapters;
	const listRef = useRef(null);
	const thread = useThread(friend.id);
	const scrollToEnd = () => listRef.current?.scrollToEnd();
	const sendMessage = useSendMessage(friend.id);
	const sendNudge = useSendNudge(friend.id);
	useMarkChatRead(friend.id, thread.data);

	function sendReaction(body) {
		haptics.playSelection();
		sendMessage.mutate({ kind: 'reaction', body }, { onSuccess: scrollToEnd });
	}

	return (
		<Screen
			isScrollable={false}
			offlineMessage="Messages send when you’re back."
			header={
				<ChatHeader
					friend={friend}
					isNudging={sendNudge.isPending}
					onNudge={() => sendNudge.mutate(undefined, { onSuccess: scrollToEnd })}
				/>
			}
			footer={
				<>
					<ReactionBar onSelect={sendReaction} />
					<Composer friendId={friend.id} onQueued={scrollToEnd} />
				</>
			}
		>
			<MessageList ref={listRef} friend={friend} thread={thread} />
		</Screen>
	);
}
