import { DAY_MS, RETENTION_DAYS } from '@/constants/time';
import { computeSleepTotal, convertToReading, getDayRange } from '@/lib/healthSamples';
import { getLocalDate } from '@/lib/time';

const MAX_SLEEP_SAMPLE_COUNT = 1000;

function listAffectedInstants({ type, startedAt, measuredAt }) {
	if (type === 'steps') return [startedAt, measuredAt];
	// An interval can extend a session across midnight, which moves it to another date.
	return [startedAt - DAY_MS / 2, startedAt, measuredAt, measuredAt + DAY_MS / 2];
}

async function readStepTotal(health, localDate, uploadedValue) {
	const range = getDayRange(localDate);
	const value = Math.round(await health.readStepCount(range));
	if (value === uploadedValue) return { value };
	const [lastSample] = await health.readSamples('steps', { ...range, limit: 1 });
	return { value, measuredAt: lastSample?.measuredAt };
}

async function readSleepTotal(health, localDate) {
	const { startAt, endAt } = getDayRange(localDate);
	const samples = await health.readSamples('sleepMin', {
		startAt: startAt - DAY_MS,
		endAt: endAt + DAY_MS,
		limit: MAX_SLEEP_SAMPLE_COUNT,
	});
	return computeSleepTotal(samples, localDate);
}

/**
 * Recomputes the daily totals that `page` can have changed. `uploadedTotals` maps local dates to
 * the values uploaded so far. Returns the `readings` that differ from it, and the updated `totals`.
 */
export async function readChangedTotals({ health, metric, page, uploadedTotals = {} }) {
	const now = Date.now();
	const expiredDate = getLocalDate(now - RETENTION_DAYS * DAY_MS);
	const isRetained = (localDate) => localDate > expiredDate && localDate <= getLocalDate(now);
	const totals = Object.fromEntries(
		Object.entries(uploadedTotals).filter(([localDate]) => localDate > expiredDate),
	);
	const localDates = new Set([
		...page.samples.flatMap(listAffectedInstants).map(getLocalDate),
		// A deletion carries no time, so it can concern any uploaded day.
		...(page.deletedRecordIds.length > 0 ? Object.keys(totals) : []),
	]);

	const readTotal = metric === 'steps' ? readStepTotal : readSleepTotal;
	const readings = [];
	for (const localDate of [...localDates].filter(isRetained)) {
		const uploadedValue = totals[localDate] ?? 0;
		const { value, measuredAt = now } = await readTotal(health, localDate, uploadedValue);
		if (value === uploadedValue) continue;
		totals[localDate] = value;
		// The last sample can end after midnight, or in the future if it spans the whole day.
		const { startAt, endAt } = getDayRange(localDate);
		const clampedInstant = Math.max(startAt, Math.min(measuredAt, endAt - 1, now));
		readings.push(convertToReading({ type: metric, value, measuredAt: clampedInstant }, 'phone'));
	}
	return { readings, totals };
}
