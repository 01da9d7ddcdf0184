import { getCalendars } from 'expo-localization';

import { BUCKET_MINUTES, DAILY_METRICS, RANGE_DAYS, TOTAL_METRICS } from '@/constants/metrics';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { buildRangeParts, buildValueParts, formatValueParts } from './readingText';

const HOUR_LABEL_INTERVAL_MS = 6 * HOUR_MS;
const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';

// A column's `wallTime` is the owner's local time encoded as UTC.
function createWallTimeFormat(options) {
	return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const hourFormat = createWallTimeFormat({ hour: 'numeric', hourCycle });
const timeFormat = createWallTimeFormat({ hour: 'numeric', minute: '2-digit', hourCycle });
const weekdayFormat = createWallTimeFormat({ weekday: 'short' });
const monthFormat = createWallTimeFormat({ month: 'short' });
const dateFormat = createWallTimeFormat({ weekday: 'short', month: 'short', day: 'numeric' });

/** Returns the label under the column at `wallTime`, or undefined if it has none. */
export function formatColumnLabel(wallTime, range) {
	if (range === 'week') return weekdayFormat.format(wallTime);
	if (range === 'day') {
		return wallTime % HOUR_LABEL_INTERVAL_MS === 0 ? hourFormat.format(wallTime) : undefined;
	}
	return new Date(wallTime).getUTCDate() === 1 ? monthFormat.format(wallTime) : undefined;
}

/** Returns "150", "12k" or "9 h". */
export function formatTick(value, metric) {
	if (metric === 'sleepMin' && value > 0) return `${(value * MINUTE_MS) / HOUR_MS} h`;
	return value >= 1000 ? `${value / 1000}k` : String(value);
}

function formatPeriod(wallTime, range) {
	if (range !== 'day') return dateFormat.format(wallTime);
	const endTime = wallTime + BUCKET_MINUTES * MINUTE_MS;
	return `${timeFormat.format(wallTime)} – ${timeFormat.format(endTime)}`;
}

function isSummarizedByRange(metric) {
	return metric !== 'bp' && !DAILY_METRICS.includes(metric);
}

/** `statistics` has one `{ min, max, average }` per series. */
function buildStatisticParts(statistics, { metric, unit }) {
	if (isSummarizedByRange(metric)) return buildRangeParts(statistics[0], unit);
	const averages = statistics.map(({ average }) => average);
	return buildValueParts(averages, unit);
}

/** Returns `{ parts, caption }` for one column. `parts` is undefined for a gap. */
export function describeColumn({ wallTime, points }, chart) {
	const period = formatPeriod(wallTime, chart.range);
	if (points.length === 0) return { caption: period };

	const parts = buildStatisticParts(points, chart);
	if (points.every(({ min, max }) => min === max)) return { parts, caption: period };
	const average = isSummarizedByRange(chart.metric) ? ` ${Math.round(points[0].average)}` : '';
	return { parts, caption: `${period} · average${average}` };
}

function getStatisticLabel({ metric, range }) {
	if (TOTAL_METRICS.includes(metric)) return 'Daily average';
	const period = range === 'day' ? 'Today’s' : `${RANGE_DAYS[range]}-day`;
	return `${period} ${isSummarizedByRange(metric) ? 'range' : 'average'}`;
}

/** Returns `{ label, parts }` for a whole history, or undefined if it has no readings. */
export function describeHistory({ series }, chart) {
	const statistics = series.map(({ overall }) => overall);
	if (!statistics.every(Boolean)) return undefined;
	return { label: getStatisticLabel(chart), parts: buildStatisticParts(statistics, chart) };
}

/** Returns what a screen reader says for a `history` with readings. */
export function formatSpokenSummary(history, chart) {
	const { label, parts } = describeHistory(history, chart);
	const summary = `${chart.title} chart. ${label}: ${formatValueParts(parts).replace('–', ' to ')}.`;
	if (chart.range === 'day') return summary;
	const dayCount = history.series[0].points.length;
	return `${summary} Readings on ${dayCount} of ${RANGE_DAYS[chart.range]} days.`;
}
