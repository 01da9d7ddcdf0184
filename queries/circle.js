import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { applyExpiry, intersectAccess, removeUnsharedData, sortFriends } from '@/lib/circle';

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

function setFriends(queryClient, updateFriends) {
	queryClient.setQueryData(CIRCLE_KEY, (friends) => friends && sortFriends(updateFriends(friends)));
}

function setFriend(queryClient, friendId, getChanges) {
	setFriends(queryClient, (friends) =>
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
	const applyChanges = () => setFriend(queryClient, friendId, getChanges);
	applyChanges();
	const query = queryClient.getQueryCache().find({ queryKey: CIRCLE_KEY });
	if (query?.state.fetchStatus === 'fetching') query.fetch().then(applyChanges, () => {});
}

/** Takes data away at once, and discards any response that was requested before. */
export async function revokeCachedData(queryClient, friendId, getChanges) {
	await queryClient.cancelQueries({ queryKey: CIRCLE_KEY });
	setFriend(queryClient, friendId, getChanges);
	refetchCircle(queryClient);
}

export function applyAccessChange(queryClient, { friendId, access }) {
	return revokeCachedData(queryClient, friendId, (friend) => ({
		access: intersectAccess(friend.access, access),
	}));
}

export async function removeCachedFriend(queryClient, friendId) {
	await queryClient.cancelQueries({ queryKey: CIRCLE_KEY });
	setFriends(queryClient, (friends) => friends.filter(({ id }) => id !== friendId));
	refetchCircle(queryClient);
}

export function expireCachedData(queryClient, now) {
	setFriends(queryClient, (friends) => friends.map((friend) => applyExpiry(friend, now)));
}
