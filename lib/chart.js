/** @typedef {import('@/api/schema').components['schemas']['History']} History */

import { BUCKET_MINUTES, RANGE_DAYS, TOTAL_METRICS } from '@/constants/metrics';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

const BUCKET_MS = BUCKET_MINUTES * MINUTE_MS;
const SCALE_STEPS = [1, 10, 100, 1000, 10_000, 100_000].flatMap((magnitude) =>
	[1, 2, 3, 4, 5].map((factor) => factor * magnitude),
);
const SECTION_COUNTS = [2, 3, 4];
const MAX_SPO2 = 100;

/** The smallest span of each metric's scale, so that a small variation is not magnified. */
const MIN_SCALE_SPANS = { hr: 20, restingHr: 20, steps: 1000, sleepMin: 240, spo2: 10, bp: 20 };

/**
 * Returns one column per period of `range`, with or without readings. `points` has an item per
 * series, and is empty for a gap. `wallTime` is the owner's local date and time encoded as UTC,
 * so the viewer's time zone has no effect on it.
 * @param {History} history
 */
export function buildColumns({ startDate, series }, range) {
	const periodMs = range === 'day' ? BUCKET_MS : DAY_MS;
	const columns = Array.from({ length: (RANGE_DAYS[range] * DAY_MS) / periodMs }, (_, index) => ({
		wallTime: Date.parse(startDate) + index * periodMs,
		points: [],
	}));
	for (const point of series.flatMap(({ points }) => points)) {
		const wallTime = Date.parse(point.localDate) + (point.minuteOfDay ?? 0) * MINUTE_MS;
		columns[(wallTime - columns[0].wallTime) / periodMs].points.push(point);
	}
	return columns;
}

/**
 * Returns the round `{ min, max, ticks }` that enclose `points` most tightly, with the fewest
 * ticks and at least the minimum span of `metric`. The scale of a total starts at 0.
 */
export function buildScale(metric, points) {
	const unit = metric === 'sleepMin' ? HOUR_MS / MINUTE_MS : 1;
	const minSpan = MIN_SCALE_SPANS[metric];
	const upperLimit = metric === 'spo2' ? MAX_SPO2 : Infinity;
	const dataMax = Math.max(0, ...points.map(({ max }) => max));
	const dataMin = TOTAL_METRICS.includes(metric)
		? 0
		: Math.min(dataMax, ...points.map(({ min }) => min - 1));
	const centeredMax = (dataMin + dataMax + minSpan) / 2;
	const highest = Math.min(upperLimit, Math.max(dataMax, centeredMax, minSpan));
	const lowest = Math.min(dataMin, highest - minSpan);

	const candidates = SCALE_STEPS.flatMap((unitCount) => {
		const step = unitCount * unit;
		const min = Math.max(0, Math.floor(lowest / step) * step);
		return SECTION_COUNTS.map((sectionCount) => ({
			min,
			max: min + sectionCount * step,
			ticks: Array.from({ length: sectionCount + 1 }, (_, index) => min + index * step),
		}));
	});
	return candidates
		.filter(({ max }) => max >= highest && max <= upperLimit)
		.reduce((best, scale) => (scale.max - scale.min <= best.max - best.min ? scale : best));
}

/**
 * Returns the `{ bottom, top }` of each mark of a column, in points above the axis and from the
 * lowest mark up. A total is a bar from 0; any other mark spans min to max, at least `minHeight`.
 */
export function buildMarks(points, { metric, scale, plotHeight, minHeight }) {
	const getHeight = (value) => ((value - scale.min) / (scale.max - scale.min)) * plotHeight;
	return points
		.map(({ min, max, average }) => {
			if (TOTAL_METRICS.includes(metric)) {
				return { bottom: 0, top: Math.max(getHeight(average), minHeight) };
			}
			const height = Math.max(getHeight(max) - getHeight(min), minHeight);
			const bottom = Math.max(0, getHeight((min + max) / 2) - height / 2);
			return { bottom, top: bottom + height };
		})
		.reverse();
}
