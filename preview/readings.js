import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { BUCKET_MINUTES, METRICS, PRESSURE_TYPES, RANGE_DAYS } from '@/constants/metrics';
import { MINUTE_MS } from '@/constants/time';
import { getLocalDate } from '@/lib/time';

import { DAD, JONAS, MAYA, PRIYA, THEO, USER } from './people';

/** Each person's typical values, and their latest heart rate, `ageMin` before Preview opened. */
const BASELINES = {
	[USER.id]: { seed: 1, hr: 71, ageMin: 6, restingHr: 61, steps: 8200, sleepMin: 440, bpSys: 117 },
	[MAYA.id]: {
		seed: 2,
		hr: 96,
		ageMin: 2,
		restingHr: 56,
		steps: 10_400,
		sleepMin: 455,
		bpSys: 112,
	},
	[JONAS.id]: {
		seed: 3,
		hr: 72,
		ageMin: 14,
		restingHr: 58,
		steps: 7600,
		sleepMin: 410,
		bpSys: 119,
	},
	[PRIYA.id]: {
		seed: 4,
		hr: 64,
		ageMin: 40,
		restingHr: 60,
		steps: 9800,
		sleepMin: 395,
		bpSys: 114,
	},
	[DAD.id]: { seed: 5, hr: 68, ageMin: 190, restingHr: 64, steps: 6100, sleepMin: 425, bpSys: 126 },
	[THEO.id]: { seed: 6, hr: 81, ageMin: 55, restingHr: 63, steps: 7000, sleepMin: 430, bpSys: 120 },
};

const WAKE_HOUR = 7;
const BED_HOUR = 23;
const HEART_RATE_HOURS = Array.from({ length: 96 }, (_, index) => index / 4);

/** Returns a generator of pseudo-random numbers in [-1, 1), the same sequence for each `seed`. */
function createNoise(seed) {
	let counter = seed * 1000;
	return () => {
		counter += 1;
		return 2 * ((Math.abs(Math.sin(counter * 12.9898)) * 43_758.5453) % 1) - 1;
	};
}

function generateHeartRates({ baseline, getNoise }) {
	const workoutHour = 13 + Math.round(5 * getNoise());
	const workoutIncrease = 42 + 28 * getNoise();
	const sleepingRate = baseline.restingHr - 3 + 3 * getNoise();
	return HEART_RATE_HOURS.map((hour) => {
		if (hour < WAKE_HOUR || hour >= BED_HOUR) return [hour, sleepingRate + 3 * getNoise()];
		const intensity = Math.max(0, 1 - Math.abs(hour - workoutHour) / 1.25);
		return [hour, baseline.restingHr + 16 + intensity * workoutIncrease + 9 * getNoise()];
	});
}

function generateSteps({ baseline, getNoise, trend, lastHour }) {
	const hour = Math.min(lastHour, BED_HOUR);
	const dayFraction = (hour - WAKE_HOUR) / (BED_HOUR - WAKE_HOUR);
	const total = baseline.steps * (1 + 0.15 * trend + 0.35 * getNoise());
	return dayFraction > 0 ? [[hour, total * dayFraction]] : [];
}

/**
 * Each returns one day of its reading type as `[hour, value]` pairs. `trend` drifts between -1 and
 * 1 over weeks, and `lastHour` is the time of the day's last measurement.
 */
const GENERATORS = {
	hr: generateHeartRates,
	steps: generateSteps,
	restingHr: ({ baseline, getNoise, trend }) => [
		[WAKE_HOUR + 1, baseline.restingHr - 2 * trend + 1.5 * getNoise()],
	],
	sleepMin: ({ baseline, getNoise, trend }) => [
		[WAKE_HOUR, baseline.sleepMin + 20 * trend + 55 * getNoise()],
	],
	spo2: ({ getNoise }) => [0.5, 4, 10, 15, 21].map((hour) => [hour, 97.5 + 1.6 * getNoise()]),
	bpSys: ({ baseline, getNoise, trend }) =>
		[8, 20].map((hour) => [hour, baseline.bpSys - 3 * trend + 5 * getNoise()]),
	bpDia: ({ baseline, getNoise, trend }) =>
		[8, 20].map((hour) => [hour, 0.65 * baseline.bpSys - 2 * trend + 3 * getNoise()]),
};

