import { DAILY_METRICS, PRESSURE_TYPES, RANGE_DAYS } from '@/constants/metrics';

/** Returns the metric that the reading `type` belongs to. */
export function getMetric(type) {
	return PRESSURE_TYPES.includes(type) ? 'bp' : type;
}

/** Returns the switch of a share policy that covers `metric`. */
export function getSharingType(metric) {
	return metric === 'hr' ? 'heartRate' : 'vitals';
}

/** Returns the history ranges that `metric` has a chart for. */
export function listRanges(metric) {
	return Object.keys(RANGE_DAYS).filter(
		(range) => range !== 'day' || !DAILY_METRICS.includes(metric),
	);
}

/** Returns the length of the user's own history window. */
export function getOwnHistoryDays({ plan }) {
	return plan === 'plus' ? RANGE_DAYS.quarter : RANGE_DAYS.week;
}

/**
 * Returns `latest` with `reading` in it, unless it holds a newer reading of that type. At an equal
 * `measuredAt`, `reading` wins: a day's total can change without a newer sample.
 * @param {import('@/api/schema').components['schemas']['LatestReadingList']} latest
 */
export function mergeReading(latest, reading) {
	const current = latest.readings.find(({ type }) => type === reading.type);
	if (current?.measuredAt > reading.measuredAt) return latest;
	return {
		...latest,
		today: reading.localDate > latest.today ? reading.localDate : latest.today,
		readings: [...latest.readings.filter((other) => other !== current), reading],
	};
}

/**
 * Returns the latest `{ values, measuredAt, isToday, fetchDate }` of `metric`, or undefined.
 * `values` has two items for `bp`, whose halves count only with an equal `measuredAt`.
 */
function findMeasurement({ today, readings, fetchDate }, metric) {
	const types = metric === 'bp' ? PRESSURE_TYPES : [metric];
	const parts = types.map((type) => readings.find((reading) => reading.type === type));
	if (!parts.every((part) => part && part.measuredAt === parts[0].measuredAt)) return undefined;
	return {
		values: parts.map(({ value }) => value),
		measuredAt: parts[0].measuredAt,
		isToday: parts[0].localDate === today,
		fetchDate,
	};
}

/** Maps each of `metrics` to its measurement in `latest`, or to undefined. */
export function findMeasurements(latest, metrics) {
	return Object.fromEntries(metrics.map((metric) => [metric, findMeasurement(latest, metric)]));
}
