import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking } from 'react-native';

import palette from '@/constants/palette.json';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';

const GEOFENCE_TASK_NAME = 'nearbeat-arrival';

// Each mode has its own task: in the background, Android stops a foreground service only when its
// task is unregistered, not when the task's options change.
const UPDATE_TASKS = {
	movement: {
		name: 'nearbeat-movement',
		options: {
			accuracy: Location.Accuracy.Balanced,
			// iOS can suspend an app whose updates have a distance filter, so they are deferred instead.
			distanceInterval: 0,
			deferredUpdatesDistance: 50,
			timeInterval: MINUTE_MS,
			// After a pause, iOS does not resume the updates by itself.
			pausesUpdatesAutomatically: false,
		},
	},
	trip: {
		name: 'nearbeat-trip',
		options: {
			accuracy: Location.Accuracy.High,
			// Any distance would suppress the updates of a phone that stands still.
			distanceInterval: 0,
			timeInterval: 10 * SECOND_MS,
			deferredUpdatesInterval: 5 * SECOND_MS,
			pausesUpdatesAutomatically: false,
			showsBackgroundLocationIndicator: true,
			foregroundService: {
				notificationTitle: 'Sharing your trip',
				notificationBody: 'The friends you picked can see where you are.',
				notificationColor: palette.light.primary,
			},
		},
	},
};

const PERMISSION_CALLS = {
	whileUsing: {
		getStatus: Location.getForegroundPermissionsAsync,
		showPrompt: Location.requestForegroundPermissionsAsync,
	},
	always: {
		getStatus: Location.getBackgroundPermissionsAsync,
		showPrompt: Location.requestBackgroundPermissionsAsync,
	},
};

let updateHandler;

function convertToPoint({ coords, timestamp }) {
	return {
		lat: coords.latitude,
		lng: coords.longitude,
		accuracyM: coords.accuracy,
		// iOS reports fractions of a millisecond.
		recordedAt: Math.round(timestamp),
	};
}

async function getCurrentPosition() {
	const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
	return convertToPoint(await Location.getCurrentPositionAsync(options));
}

async function stopTask(name) {
	if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}

for (const { name } of Object.values(UPDATE_TASKS)) {
	TaskManager.defineTask(name, async ({ data, error }) => {
		// An error means that there is no fix at the moment. The updates continue.
		if (!error) await updateHandler(data.locations.map(convertToPoint));
	});
}

TaskManager.defineTask(GEOFENCE_TASK_NAME, async ({ data, error }) => {
	// Each registration also reports the initial state, which is an exit.
	if (error || data.eventType !== Location.GeofencingEventType.Enter) return;
	await updateHandler([await getCurrentPosition()]);
});

/** A point is `{ lat, lng, accuracyM, recordedAt }`. */
export const location = {
	/** `handler(points)` receives background updates. The app stays awake until it resolves. */
	setUpdateHandler(handler) {
		updateHandler = handler;
	},

	isForeground: () => AppState.currentState !== 'background',

	/** Calls `listener` when `isForeground` or `getPermission` may have a new result. */
	subscribe(listener) {
		const subscription = AppState.addEventListener('change', listener);
		return () => subscription.remove();
	},

	async getPermission() {
		const { android, granted, ios, status } = await Location.getForegroundPermissionsAsync();
		if (!granted) return { permission: status, isPrecise: true };
		const isPrecise = ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
		// Android keeps the permission while location is off for the whole phone.
		if (!(await Location.hasServicesEnabledAsync())) return { permission: 'denied', isPrecise };
		const background = await Location.getBackgroundPermissionsAsync();
		return { permission: background.granted ? 'always' : 'whileUsing', isPrecise };
	},

	/** Opens the settings instead when the system no longer shows the prompt for `level`. */
	async requestPermission(level) {
		const { getStatus, showPrompt } = PERMISSION_CALLS[level];
		if (!(await getStatus()).canAskAgain) return Linking.openSettings();
		const { granted } = await showPrompt();
		if (granted && !(await Location.hasServicesEnabledAsync())) {
			// Rejects when the user declines to turn location on.
			await Location.enableNetworkProviderAsync().catch(console.warn);
		}
	},

	openSettings: () => Linking.openSettings(),

	getCurrentPosition,

	/** Reports points while the app is in the foreground. Resolves to a function that stops it. */
	async watchPosition(listener) {
		const subscription = await Location.watchPositionAsync(
			{
				accuracy: Location.Accuracy.Balanced,
				distanceInterval: 20,
				mayShowUserSettingsDialog: false,
			},
			(update) => listener(convertToPoint(update)),
		);
		return () => subscription.remove();
	},

	/**
	 * Sets the background updates to "movement" (needs the permission "always"), "trip" (starts only
	 * in the foreground) or null.
	 */
	async setUpdateMode(mode) {
		const task = UPDATE_TASKS[mode];
		try {
			// Starting first leaves no interval in which iOS could suspend the app.
			if (task) await Location.startLocationUpdatesAsync(task.name, task.options);
		} finally {
			const otherTasks = Object.values(UPDATE_TASKS).filter((other) => other !== task);
			await Promise.all(otherTasks.map(({ name }) => stopTask(name)));
		}
	},

	/** Entering `region`, `{ lat, lng, radiusM }` or null, causes a background update. */
	setGeofence(region) {
		if (!region) return stopTask(GEOFENCE_TASK_NAME);
		return Location.startGeofencingAsync(GEOFENCE_TASK_NAME, [
			{
				identifier: 'destination',
				latitude: region.lat,
				longitude: region.lng,
				radius: region.radiusM,
				notifyOnEnter: true,
				notifyOnExit: false,
			},
		]);
	},
};
