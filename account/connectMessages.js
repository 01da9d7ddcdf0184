import { AppState } from 'react-native';

import { ApiError, isRefusal } from '@/lib/errors';
import { showErrorToast } from '@/lib/toast';
import {
	buildChatsQuery,
	clearUnreadCount,
	refetchChats,
	removeCachedChat,
	updateCachedChat,
} from '@/queries/chats';
import { refetchCircle } from '@/queries/circle';
import { addCachedMessage, matchChatItems } from '@/queries/messages';
import { subscribeToRemovedFriends } from '@/queries/removedFriends';
import { addReadReceiptToThread, syncThreads } from '@/queries/threads';
import { createDraftStore } from '@/stores/drafts';
import { createNudgeStore } from '@/stores/nudges';

const MESSAGE_EVENTS = ['message:new', 'reaction', 'nudge'];

/** Sends queued messages and read receipts, keeps chats current, and deletes those that end. */
export async function connectMessages(account) {
	const { api, events, outbox, queryClient, storage, userId, onWake } = account;
	const drafts = createDraftStore(storage);
	const nudges = createNudgeStore();

	// The chat is hidden by now, so the failure cannot be shown in it.
	const reportUndeliverable = () => showErrorToast(new ApiError('message_undeliverable'));

	async function sendMessage({ friendId, message: { id, kind, body } }) {
		try {
			const message = await api.sendMessage(friendId, { id, kind, body });
			addCachedMessage(account, { friendId, message });
		} catch (error) {
			if (error.code !== 'friend_not_found') throw error;
			reportUndeliverable();
			refetchCircle(queryClient);
		}
	}

	async function sendReadReceipt({ friendId, sequence }) {
		try {
			await api.sendReadReceipt(friendId, { sequence });
			clearUnreadCount(queryClient, friendId, sequence);
		} catch (error) {
			// A receipt is refused only when its chat has ended, which needs no notice.
			if (!isRefusal(error)) throw error;
		}
	}

	function purgeChat(friendId) {
		const isUnsentMessage = matchChatItems('message', friendId);
		if (outbox.store.getState().items.some(isUnsentMessage)) reportUndeliverable();
		outbox.discard(isUnsentMessage);
		drafts.setDraft(friendId, '');
		removeCachedChat(queryClient, friendId);
	}

	outbox.register('message', { send: sendMessage, keepsRefused: true });
	outbox.register('readReceipt', { send: sendReadReceipt });

	// A restored query has no options, and events refetch it also while no screen observes it.
	const chatsQuery = buildChatsQuery(api);
	queryClient.setQueryDefaults(chatsQuery.queryKey, chatsQuery);

	for (const name of MESSAGE_EVENTS) events.on(name, (event) => addCachedMessage(account, event));
	events.on('nudge', ({ message }) => {
		if (message.senderId !== userId && AppState.currentState !== 'background') {
			nudges.playNudge(message);
		}
	});
	events.on('message:read', ({ friendId, unreadCount, ...receipt }) => {
		addReadReceiptToThread(queryClient, friendId, receipt);
		updateCachedChat(queryClient, friendId, () => ({ unreadCount }));
	});
	events.on('friend:changed', () => refetchChats(queryClient));
	subscribeToRemovedFriends(queryClient, purgeChat);

	onWake(async () => {
		await queryClient.prefetchQuery({ ...chatsQuery, staleTime: 0 });
		await syncThreads(account, queryClient.getQueryData(chatsQuery.queryKey) ?? []);
	});

	await drafts.ready;
	return { drafts, nudges };
}
