import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';

import { location } from '../location';

jest.mock('expo-location', () => ({
	Accuracy: { Balanced: 3, High: 4 },
	GeofencingEventType: { Enter: 1, Exit: 2 },
	getBackgroundPermissionsAsync: jest.fn(),
	getCurrentPositionAsync: jest.fn(),
	getForegroundPermissionsAsync: jest.fn(),
	hasServicesEnabledAsync: jest.fn(),
	startLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
	defineTask: jest.fn(),
	isTaskRegisteredAsync: async () => true,
	unregisterTaskAsync: jest.fn(),
}));

const NATIVE_LOCATION = {
	coords: {
		latitude: 43.65,
		longitude: -79.38,
		accuracy: 12,
		altitude: 90,
		heading: -1,
		speed: -1,
	},
	timestamp: 1_780_000_000_000.627,
};
const POINT = { lat: 43.65, lng: -79.38, accuracyM: 12, recordedAt: 1_780_000_000_001 };
const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
const DENIED = { granted: false, status: 'denied', canAskAgain: false };

const tasks = Object.fromEntries(TaskManager.defineTask.mock.calls);
const updateHandler = jest.fn();
location.setUpdateHandler(updateHandler);

beforeEach(() => {
	jest.clearAllMocks();
	Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);
	Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
	Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
	Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each(['nearbeat-movement', 'nearbeat-trip'])(
	'%s delivers points with integer times',
	async (name) => {
		await tasks[name]({ data: { locations: [NATIVE_LOCATION] }, error: null });

		expect(updateHandler).toHaveBeenCalledWith([POINT]);
	},
);

test('a task error delivers nothing', async () => {
	await tasks['nearbeat-trip']({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });

	expect(updateHandler).not.toHaveBeenCalled();
});

test('entering the geofence delivers the current position', async () => {
	await tasks['nearbeat-arrival']({ data: { eventType: Location.GeofencingEventType.Enter } });

	expect(updateHandler).toHaveBeenCalledWith([POINT]);
});

test('the initial state outside the geofence delivers nothing', async () => {
	await tasks['nearbeat-arrival']({ data: { eventType: Location.GeofencingEventType.Exit } });

	expect(updateHandler).not.toHaveBeenCalled();
});

test('the trip task is stopped even if the movement task fails to start', async () => {
	Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not authorized'));

	await expect(location.setUpdateMode('movement')).rejects.toThrow('Not authorized');

	expect(TaskManager.unregisterTaskAsync.mock.calls).toEqual([['nearbeat-trip']]);
});

test('the permission is "whileUsing" without the background permission', async () => {
	Location.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);

	expect(await location.getPermission()).toEqual({ permission: 'whileUsing', isPrecise: true });
});

test('the permission is "denied" while location services are off', async () => {
	Location.hasServicesEnabledAsync.mockResolvedValue(false);

	expect(await location.getPermission()).toMatchObject({ permission: 'denied' });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
	'%j is not precise',
	async (details) => {
		Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

		expect(await location.getPermission()).toEqual({ permission: 'always', isPrecise: false });
	},
);

test('a request opens the settings when the system no longer asks', async () => {
	Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
	const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

	await location.requestPermission('whileUsing');

	expect(openSettings).toHaveBeenCalled();
});
