import { DAY_MS, MINUTE_MS } from '@/constants/time';

/** The owner's local date in every response that is built here. It is a Monday. */
export const TODAY = '2027-01-11';

export function buildReading(type, value, fields) {
	return { type, value, measuredAt: Date.now() - 20 * MINUTE_MS, localDate: TODAY, ...fields };
}

export function buildPoint(localDate, min, max = min, fields = {}) {
	return { localDate, min, max, average: (min + max) / 2, ...fields };
}

/** `seriesPoints` has a list of points per series. */
export function buildHistory(dayCount, ...seriesPoints) {
	const startDate = new Date(Date.parse(TODAY) - (dayCount - 1) * DAY_MS)
		.toISOString()
		.slice(0, 10);
	const series = seriesPoints.map((points) => ({
		points,
		overall: points[0] && {
			min: Math.min(...points.map(({ min }) => min)),
			max: Math.max(...points.map(({ max }) => max)),
			average: points.reduce((sum, { average }) => sum + average, 0) / points.length,
		},
	}));
	return { startDate, today: TODAY, series };
}
