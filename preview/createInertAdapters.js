import { USER, USER_POSITION } from './people';
import { generateLatestReadings } from './readings';
import { refuseAction } from './refusal';

const ignoreCall = async () => {};
const listNothing = async () => [];
const ignoreListener = () => () => {};

function createInertHealth(storeName, openedAt) {
	return {
		storeName,
		getAvailability: async () => 'available',
		listDeniedMetrics: listNothing,
		readSamples: async (metric) =>
			generateLatestReadings(USER.id, metric, openedAt).map((reading) => ({
				...reading,
				startedAt: reading.measuredAt,
			})),
		readChanges: async () => ({ samples: [], deletedRecordIds: [], anchor: true, hasMore: false }),
		readStepCount: async () => 0,
		observeChanges: ignoreCall,
		requestAccess: refuseAction,
		openSettings: refuseAction,
	};
}

function createInertLocation() {
	const getPoint = () => ({ ...USER_POSITION, recordedAt: Date.now() });
	return {
		isForeground: () => true,
		subscribe: ignoreListener,
		getPermission: async () => ({ permission: 'always', isPrecise: true }),
		getCurrentPosition: async () => getPoint(),
		async watchPosition(listener) {
			listener(getPoint());
			return () => {};
		},
		setUpdateMode: ignoreCall,
		setGeofence: ignoreCall,
		requestPermission: refuseAction,
		openSettings: refuseAction,
	};
}

/**
 * Creates the adapters of Preview mode. Of the phone's own `adapters`, only the map view and the
 * haptics are used. The rest report every permission as granted, and refuse the user's actions.
 */
export function createInertAdapters(adapters, openedAt) {
	return {
		haptics: adapters.haptics,
		map: adapters.map,
		health: createInertHealth(adapters.health.storeName, openedAt),
		location: createInertLocation(),
		billing: {
			subscribe: ignoreListener,
			listTransactions: listNothing,
			getProducts: refuseAction,
			purchase: refuseAction,
			syncPurchases: refuseAction,
			openSubscriptions: refuseAction,
		},
		files: { deleteDownloads: ignoreCall },
		photoPicker: { pickPhoto: refuseAction },
		push: {
			getPermission: async () => 'granted',
			subscribeToTaps: ignoreListener,
			dismissMatching: ignoreCall,
			requestPermission: refuseAction,
			openSettings: refuseAction,
		},
		watch: {
			subscribe: ignoreListener,
			listPendingBatches: listNothing,
			updateContext: ignoreCall,
		},
		widgets: {
			getMinReloadIntervalMs: () => 0,
			listLiveTripIds: listNothing,
			saveSnapshot: ignoreCall,
			reloadWidgets: ignoreCall,
			showLiveTrip: ignoreCall,
		},
	};
}
