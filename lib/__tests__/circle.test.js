import { DAY_MS, HOUR_MS } from '@/constants/time';
import { buildFriend, NOTHING_SHARED } from '@/jest/builders';
import {
	applyExpiry,
	findNextExpiry,
	intersectAccess,
	removeUnsharedData,
	sortFriends,
} from '@/lib/circle';

const LOCATION = { lat: 43.65, lng: -79.38, recordedAt: 100, isApproximate: false };
const TRIP = { state: 'active', startedAt: 50 };

describe('removeUnsharedData', () => {
	test.each([
		['location is shared', { access: { location: true } }],
		['it was recorded on a followed trip', { access: { trips: true }, trip: TRIP }],
	])('the location stays when %s', (_, fields) => {
		expect(removeUnsharedData(buildFriend({ location: LOCATION, ...fields })).location).toBe(
			LOCATION,
		);
	});

	test.each([
		['nothing is shared', { trip: TRIP }],
		[
			'it is precise and only an approximate one is shared',
			{ access: { location: true, isLocationApproximate: true } },
		],
		['it predates the trip', { access: { trips: true }, trip: { ...TRIP, startedAt: 101 } }],
		['the trip has ended', { access: { trips: true }, trip: { ...TRIP, state: 'ended' } }],
	])('the location is dropped when %s', (_, fields) => {
		expect(
			removeUnsharedData(buildFriend({ location: LOCATION, ...fields })).location,
		).toBeUndefined();
	});
});

describe('intersectAccess', () => {
	test('an event cannot grant access', () => {
		expect(intersectAccess(NOTHING_SHARED, { ...NOTHING_SHARED, vitals: true }).vitals).toBe(false);
	});

	test('an event cannot make a location precise', () => {
		const current = { ...NOTHING_SHARED, isLocationApproximate: true };

		expect(intersectAccess(current, NOTHING_SHARED).isLocationApproximate).toBe(true);
	});
});

describe('expiry', () => {
	const friend = buildFriend({
		access: { heartRate: true, heartRateEndsAt: 200 },
		heartRate: { value: 72, measuredAt: 1 },
		status: { emoji: '☕', text: '', expiresAt: 300 },
	});

	test('timed sharing ends exactly at its end time', () => {
		expect(applyExpiry(friend, 199).heartRate).toBeDefined();
		expect(applyExpiry(friend, 200).heartRate).toBeUndefined();
	});

	test('a status ends exactly at its expiry', () => {
		expect(applyExpiry(friend, 299).status).toBeDefined();
		expect(applyExpiry(friend, 300).status).toBeUndefined();
	});

	test.each([
		[0, 200],
		[200, 300],
		[300, Infinity],
	])('at %d, the next expiry is %d', (now, expected) => {
		expect(findNextExpiry([applyExpiry(friend, now)])).toBe(expected);
	});
});

describe.each([
	['heartRate', { value: 72, measuredAt: 100 }, 7],
	['location', LOCATION, 90],
])('a cached %s', (type, value, historyDays) => {
	const friend = buildFriend({ access: { [type]: true }, [type]: value, historyDays });
	const expiresAt = 100 + historyDays * DAY_MS;

	test('expires exactly when it leaves the history window', () => {
		expect(applyExpiry(friend, expiresAt - 1)[type]).toBe(value);
		expect(applyExpiry(friend, expiresAt)[type]).toBeUndefined();
	});

	test('sets the next expiry', () => {
		expect(findNextExpiry([friend])).toBe(expiresAt);
	});
});

test('sortFriends puts friends on a trip first, then sorts by name', () => {
	const friends = [
		buildFriend({ displayName: 'Maya' }),
		buildFriend({ displayName: 'Zoe', trip: TRIP }),
		buildFriend({ displayName: 'émile' }),
	];

	expect(sortFriends(friends).map(({ displayName }) => displayName)).toEqual([
		'Zoe',
		'émile',
		'Maya',
	]);
});

describe('a followed trip that an offline phone still holds', () => {
	const traveller = buildFriend({ access: { trips: true }, trip: TRIP, location: LOCATION });
	const expiresAt = TRIP.startedAt + 12 * HOUR_MS;

	test('is the next expiry, 12 hours after its start', () => {
		expect(findNextExpiry([traveller])).toBe(expiresAt);
	});

	test('expires with the location that only it allowed', () => {
		expect(applyExpiry(traveller, expiresAt)).toMatchObject({
			trip: undefined,
			location: undefined,
		});
	});
});
