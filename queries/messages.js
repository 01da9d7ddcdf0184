import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { clearUnreadCount, updateCachedChat } from './chats';
import { addMessageToThread, addReadReceiptToThread } from './threads';
import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { getLastSequence } from '@/lib/chats';

/** Builds the predicate for the outbox items of `kind` that are addressed to `friendId`. */
export function matchChatItems(kind, friendId) {
	return (item) => item.kind === kind && item.payload.friendId === friendId;
}

/** Adds a message that the server has stored to the thread and the list of chats. */
export function addCachedMessage(account, { friendId, message, unreadCount }) {
	updateCachedChat(account.queryClient, friendId, (chat) =>
		getLastSequence(chat) <= message.sequence
			? { lastMessage: message, unreadCount: unreadCount ?? chat.unreadCount }
			: {},
	);
	addMessageToThread(account, friendId, message);
}

/** Returns the outbox items of the messages to `friendId`, in sending order. */
export function useUnsentMessages(friendId) {
	return useOutboxItems(matchChatItems('message', friendId));
}

/** Queues `{ kind, body }`, so it also works offline. */
export function useSendMessage(friendId) {
	const { outbox } = useAccount();
	return useMutation({
		mutationFn: ({ kind, body }) =>
			outbox.enqueue('message', {
				friendId,
				message: { id: randomUUID(), kind, body, createdAt: Date.now() },
			}),
	});
}

export function useDiscardMessage() {
	const { outbox } = useAccount();
	return useMutation({
		mutationFn: (messageId) =>
			outbox.discard(({ kind, payload }) => kind === 'message' && payload.message.id === messageId),
	});
}

/** A nudge is about this moment, so it needs a connection and is never queued. */
export function useSendNudge(friendId) {
	const account = useAccount();
	return useMutation({
		mutationFn: () => account.api.sendNudge(friendId, { id: randomUUID() }),
		onSuccess(message) {
			account.adapters.haptics.playSuccess();
			addCachedMessage(account, { friendId, message });
		},
	});
}

/** Marks the messages of `friendId` as read up to `sequence`, and queues the receipt. */
export async function markMessagesRead({ outbox, queryClient, userId }, friendId, sequence) {
	addReadReceiptToThread(queryClient, friendId, { readerId: userId, sequence, readAt: Date.now() });
	clearUnreadCount(queryClient, friendId, sequence);
	await outbox.enqueue('readReceipt', { friendId, sequence });
}
