import { DAY_MS } from '@/constants/time';
import { findNextExpiry } from '@/lib/circle';
import {
	applyAccessChange,
	buildCircleQuery,
	CIRCLE_KEY,
	expireCachedData,
	refetchCircle,
	removeCachedFriend,
} from '@/queries/circle';
import { purgeFriendData } from '@/queries/friendData';
import { refetchFriendRequests } from '@/queries/friendRequests';
import { buildProfileQuery, refetchProfile } from '@/queries/profile';
import { subscribeToQueryData } from '@/queries/queryClient';

/** Keeps the profile and the circle current, and deletes whatever stops being shared. */
export function connectCircle({ api, events, queryClient, onWake, onClose }) {
	let expiryTimer;
	const expireData = () => expireCachedData(queryClient, Date.now());

	// A restored query has no options, and events refetch it also while no screen observes it.
	for (const query of [buildCircleQuery(api), buildProfileQuery(api)]) {
		queryClient.setQueryDefaults(query.queryKey, query);
	}

	events.on('policy:changed', (event) => applyAccessChange(queryClient, event));
	events.on('friend:changed', () => refetchCircle(queryClient));
	events.on('friend:removed', ({ friendId }) => {
		removeCachedFriend(queryClient, friendId);
		refetchFriendRequests(queryClient);
	});
	events.on('requests:changed', () => refetchFriendRequests(queryClient));
	events.on('profile:changed', () => refetchProfile(queryClient));

	subscribeToQueryData(queryClient, CIRCLE_KEY, (friends) => {
		purgeFriendData(queryClient, friends);
		clearTimeout(expiryTimer);
		expiryTimer = setTimeout(expireData, Math.min(findNextExpiry(friends) - Date.now(), DAY_MS));
	});

	// Timers do not run while the app is suspended.
	events.on('resume', expireData);
	onWake(() =>
		Promise.all(
			[buildCircleQuery(api), buildProfileQuery(api)].map((query) =>
				queryClient.prefetchQuery({ ...query, staleTime: 0 }),
			),
		),
	);
	onClose(() => clearTimeout(expiryTimer));
}
