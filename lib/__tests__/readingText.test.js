import { DAY_MS, HOUR_MS } from '@/constants/time';

import { buildValueParts, describeMeasurement, formatValueParts } from '../readingText';
import { getLocalDate } from '../time';

const NOW = Date.UTC(2027, 0, 11, 12);

test.each([
	[432, '7 h 12 min'],
	[420, '7 h'],
	[45, '45 min'],
	[419.7, '7 h'],
])('%d minutes read "%s"', (minuteCount, expectedText) => {
	expect(formatValueParts(buildValueParts([minuteCount], 'min'))).toBe(expectedText);
});

test.each([
	[true, HOUR_MS, '8,412 today'],
	[false, 14 * HOUR_MS, '8,412 yesterday'],
	[false, 2 * DAY_MS, '8,412 steps'],
])('steps with isToday %s and an age of %d ms read "%s"', (isToday, age, expectedText) => {
	const measurement = {
		values: [8412],
		measuredAt: NOW - age,
		isToday,
		fetchDate: getLocalDate(NOW),
	};

	expect(formatValueParts(describeMeasurement(measurement, 'steps', NOW).parts)).toBe(expectedText);
});

test('steps that were fetched before midnight no longer read "today"', () => {
	const fetchDate = getLocalDate(NOW - DAY_MS);
	const measurement = { values: [8412], measuredAt: NOW - 14 * HOUR_MS, isToday: true, fetchDate };

	const { parts } = describeMeasurement(measurement, 'steps', NOW);

	expect(formatValueParts(parts)).toBe('8,412 steps');
});

test('a reading over 24 hours old is a stale last reading', () => {
	const measurement = { values: [68], measuredAt: NOW - DAY_MS - 1 };

	expect(describeMeasurement(measurement, 'bpm', NOW)).toMatchObject({
		caption: 'last reading · 1 day ago',
		isStale: true,
	});
});
