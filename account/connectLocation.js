import { getLocationDemand } from '@/lib/locationRules';
import { CIRCLE_KEY, getCachedFriends, refetchCircle, updateCachedFriend } from '@/queries/circle';
import {
	buildLocationSettingsQuery,
	LOCATION_SETTINGS_KEY,
	sendLocationSettings,
} from '@/queries/locationSettings';
import { PROFILE_KEY } from '@/queries/profile';
import { subscribeToQueryData } from '@/queries/queryClient';
import { invalidateRouteList } from '@/queries/routes';
import { ACTIVE_TRIP_KEY } from '@/queries/trips';
import { createLocationSync } from '@/sync/locationSync';

const DEMAND_QUERY_KEYS = [CIRCLE_KEY, PROFILE_KEY, ACTIVE_TRIP_KEY, LOCATION_SETTINGS_KEY];

/** A late point never moves a pin back. One of the same time can change its precision. */
function applyLocationUpdate(queryClient, { friendId, location }) {
	updateCachedFriend(queryClient, friendId, (friend) =>
		location?.recordedAt < friend.location?.recordedAt ? {} : { location },
	);
}

/** Resuming changes the `locationEnabledAt` of every policy, and the plan sets the history window. */
function refetchOnProfileChange(queryClient) {
	let previous = queryClient.getQueryData(PROFILE_KEY);
	return subscribeToQueryData(queryClient, PROFILE_KEY, (profile) => {
		if (previous?.isSharingPaused && !profile.isSharingPaused) refetchCircle(queryClient);
		if (previous && previous.plan !== profile.plan) invalidateRouteList(queryClient);
		previous = profile;
	});
}

/** Moves friends' pins, tracks the phone's position, and uploads it while it is needed. */
export async function connectLocation(account) {
	const { adapters, api, events, outbox, queryClient, storage, onWake, onClose } = account;

	const getDemand = () =>
		getLocationDemand({
			friends: getCachedFriends(queryClient),
			profile: queryClient.getQueryData(PROFILE_KEY),
			trip: queryClient.getQueryData(ACTIVE_TRIP_KEY),
			settings: queryClient.getQueryData(LOCATION_SETTINGS_KEY),
			unsentItems: outbox.store.getState().items,
			now: Date.now(),
		});

	outbox.register('locationSettings', { send: (change) => sendLocationSettings(account, change) });
	outbox.register('locations', {
		async send({ points, isRoute }) {
			await api.uploadLocations({ points });
			// Route history refetches when it next comes into view, not after every point.
			if (isRoute) invalidateRouteList(queryClient, { refetchType: 'none' });
		},
	});

	events.on('location:update', (event) => applyLocationUpdate(queryClient, event));
	events.on('trip:update', ({ friendId, trip }) => {
		if (friendId === account.userId && trip.state !== 'active') invalidateRouteList(queryClient);
	});

	onClose(refetchOnProfileChange(queryClient));

	const sync = await createLocationSync({
		adapter: adapters.location,
		outbox,
		storage,
		getDemand,
		wake: account.wake,
	});

	for (const key of DEMAND_QUERY_KEYS) {
		onClose(subscribeToQueryData(queryClient, key, sync.reconcile));
	}
	onClose(outbox.store.subscribe(sync.reconcile));
	onClose(adapters.location.subscribe(sync.refresh));
	onClose(sync.close);
	onWake(sync.refresh);
	onWake(() => queryClient.prefetchQuery(buildLocationSettingsQuery(api)));
	events.on('idle', sync.flush);

	return {
		store: sync.store,
		statusStore: sync.statusStore,
		requestPermission: sync.requestPermission,
		openSettings: adapters.location.openSettings,
		getCurrentPosition: sync.getCurrentPosition,
		handleBackgroundUpdate: sync.handleBackgroundUpdate,
	};
}
