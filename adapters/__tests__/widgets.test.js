import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import {
	buildHeartRateReading,
	buildLocatedFriend,
	buildTestSnapshot,
	buildTravellingFriend,
} from '@/jest/widgetBuilders';
import { WIDGET_NAMES } from '@/lib/widgetReloads';

const mockFiles = new Map();
const mockModules = {
	LiveActivity: { showTrip: jest.fn() },
	WidgetHost: { grantImageAccess: jest.fn(), scheduleUpdate: jest.fn() },
};

jest.mock('expo', () => ({
	...jest.requireActual('expo'),
	requireNativeModule: (name) => mockModules[name],
}));
jest.mock('@bacons/apple-targets', () => ({ ExtensionStorage: {} }));
jest.mock('expo-file-system', () => {
	class Entry {
		constructor(...segments) {
			this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
		}
		get exists() {
			return mockFiles.has(this.uri);
		}
		create = () => {};
		write = (text) => mockFiles.set(this.uri, text);
		textSync = () => mockFiles.get(this.uri);
		delete = () => mockFiles.delete(this.uri);
	}
	const appleSharedContainers = { 'group.app.nearbeat': 'group' };
	const Paths = { cache: 'cache', document: 'document', appleSharedContainers };
	return { Directory: Entry, File: Entry, Paths };
});

const NOW = Date.UTC(2027, 0, 11, 23, 30);

beforeEach(() => {
	jest.useFakeTimers({ now: NOW });
	jest.clearAllMocks();
	mockFiles.clear();
});

describe('on Android', () => {
	const WIDGET_ID = 7;
	const buildWidgetInfo = (widgetName) => ({
		widgetName,
		widgetId: WIDGET_ID,
		width: 320,
		height: 160,
	});
	const nativeWidget = {
		drawWidgetById: jest.fn(),
		finishWidgetConfiguration: jest.fn(),
		getWidgetInfo: async (widgetName) => [buildWidgetInfo(widgetName)],
	};
	const getDrawnJson = () => JSON.stringify(nativeWidget.drawWidgetById.mock.lastCall[0]);
	let adapter;
	let runTask;
	let ConfigurationScreen;

	// The library picks its native module when it is imported.
	beforeAll(() => {
		NativeModules.AndroidWidget = nativeWidget;
		const platform = jest.replaceProperty(Platform, 'OS', 'android');
		require('react-native-android-widget');
		platform.restore();

		const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
		const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
		const { androidWidgets, registerAndroidWidgets } = require('../androidWidgets');
		registerAndroidWidgets();
		adapter = androidWidgets;
		const handleTask = registerTask.mock.lastCall[1]();
		runTask = (widgetAction, name) => handleTask({ widgetAction, ...buildWidgetInfo(name) });
		ConfigurationScreen = registerComponent.mock.lastCall[1]();
	});

	async function chooseFriend(name) {
		render(createElement(ConfigurationScreen, { widgetInfo: buildWidgetInfo('FriendDistance') }));
		await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
	}

	test.each(WIDGET_NAMES)('%s asks to open the app before the first snapshot', async (name) => {
		await runTask('WIDGET_ADDED', name);

		expect(getDrawnJson()).toContain('Open the app to set up');
	});

	test.each(WIDGET_NAMES)('a reload draws %s in light and dark', async (name) => {
		const sources = { friends: [buildTravellingFriend()], readings: [buildHeartRateReading()] };
		await adapter.saveSnapshot(buildTestSnapshot(sources));
		await chooseFriend(/Maya/);

		await adapter.reloadWidgets([name]);

		const root = { type: 'LinearLayoutWidget' };
		expect(nativeWidget.drawWidgetById.mock.lastCall).toMatchObject([
			{ light: root, dark: root },
			name,
			WIDGET_ID,
		]);
		expect(getDrawnJson()).not.toContain('Open the app to set up');
	});

	test('an alarm is set for the end of timed sharing, and its update hides the friend', async () => {
		const friend = buildLocatedFriend({ access: { locationEndsAt: NOW + HOUR_MS } });
		await adapter.saveSnapshot(buildTestSnapshot({ friends: [friend] }));
		await adapter.reloadWidgets(['FriendsMap']);
		expect(mockModules.WidgetHost.scheduleUpdate).toHaveBeenCalledWith(WIDGET_ID, NOW + HOUR_MS);

		jest.advanceTimersByTime(HOUR_MS);
		await runTask('WIDGET_UPDATE', 'FriendsMap');

		expect(getDrawnJson()).not.toContain('Maya');
	});

	test('the launcher is granted access to the image before a widget is drawn', async () => {
		await runTask('WIDGET_UPDATE', 'HeartRate');

		const [grantOrder] = mockModules.WidgetHost.grantImageAccess.mock.invocationCallOrder;
		expect(grantOrder).toBeLessThan(nativeWidget.drawWidgetById.mock.invocationCallOrder[0]);
	});

	test('a truncated snapshot is drawn as no data', async () => {
		mockFiles.set('cache/widget-snapshot.json', '{"friends":[');

		await runTask('WIDGET_UPDATE', 'Trip');

		expect(getDrawnJson()).toContain('Open the app to set up');
	});

	test('choosing a friend draws the widget and finishes the configuration', async () => {
		const friends = [buildLocatedFriend(), buildLocatedFriend({ displayName: 'Jonas' })];
		await adapter.saveSnapshot(buildTestSnapshot({ friends }));

		await chooseFriend(/Jonas/);

		expect(getDrawnJson()).toContain('Jonas');
		expect(nativeWidget.finishWidgetConfiguration).toHaveBeenCalledWith(WIDGET_ID, 'ok');
	});

	test('deleting a widget deletes its choice of friend', async () => {
		await adapter.saveSnapshot(buildTestSnapshot({ friends: [buildLocatedFriend()] }));
		await chooseFriend(/Maya/);

		await runTask('WIDGET_DELETED', 'FriendDistance');

		expect([...mockFiles.keys()]).toEqual(['cache/widget-snapshot.json']);
	});
});

describe('on iOS', () => {
	const loadAdapter = () => require('../iosWidgets').iosWidgets;

	test("the snapshot is saved in the app group's cache, which backups omit", async () => {
		await loadAdapter().saveSnapshot(buildTestSnapshot());

		expect([...mockFiles.keys()]).toEqual(['group/Library/Caches/widget-snapshot.json']);
	});

	test.each([
		['active', 0],
		['background', 40 * MINUTE_MS],
	])('while the app is %s, reloads are %i ms apart', (state, expected) => {
		AppState.currentState = state;

		expect(loadAdapter().getMinReloadIntervalMs()).toBe(expected);
	});

	test.each([
		['ETA', NOW + MINUTE_MS, { isDue: false, staleAt: NOW + MINUTE_MS }],
		['expiry once it is due', NOW - MINUTE_MS, { isDue: true, staleAt: NOW + HOUR_MS }],
	])("a Live Activity becomes stale at the trip's %s", async (_, etaAt, expected) => {
		await loadAdapter().showLiveTrip({ id: 'trip-1', etaAt, expiresAt: NOW + HOUR_MS });

		expect(mockModules.LiveActivity.showTrip.mock.lastCall[0]).toMatchObject(expected);
	});
});
