import { createApp } from '@/createApp';
import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters';
import { createInertAdapters } from '@/preview/createInertAdapters';
import { createMemoryStorage } from '@/stores/memoryStorage';

jest.mock('@/createApp', () => ({ createApp: jest.fn() }));

// A local module exists only on the platforms that its expo-module.config.json names.
jest.mock('expo', () => {
	const { Platform } = require('react-native');
	const directories = require('node:fs').readdirSync('modules');

	function findModule(name) {
		const isLinked = directories.some((directory) => {
			const config = require(`@/modules/${directory}/expo-module.config.json`);
			const classNames = config[Platform.OS === 'ios' ? 'apple' : 'android']?.modules ?? [];
			return classNames.some((className) => className.endsWith(`${name}Module`));
		});
		return isLinked ? {} : null;
	}
	function requireNativeModule(name) {
		if (!findModule(name)) throw new Error(`Cannot find native module '${name}'`);
		return findModule(name);
	}
	return {
		...jest.requireActual('expo'),
		registerRootComponent: jest.fn(),
		requireNativeModule,
		requireOptionalNativeModule: findModule,
	};
});

jest.mock('@kingstinct/react-native-healthkit', () => ({ CategoryValueSleepAnalysis: {} }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-location', () => ({ Accuracy: {} }));
jest.mock('expo-notifications', () => ({
	AndroidImportance: {},
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-health-connect', () => ({ SleepStageType: {} }));
jest.mock('react-native-maps', () => ({}));

const SERVER_URL = 'https://nearbeat.example';

/** Returns "adapter.member" for each member of each adapter. */
function listMembers(adapters) {
	return Object.entries(adapters)
		.filter(([, adapter]) => typeof adapter === 'object')
		.flatMap(([name, adapter]) => Object.keys(adapter).map((member) => `${name}.${member}`));
}

function listMissingMembers(adapters, expectedAdapters) {
	const members = listMembers(adapters);
	return listMembers(expectedAdapters).filter((member) => !members.includes(member));
}

const fakes = createFakeAdapters({ serverUrl: SERVER_URL, storage: createMemoryStorage() });
let adapters;

beforeAll(() => {
	process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL;
	require('@/index');
	[adapters] = createApp.mock.lastCall;
});

test('the production entry passes the same adapters as the dev entry', () => {
	expect(Object.keys(adapters).sort()).toEqual(Object.keys(fakes).sort());
});

test('each fake has every member of its real adapter', () => {
	expect(listMissingMembers(fakes, adapters)).toEqual([]);
});

test("each real adapter has every member of Preview mode's inert adapter", () => {
	expect(listMissingMembers(adapters, createInertAdapters(adapters, Date.now()))).toEqual([]);
});
