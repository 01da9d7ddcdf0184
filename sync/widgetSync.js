import { SECOND_MS } from '@/constants/time';
import { findDueReloads, WIDGET_NAMES } from '@/lib/widgetReloads';
import { EMPTY_SNAPSHOT } from '@/lib/widgetSnapshot';
import { createPersistedStore } from '@/stores/persistedStore';

const THROTTLE_INTERVAL_MS = SECOND_MS;

/** Removes all data from the widgets and the lock screen. */
export async function clearWidgets(adapter) {
	await adapter.saveSnapshot(EMPTY_SNAPSHOT);
	await adapter.reloadWidgets(WIDGET_NAMES);
	for (const tripId of await adapter.listLiveTripIds()) await adapter.endLiveTrip(tripId);
}

/** Publishes the result of `getSnapshot` to the widgets and the lock screen, through `adapter`. */
export async function createWidgetSync({ adapter, storage, getSnapshot }) {
	const store = createPersistedStore(storage, 'widgets', { lastReloads: {}, startedTripIds: [] });
	await store.ready;
	let lastTask = Promise.resolve();
	let throttleTimer;
	let hasPendingChange = false;
	let isClosed = false;

	async function reloadWidgets(snapshot) {
		const { lastReloads } = store.getState();
		const reloads = findDueReloads(snapshot, lastReloads, {
			minIntervalMs: adapter.getMinReloadIntervalMs(),
			now: Date.now(),
		});
		const names = Object.keys(reloads);
		if (names.length === 0) return;
		await adapter.reloadWidgets(names);
		await store.setState({ lastReloads: { ...lastReloads, ...reloads } });
	}

	/** A trip that was started and is no longer live has been dismissed, and stays dismissed. */
	async function updateLiveTrips(trips) {
		const liveIds = await adapter.listLiveTripIds();
		for (const liveId of liveIds) {
			if (!trips.some(({ id }) => id === liveId)) await adapter.endLiveTrip(liveId);
		}
		const previousIds = store.getState().startedTripIds;
		const startedTripIds = [];
		for (const trip of trips) {
			const isDismissed = previousIds.includes(trip.id) && !liveIds.includes(trip.id);
			if (isDismissed || (await adapter.showLiveTrip(trip))) startedTripIds.push(trip.id);
		}
		if (startedTripIds.join() !== previousIds.join()) await store.setState({ startedTripIds });
	}

	async function writeSnapshot() {
		if (isClosed) return;
		const snapshot = getSnapshot();
		await adapter.saveSnapshot(snapshot);
		await reloadWidgets(snapshot);
		await updateLiveTrips(snapshot.trips);
	}

	// Tasks run in series, so an older snapshot cannot overwrite a newer one.
	function enqueueTask(task) {
		lastTask = lastTask.then(task).catch(console.error);
		return lastTask;
	}

	function publish() {
		hasPendingChange = false;
		return enqueueTask(writeSnapshot);
	}

	/** Publishes at once, and then at most once per `THROTTLE_INTERVAL_MS`. */
	function requestPublish() {
		hasPendingChange = true;
		if (throttleTimer || isClosed) return;
		publish();
		throttleTimer = setTimeout(() => {
			throttleTimer = undefined;
			if (hasPendingChange) requestPublish();
		}, THROTTLE_INTERVAL_MS);
	}

	function close() {
		isClosed = true;
		clearTimeout(throttleTimer);
		return enqueueTask(() => clearWidgets(adapter));
	}

	return { publish, requestPublish, close };
}
