import {
	ACTIVE_TRIP_KEY,
	applyTripUpdate,
	buildActiveTripQuery,
	isFinishQueued,
	sendTripFinish,
} from '@/queries/trips';
import { createPersistedStore } from '@/stores/persistedStore';

/**
 * Keeps the user's own trip and the followed trips current, and sends queued trip endings.
 * The returned `store` holds what Start Trip remembers, which stays on this phone.
 */
export async function connectTrips(account) {
	const { events, outbox, queryClient, storage, onWake } = account;
	const activeTripQuery = buildActiveTripQuery(account);
	queryClient.setQueryDefaults(ACTIVE_TRIP_KEY, activeTripQuery);

	// The app can be terminated after the outbox has stored an ending and before the cache is saved.
	const restoredTrip = queryClient.getQueryData(ACTIVE_TRIP_KEY);
	if (restoredTrip && isFinishQueued(outbox, restoredTrip.id)) {
		queryClient.setQueryData(ACTIVE_TRIP_KEY, null);
	}

	outbox.register('trip', { send: (payload) => sendTripFinish(account, payload) });
	events.on('trip:update', (event) => applyTripUpdate(account, event));
	onWake(() => queryClient.prefetchQuery({ ...activeTripQuery, staleTime: 0 }));

	const store = createPersistedStore(storage, 'trips', {
		home: null,
		work: null,
		recentDestinations: [],
		lastMode: 'walk',
	});
	await store.ready;
	return { store };
}
