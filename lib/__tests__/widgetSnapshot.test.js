import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import {
	buildHeartRateReading,
	buildLocatedFriend,
	buildTestSnapshot,
	buildTravellingFriend,
	OWN_POSITION,
} from '@/jest/widgetBuilders';

import { EMPTY_SNAPSHOT, findNextChange } from '../widgetSnapshot';

jest.mock('expo-localization', () => ({
	getLocales: () => [{ measurementSystem: 'metric' }],
	getCalendars: () => [{ uses24hourClock: false }],
}));

const NOW = Date.UTC(2027, 0, 11, 23, 30);
jest.useFakeTimers({ now: NOW });

const buildPin = (friend, sources) => buildTestSnapshot({ friends: [friend], ...sources }).pins[0];

test('a user without data gets the empty snapshot, without their own position', () => {
	expect(buildTestSnapshot()).toEqual(EMPTY_SNAPSHOT);
});

test('the heart rate is the only reading, and is a whole number', () => {
	const readings = [
		buildHeartRateReading({ type: 'restingHr', value: 52 }),
		buildHeartRateReading({ value: 65.6 }),
	];

	expect(buildTestSnapshot({ readings }).heartRate.value).toBe(66);
});

test("a friend's heart rate is not in the snapshot", () => {
	const friend = buildLocatedFriend({ heartRate: { value: 187, measuredAt: NOW } });

	expect(buildTestSnapshot({ friends: [friend] })).toEqual(
		buildTestSnapshot({ friends: [{ ...friend, heartRate: undefined }] }),
	);
});

describe('the expiry of a pin', () => {
	test('is 24 hours after the location was recorded', () => {
		const friend = buildLocatedFriend({ location: { recordedAt: NOW } });

		expect(buildPin(friend).expiresAt).toBe(NOW + DAY_MS);
	});

	test('is the end of timed sharing', () => {
		const friend = buildLocatedFriend({ access: { locationEndsAt: NOW + HOUR_MS } });

		expect(buildPin(friend).expiresAt).toBe(NOW + HOUR_MS);
	});

	test('is the expiry of a trip that outlasts timed sharing', () => {
		const friend = buildTravellingFriend({
			access: { location: true, locationEndsAt: NOW + HOUR_MS },
		});

		expect(buildPin(friend).expiresAt).toBe(friend.trip.startedAt + 12 * HOUR_MS);
	});

	test('is the expiry of the trip when only the trip allows a precise location', () => {
		const friend = buildTravellingFriend({
			access: { location: true, isLocationApproximate: true },
		});

		expect(buildPin(friend).expiresAt).toBe(friend.trip.startedAt + 12 * HOUR_MS);
	});
});

test('a location over 24 hours old is left out', () => {
	const friend = buildLocatedFriend({ location: { recordedAt: NOW - DAY_MS - 1 } });

	expect(buildPin(friend)).toBeUndefined();
});

test.each([
	[{ northM: 4800 }, { text: '4.8 km', value: '4.8', unit: 'km' }],
	[{ northM: 20 }, { text: 'Nearby', value: 'Nearby', unit: '' }],
	[
		{ northM: 4800, location: { isApproximate: true, accuracyM: 1500 } },
		{ text: 'About 5 km', value: 'About 5', unit: 'km' },
	],
	[
		{ northM: 4800, location: { recordedAt: NOW - 2 * HOUR_MS } },
		{ text: '4.8 km', value: '4.8', unit: 'km' },
	],
])('the distance of %j is %j', (fields, expected) => {
	expect(buildPin(buildLocatedFriend(fields)).distance).toEqual(expected);
});

test('a pin has no distance without the own position', () => {
	expect(buildPin(buildLocatedFriend(), { position: null })).toMatchObject({ distance: undefined });
});

test('pins are sorted nearest first', () => {
	const friends = [
		buildLocatedFriend({ displayName: 'Dad', northM: 9000 }),
		buildLocatedFriend({ displayName: 'Maya', northM: -1000 }),
	];

	const { pins } = buildTestSnapshot({ friends });

	expect(pins.map(({ person }) => person.name)).toEqual(['Maya', 'Dad']);
});

test('the region leaves out a distant friend while others are in town', () => {
	const friends = [buildLocatedFriend({ northM: 4000 }), buildLocatedFriend({ northM: 312_000 })];

	expect(buildTestSnapshot({ friends }).region.latSpan).toBeLessThan(0.1);
});

test('the region of a friend on another continent stays within the poles', () => {
	const friend = buildLocatedFriend({ location: { lat: -54, lng: OWN_POSITION.lng + 170 } });

	const { center, latSpan, lngSpan } = buildTestSnapshot({ friends: [friend] }).region;

	expect(Math.abs(center.lat) + latSpan / 2).toBeLessThanOrEqual(90);
	expect(lngSpan).toBe(360);
});

test('trips are sorted by their ETA', () => {
	const friends = [
		buildTravellingFriend({ trip: { id: 'later', etaAt: NOW + HOUR_MS } }),
		buildTravellingFriend({ trip: { id: 'sooner', etaAt: NOW + MINUTE_MS } }),
	];

	expect(buildTestSnapshot({ friends }).trips.map(({ id }) => id)).toEqual(['sooner', 'later']);
});

test('the next change is the earliest future expiry or ETA', () => {
	const friends = [
		buildTravellingFriend({ trip: { etaAt: NOW - MINUTE_MS } }),
		buildLocatedFriend({ access: { locationEndsAt: NOW + HOUR_MS } }),
	];

	expect(findNextChange(buildTestSnapshot({ friends }), NOW)).toBe(NOW + HOUR_MS);
});
