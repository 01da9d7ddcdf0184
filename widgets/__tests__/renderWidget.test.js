import palette from '@/constants/palette.json';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { androidWidgets } from '@/constants/widgets.json';
import { WIDGET_SIZES } from '@/dev/fakes/widgets';
import { listWidgetTexts, resolveWidgetTree } from '@/dev/fakes/widgetTree';
import {
	buildHeartRateReading,
	buildLocatedFriend,
	buildTestSnapshot,
	buildTravellingFriend,
} from '@/jest/widgetBuilders';

import { renderWidget } from '../renderWidget';

jest.mock('expo-localization', () => ({
	getLocales: () => [{ measurementSystem: 'metric' }],
	getCalendars: () => [{ uses24hourClock: true }],
}));

// Monday, 18:30 in Toronto.
const NOW = Date.UTC(2027, 0, 11, 23, 30);
jest.useFakeTimers({ now: NOW });

const SETUP_TEXT = 'Open the app to set up';
const maya = buildLocatedFriend();

function renderTree(name, sources, props) {
	const snapshot = buildTestSnapshot(sources);
	const defaults = { snapshot, now: NOW, scheme: 'dark', friendId: maya.id, ...WIDGET_SIZES[name] };
	return resolveWidgetTree(renderWidget(name, { ...defaults, ...props }));
}

const renderText = (...args) => listWidgetTexts(renderTree(...args)).join(' | ');

describe.each(androidWidgets.map(({ name }) => name))('%s', (name) => {
	const sources = {
		friends: [buildTravellingFriend({ id: maya.id })],
		readings: [buildHeartRateReading()],
	};

	test('asks to open the app without data', () => {
		expect(renderText(name)).toContain(SETUP_TEXT);
	});

	test.each(['light', 'dark'])('uses the %s palette', (scheme) => {
		const { style } = renderTree(name, sources, { scheme }).props;

		expect(style.backgroundColor).toBe(palette[scheme].background);
	});

	test('opens the matching screen', () => {
		const expectedUrls = { HeartRate: 'nearbeat://health', FriendsMap: 'nearbeat://map' };

		expect(renderTree(name, sources).props.clickActionData.uri).toBe(
			expectedUrls[name] ?? `nearbeat://map?friendId=${maya.id}`,
		);
	});
});

describe('the heart rate', () => {
	const sources = { readings: [buildHeartRateReading()] };

	test('has its measurement time', () => {
		expect(renderText('HeartRate', sources)).toBe('My heart rate | 66 | bpm | measured 18:25');
	});

	test('becomes the last reading after 24 hours', () => {
		expect(renderText('HeartRate', sources, { now: NOW + DAY_MS })).toContain('last reading Mon');
	});

	test('disappears after a week', () => {
		expect(renderText('HeartRate', sources, { now: NOW + 7 * DAY_MS })).toContain(SETUP_TEXT);
	});
});

describe("a friend's distance", () => {
	test('has the time of the location', () => {
		expect(renderText('FriendDistance', { friends: [maya] })).toBe(
			'M | Maya | 1.2 | km | as of 18:29',
		);
	});

	test('is rounded for an approximate location', () => {
		const location = { isApproximate: true, accuracyM: 1500 };
		const friends = [buildLocatedFriend({ id: maya.id, northM: 4800, location })];

		expect(renderText('FriendDistance', { friends })).toContain('About 5 | km');
	});

	test('needs the own position', () => {
		expect(renderText('FriendDistance', { friends: [maya], position: null })).toContain(
			'Turn on location to see how far',
		);
	});

	test('disappears when timed sharing ends', () => {
		const friends = [buildLocatedFriend({ id: maya.id, access: { locationEndsAt: NOW + 1 } })];

		expect(renderText('FriendDistance', { friends }, { now: NOW + 1 })).toBe(
			'M | Maya | No recent location',
		);
	});

	test('is not replaced by another when the chosen friend is gone', () => {
		const friends = [buildLocatedFriend({ displayName: 'Jonas' })];

		expect(renderText('FriendDistance', { friends })).toBe(`${SETUP_TEXT} | No friend chosen`);
	});
});

describe('the map', () => {
	test('lists as many of the nearest friends as fit', () => {
		const friends = ['Dad', 'Jonas', 'Priya', 'Maya'].map((displayName, index) =>
			buildLocatedFriend({ displayName, northM: 4000 - index * 1000 }),
		);

		expect(renderTree('FriendsMap', { friends }).props.accessibilityLabel).toBe(
			'Friends map. Maya, 1 km, as of 18:29. Priya, 2 km, as of 18:29. Jonas, 3 km, as of 18:29',
		);
	});

	test('draws a friend in the north above a friend in the south', () => {
		const friends = [maya, buildLocatedFriend({ northM: -5000 })];

		const [radar] = renderTree('FriendsMap', { friends }).children;
		const [northPin, southPin] = radar.children.slice(-2).map(({ props }) => props.style);

		expect(northPin.marginTop).toBeLessThan(southPin.marginTop);
	});

	test('shows friends without distances when the own position is unknown', () => {
		expect(renderText('FriendsMap', { friends: [maya], position: null })).toContain(
			'Maya | as of 18:29',
		);
	});

	test('hides a location once it is 24 hours old', () => {
		expect(renderText('FriendsMap', { friends: [maya] }, { now: NOW + DAY_MS })).toContain(
			SETUP_TEXT,
		);
	});
});

describe('a trip', () => {
	const sources = { friends: [buildTravellingFriend()] };

	test('has its destination, ETA and update time', () => {
		expect(renderText('Trip', sources)).toBe(
			'M | Maya is walking | to Union Station | Arrives about | 18:42 | 900 m to go · updated 18:29',
		);
	});

	test('is not called late only because the snapshot is old', () => {
		expect(renderText('Trip', sources, { now: NOW + HOUR_MS })).toContain('| Was due | 18:42');
	});

	test('is called late when it was late in the snapshot', () => {
		const friends = [buildTravellingFriend({ trip: { etaAt: NOW - 10 * MINUTE_MS } })];

		expect(renderText('Trip', { friends })).toContain('Late, was due | 18:20');
	});

	test('disappears 12 hours after its start', () => {
		expect(renderText('Trip', sources, { now: NOW + 12 * HOUR_MS })).toContain(SETUP_TEXT);
	});

	test('shares a tall widget with a second trip', () => {
		const jonas = buildTravellingFriend({ displayName: 'Jonas', trip: { mode: 'cycle' } });

		expect(renderText('Trip', { friends: [...sources.friends, jonas] }, { height: 220 })).toMatch(
			/Maya is walking.*Jonas is cycling/,
		);
	});
});
