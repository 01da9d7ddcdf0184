import { buildHistory, buildPoint, TODAY } from '@/jest/readingBuilders';

import { buildColumns, buildMarks, buildScale } from '../chart';

const countPoints = (columns) => columns.map(({ points }) => points.length);

describe('buildColumns', () => {
	test('leaves a day without readings empty', () => {
		const history = buildHistory(7, [buildPoint('2027-01-05', 60), buildPoint(TODAY, 70)]);

		expect(countPoints(buildColumns(history, 'week'))).toEqual([1, 0, 0, 0, 0, 0, 1]);
	});

	test('keeps one column per date across the viewer’s clock change', () => {
		const history = buildHistory(90, [buildPoint('2026-11-02', 60)]);

		const columns = buildColumns(history, 'quarter');

		expect(columns.find(({ points }) => points.length).wallTime).toBe(Date.UTC(2026, 10, 2));
	});

	test('puts a point of today in its half hour', () => {
		const history = buildHistory(1, [buildPoint(TODAY, 60, 70, { minuteOfDay: 1410 })]);

		expect(countPoints(buildColumns(history, 'day')).indexOf(1)).toBe(47);
	});

	test('pairs the two pressures of a day, systolic first', () => {
		const history = buildHistory(7, [buildPoint(TODAY, 120)], [buildPoint(TODAY, 80)]);

		expect(buildColumns(history, 'week')[6].points).toMatchObject([{ min: 120 }, { min: 80 }]);
	});
});

describe('buildScale', () => {
	test.each([
		['hr', 52, 148, [50, 100, 150]],
		['hr', 85, 85, [70, 80, 90, 100]],
		['steps', 12, 12, [0, 500, 1000]],
		['steps', 6000, 11_500, [0, 4000, 8000, 12_000]],
		['sleepMin', 400, 500, [0, 180, 360, 540]],
		['spo2', 100, 100, [90, 95, 100]],
	])('encloses %s from %d to %d in %j', (metric, min, max, expectedTicks) => {
		expect(buildScale(metric, [{ min, max }]).ticks).toEqual(expectedTicks);
	});

	test('never extends blood oxygen above 100', () => {
		const maxima = Array.from(
			{ length: 100 },
			(_, index) => buildScale('spo2', [{ min: index + 1, max: 100 }]).max,
		);

		expect(new Set(maxima)).toEqual(new Set([100]));
	});
});

describe('buildMarks', () => {
	const layout = { scale: { min: 0, max: 200 }, plotHeight: 100, minHeight: 10 };

	test('spans a heart rate from its minimum to its maximum', () => {
		const marks = buildMarks([buildPoint(TODAY, 50, 150)], { ...layout, metric: 'hr' });

		expect(marks).toEqual([{ bottom: 25, top: 75 }]);
	});

	test('centres a point on a single value', () => {
		const marks = buildMarks([buildPoint(TODAY, 100)], { ...layout, metric: 'restingHr' });

		expect(marks).toEqual([{ bottom: 45, top: 55 }]);
	});

	test('starts a total at zero', () => {
		const marks = buildMarks([buildPoint(TODAY, 100)], { ...layout, metric: 'steps' });

		expect(marks).toEqual([{ bottom: 0, top: 50 }]);
	});

	test('lists the diastolic mark below the systolic', () => {
		const points = [buildPoint(TODAY, 120), buildPoint(TODAY, 80)];

		expect(buildMarks(points, { ...layout, metric: 'bp' })).toEqual([
			{ bottom: 35, top: 45 },
			{ bottom: 55, top: 65 },
		]);
	});
});
