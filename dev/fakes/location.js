import { createStore } from 'zustand';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { getDistanceM } from '@/lib/geo';
import { createPersistedStore } from '@/stores/persistedStore';

export const HOME_POSITION = { lat: 43.6532, lng: -79.3832 };

const INITIAL_STATE = {
	permission: 'undetermined',
	isPrecise: true,
	// The user's answer to the next permission prompts.
	isPromptAccepted: true,
	position: { ...HOME_POSITION, accuracyM: 10 },
	updateMode: null,
	geofence: null,
};
const REDUCED_ACCURACY_M = 3000;

export function createFakeLocation({ storage }) {
	const store = createPersistedStore(storage, 'dev:location', INITIAL_STATE);
	const playbackStore = createStore(() => ({ isPlaying: false }));
	const changeListeners = new Set();
	const watchers = new Set();
	let updateHandler;
	let tripTimer;
	let playbackTimer;
	let isForeground = true;
	let lastRecordedAt = 0;
	let settingsOpenCount = 0;

	function createPoint() {
		const { isPrecise, position } = store.getState();
		lastRecordedAt = Math.max(Date.now(), lastRecordedAt + 1);
		const accuracyM = isPrecise ? position.accuracyM : REDUCED_ACCURACY_M;
		return { ...position, accuracyM, recordedAt: lastRecordedAt };
	}

	async function reportPosition() {
		const { geofence, updateMode } = store.getState();
		const point = createPoint();
		const isInGeofence = geofence && getDistanceM(point, geofence) <= geofence.radiusM;
		if (isForeground) watchers.forEach((watcher) => watcher(point));
		if (updateMode || isInGeofence) await updateHandler([point]);
	}

	async function saveState(changes) {
		await store.ready;
		await store.setState(changes);
	}

	async function moveTo({ lat, lng, accuracyM = 10 }) {
		await saveState({ position: { lat, lng, accuracyM } });
		await reportPosition();
	}

	/** Moves through `positions`, one a second, in place of the path that is playing. */
	function playPath([position, ...laterPositions]) {
		clearTimeout(playbackTimer);
		playbackStore.setState({ isPlaying: Boolean(position) });
		if (!position) return;
		moveTo(position);
		playbackTimer = setTimeout(() => playPath(laterPositions), SECOND_MS);
	}

	const notifyListeners = () => Promise.all([...changeListeners].map((listener) => listener()));

	async function openSettings() {
		settingsOpenCount += 1;
	}

	return {
		setUpdateHandler(handler) {
			updateHandler = handler;
		},
		isForeground: () => isForeground,
		subscribe(listener) {
			changeListeners.add(listener);
			return () => changeListeners.delete(listener);
		},
		async getPermission() {
			await store.ready;
			const { permission, isPrecise } = store.getState();
			return { permission, isPrecise };
		},
		async requestPermission(level) {
			const { isPromptAccepted, permission } = store.getState();
			if (permission === 'denied') await openSettings();
			else if (isPromptAccepted) await saveState({ permission: level });
			else if (permission === 'undetermined') await saveState({ permission: 'denied' });
		},
		openSettings,
		getCurrentPosition: async () => createPoint(),
		async watchPosition(listener) {
			watchers.add(listener);
			listener(createPoint());
			return () => watchers.delete(listener);
		},
		async setUpdateMode(updateMode) {
			clearInterval(tripTimer);
			// On a trip, a phone also reports while it stands still.
			if (updateMode === 'trip') tripTimer = setInterval(reportPosition, MINUTE_MS);
			await saveState({ updateMode });
		},
		setGeofence: (geofence) => saveState({ geofence }),

		store,
		playbackStore,
		moveTo,
		playPath,
		async setPermission(permission, { isPrecise = true } = {}) {
			await saveState({ permission, isPrecise });
			await notifyListeners();
		},
		async setIsForeground(value) {
			isForeground = value;
			await notifyListeners();
		},
		setIsPromptAccepted: (isPromptAccepted) => saveState({ isPromptAccepted }),
		getSettingsOpenCount: () => settingsOpenCount,
	};
}
