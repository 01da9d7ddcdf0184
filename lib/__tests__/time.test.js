import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { formatAge, formatClockTime, isReadingStale } from '@/lib/time';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

test.each([
	[-MINUTE_MS, 'just now'],
	[MINUTE_MS - 1, 'just now'],
	[40 * MINUTE_MS, '40 min ago'],
	[HOUR_MS - 1, '59 min ago'],
	[HOUR_MS, '1 h ago'],
	[DAY_MS, '1 day ago'],
	[3 * DAY_MS, '3 days ago'],
])('an age of %i ms reads "%s"', (age, expected) => {
	expect(formatAge(0, age)).toBe(expected);
});

test('a reading is stale only after 24 hours', () => {
	expect(isReadingStale(0, DAY_MS)).toBe(false);
	expect(isReadingStale(0, DAY_MS + 1)).toBe(true);
});

test('a clock time follows the 24-hour setting of the phone', () => {
	expect(formatClockTime(new Date(2026, 0, 15, 18, 42).getTime())).toBe('18:42');
});
