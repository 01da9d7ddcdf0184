import { formatAge, getLocalDate, isReadingStale } from './time';

const MINUTES_PER_HOUR = 60;
const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });

/**
 * Splits a value into `{ number, unit }` parts: two for a duration, else one. Several `values`
 * are joined by `separator`, as in "118/76" and "52–148".
 */
export function buildValueParts(values, unit, separator = '/') {
	if (unit !== 'min') {
		return [{ number: values.map((value) => numberFormat.format(value)).join(separator), unit }];
	}
	const minuteCount = Math.round(values[0]);
	return [
		{ number: Math.floor(minuteCount / MINUTES_PER_HOUR), unit: 'h' },
		{ number: minuteCount % MINUTES_PER_HOUR, unit: 'min' },
	].filter(({ number }) => number > 0);
}

/** Returns the parts of "52–148 bpm", or of "52 bpm" when both ends round to the same number. */
export function buildRangeParts({ min, max }, unit) {
	return buildValueParts([...new Set([Math.round(min), Math.round(max)])], unit, '–');
}

/** Returns "72 bpm" or "7 h 12 min". */
export function formatValueParts(parts) {
	return parts.map(({ number, unit }) => `${number} ${unit}`).join(' ');
}

/** Returns `{ parts, caption, isStale }` for the latest `measurement` of a metric with `unit`. */
export function describeMeasurement({ values, measuredAt, isToday, fetchDate }, unit, now) {
	const isStale = isReadingStale(measuredAt, now);
	const age = formatAge(measuredAt, now);
	const dayName = isToday ? 'today' : 'yesterday';
	// `isToday` is the server's answer on `fetchDate`, and may be wrong after midnight.
	const isDayKnown = !isStale && fetchDate === getLocalDate(now);
	return {
		parts: buildValueParts(values, unit === 'steps' && isDayKnown ? dayName : unit),
		caption: isStale ? `last reading · ${age}` : `measured ${age}`,
		isStale,
	};
}
