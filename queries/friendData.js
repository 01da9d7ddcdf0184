/** What a friend must allow for each scope of cached data to be kept. */
const SCOPE_CHECKS = {
	heartRate: (friend) => friend.access.heartRate,
	vitals: (friend) => friend.access.vitals,
	trip: (friend) => Boolean(friend.trip),
	chat: () => true,
};

const ROOT_KEY = 'friends';

/**
 * Builds the key of any query that holds one friend's data. `purgeFriendData` deletes the query
 * once the friend stops sharing `scope` or leaves the circle.
 * @param {keyof typeof SCOPE_CHECKS} scope
 */
export function buildFriendKey(friendId, scope, ...rest) {
	return [ROOT_KEY, friendId, scope, ...rest];
}

export function isFriendKey(queryKey) {
	return queryKey[0] === ROOT_KEY;
}

export function purgeFriendData(queryClient, friends) {
	const friendsById = new Map(friends.map((friend) => [friend.id, friend]));
	queryClient.removeQueries({
		queryKey: [ROOT_KEY],
		predicate: ({ queryKey: [, friendId, scope] }) =>
			!friendsById.has(friendId) || !SCOPE_CHECKS[scope](friendsById.get(friendId)),
	});
}
