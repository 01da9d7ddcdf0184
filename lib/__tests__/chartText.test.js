import { buildHistory, buildPoint, TODAY } from '@/jest/readingBuilders';

import { describeColumn, formatColumnLabel, formatSpokenSummary, formatTick } from '../chartText';
import { formatValueParts } from '../readingText';

const MONDAY = Date.parse(TODAY);

test('a weekday label does not shift for a viewer west of UTC', () => {
	expect(formatColumnLabel(MONDAY, 'week')).toBe('Mon');
});

test('a quarter is labelled only at the first of a month', () => {
	const labels = [1, 2].map((day) => formatColumnLabel(Date.UTC(2027, 0, day), 'quarter'));

	expect(labels).toEqual(['Jan', undefined]);
});

test.each([
	[150, 'hr', '150'],
	[12_000, 'steps', '12k'],
	[540, 'sleepMin', '9 h'],
	[0, 'sleepMin', '0'],
])('the tick %d of %s reads "%s"', (value, metric, expectedText) => {
	expect(formatTick(value, metric)).toBe(expectedText);
});

test.each([
	['hr', 'bpm', [[50, 150]], '50–150 bpm', 'Mon, Jan 11 · average 100'],
	['spo2', '%', [[98]], '98 %', 'Mon, Jan 11'],
	['steps', 'steps', [[8412]], '8,412 steps', 'Mon, Jan 11'],
	['bp', 'mmHg', [[110, 130], [80]], '120/80 mmHg', 'Mon, Jan 11 · average'],
])(
	'a day of %s is described by its values',
	(metric, unit, spans, expectedValue, expectedCaption) => {
		const column = { wallTime: MONDAY, points: spans.map((span) => buildPoint(TODAY, ...span)) };

		const { parts, caption } = describeColumn(column, { metric, unit, range: 'week' });

		expect([formatValueParts(parts), caption]).toEqual([expectedValue, expectedCaption]);
	},
);

test('a half hour is named in the owner’s time', () => {
	const column = { wallTime: Date.UTC(2027, 0, 11, 9, 30), points: [] };

	expect(describeColumn(column, { metric: 'hr', range: 'day' }).caption).toMatch(/9:30.*10:00/);
});

test('the spoken summary gives the range and the days with readings', () => {
	const history = buildHistory(7, [buildPoint('2027-01-09', 52, 90), buildPoint(TODAY, 60, 148)]);
	const chart = { title: 'Heart rate', metric: 'hr', unit: 'bpm', range: 'week' };

	expect(formatSpokenSummary(history, chart)).toBe(
		'Heart rate chart. 7-day range: 52 to 148 bpm. Readings on 2 of 7 days.',
	);
});
