import { CIRCLE_KEY, getCachedFriends } from './circle';
import { subscribeToQueryData } from './queryClient';

const collectIds = (friends) => new Set(friends.map(({ id }) => id));

/** Calls `listener` with the id of each friend who leaves the circle, also without an event. */
export function subscribeToRemovedFriends(queryClient, listener) {
	let friendIds = collectIds(getCachedFriends(queryClient));
	return subscribeToQueryData(queryClient, CIRCLE_KEY, (friends) => {
		const previousIds = friendIds;
		friendIds = collectIds(friends);
		for (const friendId of previousIds) {
			if (!friendIds.has(friendId)) listener(friendId);
		}
	});
}
