import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import { formatFriendDistance } from '../distance';
import { formatClockTime } from '../time';

const now = Date.UTC(2026, 5, 15, 12);
const POSITION = { lat: 43.65, lng: -79.38 };
// The test phone uses US units.
const LOCATION = { lat: 43.69, lng: -79.38, accuracyM: 10, recordedAt: now };
const APPROXIMATE = { isApproximate: true, accuracyM: 1500 };

test.each([
	['a precise location', {}, '2.8 mi away'],
	['a location within 50 m', POSITION, 'Nearby'],
	['an approximate location', APPROXIMATE, 'About 3 mi away'],
	['a disc that contains the phone', { ...APPROXIMATE, lat: 43.66 }, 'In your area'],
	['a location of exactly an hour ago', { recordedAt: now - HOUR_MS }, '2.8 mi away'],
	[
		'a location over an hour old',
		{ recordedAt: now - 2 * HOUR_MS },
		`2.8 mi away · as of ${formatClockTime(now - 2 * HOUR_MS)}`,
	],
	['a location over a day old', { recordedAt: now - 2 * DAY_MS }, '2.8 mi away · as of 2 days ago'],
])('describes %s', (_, fields, expectedText) => {
	expect(formatFriendDistance({ ...LOCATION, ...fields }, POSITION, { now })).toBe(expectedText);
});

test('the compact text omits "away"', () => {
	expect(formatFriendDistance(LOCATION, POSITION, { now, isCompact: true })).toBe('2.8 mi');
});

test('without an own position the text gives the age of the location', () => {
	expect(formatFriendDistance(LOCATION, null, { now: now + 9 * MINUTE_MS })).toBe(
		'Located 9 min ago',
	);
});
