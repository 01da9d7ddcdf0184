import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { getLastSequence } from '@/lib/chats';

import { clearUnreadCount, updateCachedChat } from './chats';
import { addMessageToThread, addReadReceiptToThread } from './threads';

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

function enqueueMessage(outbox, friendId, { kind, body }) {
	const message = { id: randomUUID(), kind, body, createdAt: Date.now() };
	return outbox.enqueue('message', { friendId, message });
}

function discardMessage(outbox, messageId) {
	return outbox.discard(
		({ kind, payload }) => kind === 'message' && payload.message.id === messageId,
	);
}

/** Queues `{ kind, body }`, so it also works offline. */
export function useSendMessage(friendId) {
	const { outbox } = useAccount();
	return useMutation({ mutationFn: (content) => enqueueMessage(outbox, friendId, content) });
}

/** Replaces a refused message with a new one at the end of the queue. */
export function useResendMessage(friendId) {
	const { outbox } = useAccount();
	return useMutation({
		async mutationFn(message) {
			await enqueueMessage(outbox, friendId, message);
			await discardMessage(outbox, message.id);
		},
	});
}

export function useDiscardMessage() {
	const { outbox } = useAccount();
	return useMutation({ mutationFn: (messageId) => discardMessage(outbox, messageId) });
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
