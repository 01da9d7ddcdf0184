import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { getLastSequence, sortChats } from '@/lib/chats';

import { replaceQueryData, updateQueryData } from './cacheUpdates';

const CHATS_KEY = ['chats'];

/** The query's data is the array of chats, one per friend, in display order. */
export function buildChatsQuery(api) {
	return { queryKey: CHATS_KEY, queryFn: async () => (await api.listChats()).chats };
}

export function useChats(select) {
	return useQuery({ ...buildChatsQuery(useAccount().api), select });
}

function sumUnreadCounts(chats) {
	return chats.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

export function useUnreadCount() {
	return useChats(sumUnreadCounts).data ?? 0;
}

export function refetchChats(queryClient) {
	return queryClient.invalidateQueries({ queryKey: CHATS_KEY, refetchType: 'all' });
}

/** Merges `getChanges(chat)` into the cached chat with `friendId`. */
export function updateCachedChat(queryClient, friendId, getChanges) {
	return updateQueryData(queryClient, CHATS_KEY, (chats) =>
		sortChats(
			chats.map((chat) => (chat.friend.id === friendId ? { ...chat, ...getChanges(chat) } : chat)),
		),
	);
}

/** Clears the unread count, unless the chat has a message after `sequence`. */
export function clearUnreadCount(queryClient, friendId, sequence) {
	return updateCachedChat(queryClient, friendId, (chat) =>
		getLastSequence(chat) <= sequence ? { unreadCount: 0 } : {},
	);
}

/** Drops the chat with `friendId` at once, and discards any response that was requested before. */
export async function removeCachedChat(queryClient, friendId) {
	await replaceQueryData(queryClient, CHATS_KEY, (chats) =>
		chats?.filter(({ friend }) => friend.id !== friendId),
	);
	refetchChats(queryClient);
}
