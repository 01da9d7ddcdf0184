import { MINUTE_MS } from '@/constants/time';
import {
	formatFollowers,
	formatSilence,
	formatTimeLeft,
	formatTravelTime,
	getTripProgress,
} from '@/lib/trips';

test.each([
	[0.2, '1 min'],
	[12, '12 min'],
	[59.7, '1 h'],
	[125, '2 h 5 min'],
])('a travel time of %d minutes reads "%s"', (minutes, expected) => {
	expect(formatTravelTime(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
	[-12, '12 min'],
	[4, 'Due now'],
	[6, 'Running late'],
])('%d minutes after the ETA, the time left reads "%s"', (minutes, expected) => {
	expect(formatTimeLeft({ etaAt: 0 }, minutes * MINUTE_MS)).toBe(expected);
});

test('one missed upload is not a silence', () => {
	expect(formatSilence({ locatedAt: 0 }, 9 * MINUTE_MS)).toBeNull();
});

test('a silence counts from the latest point', () => {
	const trip = { startedAt: 0, locatedAt: 3 * MINUTE_MS };

	expect(formatSilence(trip, 15 * MINUTE_MS)).toBe('No update for 12 min');
});

test('progress is the covered fraction of the distance', () => {
	expect(getTripProgress({ distanceM: 2000, remainingM: 500 })).toBe(0.75);
});

test('progress stays at 0 when the traveller moves away', () => {
	expect(getTripProgress({ distanceM: 2000, remainingM: 2600 })).toBe(0);
});

test.each([
	[['Maya'], 'Maya is following'],
	[['Maya', 'Jonas'], 'Maya and Jonas are following'],
	[['Maya', 'Jonas', 'Dad'], '3 friends are following'],
])('the followers %j read "%s"', (names, expected) => {
	expect(formatFollowers(names)).toBe(expected);
});
