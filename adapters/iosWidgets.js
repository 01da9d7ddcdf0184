import { ExtensionStorage } from '@bacons/apple-targets';
import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/constants/time';
import { appGroup } from '@/constants/widgets.json';

// WidgetKit grants a widget 40 to 70 reloads a day. Those from the foreground are not counted.
const BACKGROUND_RELOAD_INTERVAL_MS = 40 * MINUTE_MS;

const LiveActivity = requireNativeModule('LiveActivity');

export const iosWidgets = {
	async saveSnapshot(snapshot) {
		// Backups omit Library/Caches. They include the app group's user defaults.
		const directory = new Directory(Paths.appleSharedContainers[appGroup], 'Library', 'Caches');
		directory.create({ intermediates: true, idempotent: true });
		new File(directory, 'widget-snapshot.json').write(JSON.stringify(snapshot));
	},
	async reloadWidgets(names) {
		for (const name of names) ExtensionStorage.reloadWidget(name);
	},
	getMinReloadIntervalMs: () =>
		AppState.currentState === 'active' ? 0 : BACKGROUND_RELOAD_INTERVAL_MS,

	listLiveTripIds: () => LiveActivity.listTripIds(),
	showLiveTrip(trip) {
		const isDue = trip.etaAt <= Date.now();
		// Without the app, the system redraws an activity only once, when it becomes stale.
		const staleAt = isDue ? trip.expiresAt : Math.min(trip.etaAt, trip.expiresAt);
		return LiveActivity.showTrip({ id: trip.id, json: JSON.stringify(trip), isDue, staleAt });
	},
	endLiveTrip: (tripId) => LiveActivity.endTrip(tripId),
};
