import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { getLocalDate } from './time';

/**
 * @typedef {object} HealthSample
 * @property {string} type A reading type of the API: "bpSys" and "bpDia" for the metric "bp".
 * @property {number} measuredAt UTC milliseconds; for steps and sleep, the end of the interval.
 * @property {number} [startedAt] The start of the interval, for steps and sleep.
 * @property {number} [value] In the API's unit. A sleep sample has `isAsleep` instead.
 * @property {boolean} [isAsleep]
 * @property {string} [recordId] The health store's id, which several samples can share.
 */

/** Sleep that resumes within this gap belongs to the same night. */
const MAX_SLEEP_GAP_MS = 2 * HOUR_MS;

/** Returns the instants that bound `localDate`. `endAt` is exclusive. */
export function getDayRange(localDate) {
	const start = parseISO(localDate);
	return { startAt: start.getTime(), endAt: addDays(start, 1).getTime() };
}

/** Converts `sample` to an item of a reading upload. `source` is "phone" or "watch". */
export function convertToReading({ type, value, measuredAt, recordId }, source) {
	return { type, value, measuredAt, localDate: getLocalDate(measuredAt), source, recordId };
}

/** Returns the samples with the greatest `measuredAt`: two for a blood pressure pair. */
export function selectNewestSamples(samples) {
	const newestAt = samples.reduce((instant, { measuredAt }) => Math.max(instant, measuredAt), 0);
	return samples.filter(({ measuredAt }) => measuredAt === newestAt);
}

function mergeSleepSessions(samples) {
	const intervals = samples
		.filter((sample) => sample.isAsleep)
		.sort((first, second) => first.startedAt - second.startedAt);
	const sessions = [];
	for (const { startedAt, measuredAt } of intervals) {
		const session = sessions.at(-1);
		if (!session || startedAt - session.endedAt > MAX_SLEEP_GAP_MS) {
			sessions.push({ durationMs: measuredAt - startedAt, endedAt: measuredAt });
		} else if (measuredAt > session.endedAt) {
			session.durationMs += measuredAt - Math.max(startedAt, session.endedAt);
			session.endedAt = measuredAt;
		}
	}
	return sessions;
}

/**
 * Totals the union of the asleep intervals of the sessions that end on `localDate`. Returns the
 * minutes as `value`, and the end of the last session, if any, as `measuredAt`.
 */
export function computeSleepTotal(samples, localDate) {
	const sessions = mergeSleepSessions(samples).filter(
		({ endedAt }) => getLocalDate(endedAt) === localDate,
	);
	const durationMs = sessions.reduce((sum, session) => sum + session.durationMs, 0);
	return { value: Math.round(durationMs / MINUTE_MS), measuredAt: sessions.at(-1)?.endedAt };
}
