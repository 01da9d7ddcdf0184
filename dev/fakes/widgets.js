import { EMPTY_SNAPSHOT } from '@/lib/widgetSnapshot';
import { createPersistedStore } from '@/stores/persistedStore';
import { renderWidget } from '@/widgets/renderWidget';

import { listWidgetTexts, resolveWidgetTree } from './widgetTree';

/** The sizes in dp at which a typical launcher draws the widgets. */
export const WIDGET_SIZES = {
	Trip: { width: 350, height: 120 },
	HeartRate: { width: 168, height: 160 },
	FriendDistance: { width: 168, height: 160 },
	FriendsMap: { width: 350, height: 160 },
};

const INITIAL_STATE = {
	snapshot: EMPTY_SNAPSHOT,
	// The snapshot that each widget read at its last reload, by widget name.
	loadedSnapshots: {},
	liveTrips: [],
	friendId: null,
};

/** A home screen with one of each Android widget, and a lock screen. */
export function createFakeWidgets({ storage }) {
	const store = createPersistedStore(storage, 'dev:widgets', INITIAL_STATE);

	async function updateState(getChanges) {
		await store.ready;
		await store.setState(getChanges);
	}

	const removeLiveTrip = (tripId) =>
		updateState(({ liveTrips }) => ({ liveTrips: liveTrips.filter(({ id }) => id !== tripId) }));

	return {
		saveSnapshot: (snapshot) => updateState(() => ({ snapshot })),
		reloadWidgets: (names) =>
			updateState(({ loadedSnapshots, snapshot }) => ({
				loadedSnapshots: {
					...loadedSnapshots,
					...Object.fromEntries(names.map((name) => [name, snapshot])),
				},
			})),
		getMinReloadIntervalMs: () => 0,
		async listLiveTripIds() {
			await store.ready;
			return store.getState().liveTrips.map(({ id }) => id);
		},
		async showLiveTrip(trip) {
			await updateState(({ liveTrips }) => ({
				liveTrips: [...liveTrips.filter(({ id }) => id !== trip.id), trip],
			}));
			return true;
		},
		endLiveTrip: removeLiveTrip,

		store,
		chooseFriend: (friendId) => updateState(() => ({ friendId })),
		dismissLiveTrip: removeLiveTrip,
		listLiveTrips: () => store.getState().liveTrips,
		/** Returns the texts that the widget `name` shows now, one per line. */
		readText(name) {
			const tree = buildWidgetTree(name, store.getState(), { scheme: 'light', now: Date.now() });
			return listWidgetTexts(tree).join('\n');
		},
	};
}

/** Renders the widget `name` from the `state` of the fake's store. */
export function buildWidgetTree(name, { loadedSnapshots, friendId }, options) {
	const snapshot = loadedSnapshots[name] ?? EMPTY_SNAPSHOT;
	return resolveWidgetTree(
		renderWidget(name, { snapshot, friendId, ...WIDGET_SIZES[name], ...options }),
	);
}