function getMinuteOfDay(instant) {
	const date = new Date(instant);
	return date.getHours() * 60 + date.getMinutes();
}

/** Generates the readings of `type` on the day that is `daysAgo` before `openedAt`, oldest first. */
function generateDay(ownerId, type, daysAgo, openedAt) {
	const baseline = BASELINES[ownerId];
	const lastMeasuredAt = openedAt - baseline.ageMin * MINUTE_MS;
	const day = addDays(openedAt, -daysAgo);
	const localDate = getLocalDate(day);
	const isLastDay = localDate === getLocalDate(lastMeasuredAt);
	const pairs = GENERATORS[type]({
		baseline,
		getNoise: createNoise(baseline.seed * 1000 + daysAgo * 10 + type.length),
		trend: Math.sin(daysAgo / 11 + baseline.seed),
		lastHour: isLastDay ? getMinuteOfDay(lastMeasuredAt) / 60 : 24,
	});

	const readings = pairs
		.map(([hour, value]) => {
			const time = { hours: 0, minutes: Math.round(hour * 60), seconds: 0, milliseconds: 0 };
			return { type, localDate, value: Math.round(value), measuredAt: set(day, time).getTime() };
		})
		.filter(({ measuredAt }) => measuredAt <= lastMeasuredAt);
	if (type !== 'hr' || !isLastDay) return readings;
	return [...readings, { type, localDate, value: baseline.hr, measuredAt: lastMeasuredAt }];
}

const listTypes = (metric) => (metric === 'bp' ? PRESSURE_TYPES : [metric]);

/** Returns the latest reading of `metric`: two items for `bp`, otherwise one. */
export function generateLatestReadings(ownerId, metric, openedAt) {
	return listTypes(metric).map((type) =>
		[2, 1, 0].flatMap((daysAgo) => generateDay(ownerId, type, daysAgo, openedAt)).at(-1),
	);
}

/** @returns {import('@/api/schema').components['schemas']['LatestReadingList']} */
export function buildLatestReadingList(ownerId, openedAt) {
	return {
		today: getLocalDate(openedAt),
		readings: METRICS.flatMap((metric) => generateLatestReadings(ownerId, metric, openedAt)),
	};
}

function summarizeReadings(readings) {
	const values = readings.map(({ value }) => value);
	const sum = values.reduce((total, value) => total + value, 0);
	return { min: Math.min(...values), max: Math.max(...values), average: sum / values.length };
}

function buildDayPoints(days) {
	return days.map((readings) => ({
		localDate: readings[0].localDate,
		...summarizeReadings(readings),
	}));
}

function buildBucketPoints(readings) {
	const getBucketStart = ({ measuredAt }) =>
		Math.floor(getMinuteOfDay(measuredAt) / BUCKET_MINUTES) * BUCKET_MINUTES;
	return [...new Set(readings.map(getBucketStart))].map((minuteOfDay) => ({
		localDate: readings[0].localDate,
		minuteOfDay,
		...summarizeReadings(readings.filter((reading) => getBucketStart(reading) === minuteOfDay)),
	}));
}

/** @returns {import('@/api/schema').components['schemas']['History']} */
export function buildHistory(ownerId, { metric, range }, openedAt) {
	const dayCount = RANGE_DAYS[range];

	function buildSeries(type) {
		const days = Array.from({ length: dayCount }, (_, index) =>
			generateDay(ownerId, type, dayCount - 1 - index, openedAt),
		).filter((readings) => readings.length > 0);
		if (days.length === 0) return { type, points: [] };
		const points = range === 'day' ? buildBucketPoints(days[0]) : buildDayPoints(days);
		return { type, points, overall: summarizeReadings(days.flat()) };
	}

	return {
		startDate: getLocalDate(addDays(openedAt, 1 - dayCount)),
		today: getLocalDate(openedAt),
		series: listTypes(metric).map(buildSeries),
	};
}
