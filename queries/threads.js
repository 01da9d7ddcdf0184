import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { applyReadReceipt, getLastSequence, insertMessage, isPageComplete } from '@/lib/chats';

import { keepFirstPage, updateQueryData } from './cacheUpdates';
import { useFriend } from './circle';
import { buildFriendKey } from './friendData';

// Each thread costs a request at the first wake-up, and space in the stored cache.
const MAX_CACHED_THREAD_COUNT = 20;

const buildThreadKey = (friendId) => buildFriendKey(friendId, 'chat');

/** The first page is the newest. A refetch starts from there, so it also catches up. */
function buildThreadQuery(api, friendId) {
	return {
		queryKey: buildThreadKey(friendId),
		queryFn: ({ pageParam }) => api.listMessages(friendId, { before: pageParam ?? undefined }),
		initialPageParam: null,
		getNextPageParam: ({ hasMore, messages }) => (hasMore ? messages[0].sequence : undefined),
		staleTime: 0,
	};
}

function selectMessages({ pages }) {
	return [...pages].reverse().flatMap((page) => page.messages);
}

function getNewestPage(queryClient, friendId) {
	return queryClient.getQueryData(buildThreadKey(friendId))?.pages[0];
}

function prefetchThread({ api, queryClient }, friendId) {
	return queryClient.prefetchInfiniteQuery(buildThreadQuery(api, friendId));
}

/** The query's data is the loaded messages, oldest first. Its next page is the older one. */
export function useThread(friendId) {
	const { api, queryClient } = useAccount();
	// Otherwise the next visit would refetch every page that was scrolled through.
	useEffect(
		() => () => {
			updateQueryData(queryClient, buildThreadKey(friendId), keepFirstPage);
		},
		[queryClient, friendId],
	);
	return useInfiniteQuery({ ...buildThreadQuery(api, friendId), select: selectMessages });
}

/** Returns the newest page of messages, oldest first. It is empty unless `friendId` is a friend. */
export function useRecentMessages(friendId) {
	const { api } = useAccount();
	const isFriend = Boolean(useFriend(friendId).data);
	const { data } = useInfiniteQuery({ ...buildThreadQuery(api, friendId), enabled: isFriend });
	return (isFriend && data?.pages[0].messages) || [];
}

/** Adds `message` to the cached thread, and fetches the thread if anything before it is missing. */
export async function addMessageToThread(account, friendId, message) {
	await updateQueryData(account.queryClient, buildThreadKey(friendId), (thread) => {
		const [newestPage, ...olderPages] = thread.pages;
		return { ...thread, pages: [insertMessage(newestPage, message), ...olderPages] };
	});
	const page = getNewestPage(account.queryClient, friendId);
	if (!page || !isPageComplete(page, message.sequence)) await prefetchThread(account, friendId);
}

export function addReadReceiptToThread(queryClient, friendId, receipt) {
	return updateQueryData(queryClient, buildThreadKey(friendId), (thread) => ({
		...thread,
		pages: thread.pages.map((page) => applyReadReceipt(page, receipt)),
	}));
}

/** Keeps the threads of the most recent `chats` ready for offline use, and drops the others. */
export async function syncThreads(account, chats) {
	const { queryClient } = account;
	for (const { friend } of chats.slice(MAX_CACHED_THREAD_COUNT)) {
		queryClient.removeQueries({ queryKey: buildThreadKey(friend.id), type: 'inactive' });
	}
	const outdatedChats = chats.slice(0, MAX_CACHED_THREAD_COUNT).filter((chat) => {
		const page = getNewestPage(queryClient, chat.friend.id);
		// A new friendship with the same person has a new chat id.
		return page?.chat.id !== chat.id || !isPageComplete(page, getLastSequence(chat));
	});
	await Promise.all(outdatedChats.map(({ friend }) => prefetchThread(account, friend.id)));
}
