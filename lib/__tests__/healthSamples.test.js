import { HOUR_MS } from '@/constants/time';

import { computeSleepTotal, convertToReading, getDayRange } from '../healthSamples';

function buildSleepSample(start, end, isAsleep = true) {
	return {
		startedAt: Date.parse(`2027-${start}`),
		measuredAt: Date.parse(`2027-${end}`),
		isAsleep,
	};
}

describe('computeSleepTotal', () => {
	const night = [
		buildSleepSample('01-10T22:30', '01-11T07:00', false),
		buildSleepSample('01-10T23:00', '01-11T05:49'),
		buildSleepSample('01-10T23:00', '01-11T01:10'),
		buildSleepSample('01-11T01:10', '01-11T05:49'),
	];

	test('overlapping stages count once and time in bed does not count', () => {
		expect(computeSleepTotal(night, '2027-01-11')).toEqual({
			value: 409,
			measuredAt: Date.parse('2027-01-11T05:49'),
		});
	});

	test('a night adds nothing to the date on which it starts', () => {
		expect(computeSleepTotal(night, '2027-01-10').value).toBe(0);
	});

	test('a nap adds to its day', () => {
		const samples = [...night, buildSleepSample('01-11T14:00', '01-11T14:30')];

		expect(computeSleepTotal(samples, '2027-01-11').value).toBe(439);
	});

	test('sleep before a short waking at midnight belongs to the wake date', () => {
		const samples = [
			buildSleepSample('01-10T22:50', '01-10T23:50'),
			buildSleepSample('01-11T00:10', '01-11T06:10'),
		];

		expect(computeSleepTotal(samples, '2027-01-11').value).toBe(420);
	});

	test('a night in which the clocks change counts elapsed time', () => {
		const samples = [buildSleepSample('03-13T23:00', '03-14T07:00')];

		expect(computeSleepTotal(samples, '2027-03-14').value).toBe(420);
	});
});

test.each([
	['2027-03-14', 23],
	['2027-11-07', 25],
])('the local day %s lasts %i hours', (localDate, hourCount) => {
	const { startAt, endAt } = getDayRange(localDate);

	expect(endAt - startAt).toBe(hourCount * HOUR_MS);
});

test('a reading has the local date and the UTC instant of its sample', () => {
	const measuredAt = Date.parse('2027-01-11T03:30Z');

	const reading = convertToReading({ type: 'hr', value: 72, measuredAt }, 'phone');

	expect(reading).toMatchObject({ measuredAt, localDate: '2027-01-10' });
});
