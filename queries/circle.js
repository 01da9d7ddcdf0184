import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { applyExpiry, intersectAccess, removeUnsharedData, sortFriends } from '@/lib/circle';

import { replaceQueryData, updateQueryData } from './cacheUpdates';

export const CIRCLE_KEY = ['circle'];

/** The query's data is the array of friends, in display order. */
export function buildCircleQuery(api) {
	return {
		queryKey: CIRCLE_KEY,
		queryFn: async () => sortFriends((await api.getCircle()).friends.map(removeUnsharedData)),
	};
}

export function useCircle(select) {
	return useQuery({ ...buildCircleQuery(useAccount().api), select });
}

/** The query's data is null when `friendId` is not in the circle. */
export function useFriend(friendId) {
	return useCircle(
		useCallback((friends) => friends.find(({ id }) => id === friendId) ?? null, [friendId]),
	);
}

export function useRemoveFriend() {
	const { api, queryClient } = useAccount();
	return useMutation({
		mutationFn: (friendId) => api.removeFriend(friendId),
		onSuccess: (_, friendId) => removeCachedFriend(queryClient, friendId),
	});
}

export function getCachedFriends(queryClient) {
	return queryClient.getQueryData(CIRCLE_KEY) ?? [];
}

export function refetchCircle(queryClient) {
	return queryClient.invalidateQueries({ queryKey: CIRCLE_KEY, refetchType: 'all' });
}

function mergeIntoFriend(friends, friendId, getChanges) {
	return sortFriends(
		friends.map((friend) =>
			friend.id === friendId ? removeUnsharedData({ ...friend, ...getChanges(friend) }) : friend,
		),
	);
}

/**
 * Merges `getChanges(friend)` into one cached friend. It runs again on the result of a request in
 * flight, which may be older than the change, so `getChanges` keeps the newer of the two.
 */
export function updateCachedFriend(queryClient, friendId, getChanges) {
	updateQueryData(queryClient, CIRCLE_KEY, (friends) =>
		mergeIntoFriend(friends, friendId, getChanges),
	);
}

/** Applies `updateFriends`, discards any response that was requested before, and refetches. */
async function revokeFromCircle(queryClient, updateFriends) {
	await replaceQueryData(queryClient, CIRCLE_KEY, (friends) => friends && updateFriends(friends));
	refetchCircle(queryClient);
}

/** Like `updateCachedFriend`, for a change that takes data away. */
export function revokeCachedData(queryClient, friendId, getChanges) {
	return revokeFromCircle(queryClient, (friends) => mergeIntoFriend(friends, friendId, getChanges));
}

export function applyAccessChange(queryClient, { friendId, access }) {
	return revokeCachedData(queryClient, friendId, (friend) => ({
		access: intersectAccess(friend.access, access),
	}));
}

export function removeCachedFriend(queryClient, friendId) {
	return revokeFromCircle(queryClient, (friends) => friends.filter(({ id }) => id !== friendId));
}

export function expireCachedData(queryClient, now) {
	updateQueryData(queryClient, CIRCLE_KEY, (friends) =>
		friends.map((friend) => applyExpiry(friend, now)),
	);
}
