import { createApi } from '@/api/createApi';
import { METRICS } from '@/constants/metrics';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { buildColumns } from '@/lib/chart';
import { findMeasurements } from '@/lib/readings';

import { createSampleApi } from '../createSampleApi';
import { MAYA, USER } from '../people';
import { getTripState } from '../trips';

const AFTERNOON = new Date(2027, 0, 11, 15, 20).getTime();
const OPENING_TIMES = [
	['in the afternoon', AFTERNOON],
	['just after midnight', new Date(2027, 0, 11, 0, 1).getTime()],
	['on the day that the clocks go forward', new Date(2027, 2, 14, 23, 50).getTime()],
];

test('the sample API has exactly the functions of the real API', () => {
	const listNames = (api) => Object.keys(api).sort();

	expect(listNames(createSampleApi(AFTERNOON))).toEqual(listNames(createApi(jest.fn())));
});

describe.each(OPENING_TIMES)('opened %s', (_, openedAt) => {
	const api = createSampleApi(openedAt);

	test('every metric has a latest reading in the past', async () => {
		const measurements = findMeasurements(await api.getLatestReadings(USER.id), METRICS);

		for (const metric of METRICS) expect(measurements[metric].measuredAt).toBeLessThan(openedAt);
	});

	test.each(METRICS)('the 90-day chart of %s has a point on every past day', async (metric) => {
		const history = await api.getHistory(USER.id, { metric, range: 'quarter' });

		const pastColumns = buildColumns(history, 'quarter').slice(0, -1);
		expect(pastColumns.filter(({ points }) => points.length > 0)).toHaveLength(89);
	});
});

test('the latest step count is the last point of its chart', async () => {
	const api = createSampleApi(AFTERNOON);

	const { steps } = findMeasurements(await api.getLatestReadings(MAYA.id), ['steps']);
	const { series } = await api.getHistory(MAYA.id, { metric: 'steps', range: 'week' });

	expect(series[0].points.at(-1).average).toBe(steps.values[0]);
});

test('an unknown route is not found', async () => {
	await expect(createSampleApi(AFTERNOON).getRoute('unknown')).rejects.toMatchObject({
		code: 'route_not_found',
	});
});

test('the sample trip approaches its destination', () => {
	const first = getTripState(AFTERNOON, AFTERNOON).trip;
	const second = getTripState(AFTERNOON, AFTERNOON + MINUTE_MS).trip;

	expect(second.remainingM).toBeLessThan(first.remainingM);
});

test('a sample trip is still under way hours after the opening', () => {
	const now = AFTERNOON + 5 * HOUR_MS;

	expect(getTripState(AFTERNOON, now).trip.etaAt).toBeGreaterThan(now);
});
