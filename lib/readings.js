import { PRESSURE_TYPES, RANGE_DAYS } from '@/constants/metrics';

/** Returns the metric that the reading `type` belongs to. */
export function getMetric(type) {
	return PRESSURE_TYPES.includes(type) ? 'bp' : type;
}

/** Returns the switch of a share policy that covers `metric`. */
export function getSharingType(metric) {
	return metric === 'hr' ? 'heartRate' : 'vitals';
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
		today: reading.localDate > latest.today ? reading.localDate : latest.today,
		readings: [...latest.readings.filter((other) => other !== current), reading],
	};
}
