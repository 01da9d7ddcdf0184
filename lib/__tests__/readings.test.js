import { buildReading, TODAY } from '@/jest/readingBuilders';

import { findMeasurements, mergeReading } from '../readings';

const LATEST = { today: TODAY, readings: [buildReading('steps', 3000, { measuredAt: 100 })] };

test('an older reading does not replace the latest', () => {
	expect(mergeReading(LATEST, buildReading('steps', 10, { measuredAt: 99 }))).toBe(LATEST);
});

test('a total with an equal measuredAt replaces the latest', () => {
	const total = buildReading('steps', 8000, { measuredAt: 100 });

	expect(mergeReading(LATEST, total).readings).toEqual([total]);
});

test('a reading of the next local date advances today', () => {
	const reading = buildReading('hr', 60, { localDate: '2027-01-12' });

	expect(mergeReading(LATEST, reading).today).toBe('2027-01-12');
});

test('the pressures of one measuredAt form one measurement', () => {
	const readings = [
		buildReading('bpDia', 80, { measuredAt: 100 }),
		buildReading('bpSys', 120, { measuredAt: 100 }),
	];

	expect(findMeasurements({ today: TODAY, readings }, ['bp']).bp.values).toEqual([120, 80]);
});

test('a systolic pressure alone is no measurement', () => {
	const readings = [buildReading('bpSys', 130)];

	expect(findMeasurements({ today: TODAY, readings }, ['bp']).bp).toBeUndefined();
});
