import { SHARING_TYPES } from '@/constants/sharing';

import { CIRCLE_KEY, getCachedFriends } from './circle';
import { subscribeToQueryData } from './queryClient';

const collectAccess = (friends) => new Map(friends.map(({ id, access }) => [id, access]));

/** Calls `listener(friendId, type)` when a friend stops sharing `type`, also without an event. */
export function subscribeToRevokedAccess(queryClient, listener) {
	let accessById = collectAccess(getCachedFriends(queryClient));
	return subscribeToQueryData(queryClient, CIRCLE_KEY, (friends) => {
		const previousAccessById = accessById;
		accessById = collectAccess(friends);
		for (const { id, access } of friends) {
			for (const type of SHARING_TYPES) {
				if (previousAccessById.get(id)?.[type] && !access[type]) listener(id, type);
			}
		}
	});
}
