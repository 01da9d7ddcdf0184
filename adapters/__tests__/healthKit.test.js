import * as HealthKit from '@kingstinct/react-native-healthkit';

import { health } from '../health.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
	CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
	UpdateFrequency: { immediate: 1 },
	configureBackgroundTypes: jest.fn(),
	disableBackgroundDelivery: jest.fn(),
	isHealthDataAvailable: () => true,
	isProtectedDataAvailableAsync: jest.fn(),
	queryCategorySamples: jest.fn(),
	queryQuantitySamples: jest.fn(),
	queryQuantitySamplesWithAnchor: jest.fn(),
	queryStatisticsCollectionForQuantity: jest.fn(),
	requestAuthorization: jest.fn(),
	subscribeToChanges: jest.fn(() => ({ remove: jest.fn() })),
}));

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
const QUERY = { startAt: 1000, endAt: 9000, limit: 1 };

function buildSample(fields) {
	return { uuid: 'uuid-1', startDate: new Date(2000), endDate: new Date(3000), ...fields };
}

function mockAnchoredResult(fields) {
	HealthKit.queryQuantitySamplesWithAnchor.mockResolvedValueOnce({
		samples: [],
		deletedSamples: [],
		newAnchor: 'new',
		...fields,
	});
}

const readHeartRateChanges = () =>
	health.readChanges('hr', { anchor: { [HEART_RATE]: 'old' }, startAt: 1000 });

beforeEach(() => jest.clearAllMocks());

test('heart rate is queried per minute from the stored anchor', async () => {
	mockAnchoredResult();

	await readHeartRateChanges();

	expect(HealthKit.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(HEART_RATE, {
		anchor: 'old',
		filter: { date: { startDate: new Date(1000) } },
		limit: 1000,
		unit: 'count/min',
	});
});

test('a page has the additions, the deletions and the next anchor', async () => {
	mockAnchoredResult({
		samples: [buildSample({ quantity: 72 })],
		deletedSamples: [{ uuid: 'uuid-2' }],
	});

	expect(await readHeartRateChanges()).toMatchObject({
		samples: [{ recordId: 'uuid-1', type: 'hr', value: 72, measuredAt: 3000 }],
		deletedRecordIds: ['uuid-2'],
		anchor: { [HEART_RATE]: 'new' },
		hasMore: false,
	});
});

test('deletions count towards a full page', async () => {
	mockAnchoredResult({ deletedSamples: Array(1000).fill({ uuid: 'uuid-2' }) });

	expect((await readHeartRateChanges()).hasMore).toBe(true);
});

test('an empty result keeps the anchor, since it can be a denial', async () => {
	mockAnchoredResult();

	expect((await readHeartRateChanges()).anchor).toEqual({ [HEART_RATE]: 'old' });
});

test('each half of blood pressure has its own anchor', async () => {
	mockAnchoredResult({ samples: [buildSample({ quantity: 120 })], newAnchor: 'systolic' });
	mockAnchoredResult({ samples: [buildSample({ quantity: 80 })], newAnchor: 'diastolic' });

	expect(await health.readChanges('bp', { startAt: 1000 })).toMatchObject({
		samples: [
			{ type: 'bpSys', value: 120 },
			{ type: 'bpDia', value: 80 },
		],
		anchor: { [SYSTOLIC]: 'systolic', [DIASTOLIC]: 'diastolic' },
	});
});

test('blood oxygen of 0.97 is 97 percent', async () => {
	HealthKit.queryQuantitySamples.mockResolvedValue([buildSample({ quantity: 0.97 })]);

	expect(await health.readSamples('spo2', QUERY)).toMatchObject([{ value: 97 }]);
});

test.each([
	['in bed', false, 0],
	['asleep', true, 1],
	['awake', false, 2],
	['core', true, 3],
	['deep', true, 4],
	['REM', true, 5],
])('the sleep value "%s" has isAsleep %s', async (name, isAsleep, value) => {
	HealthKit.queryCategorySamples.mockResolvedValue([buildSample({ value })]);

	expect(await health.readSamples('sleepMin', QUERY)).toMatchObject([{ isAsleep }]);
});

test('the step count is the statistic of the requested day alone', async () => {
	HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
		{ startDate: new Date(0), sumQuantity: { unit: 'count', quantity: 12 }, sources: [] },
		{ startDate: new Date(1000), sumQuantity: { unit: 'count', quantity: 12_500 }, sources: [] },
	]);

	expect(await health.readStepCount(QUERY)).toBe(12_500);
});

test('the store is locked while protected data is unavailable', async () => {
	HealthKit.isProtectedDataAvailableAsync.mockResolvedValue(false);

	expect(await health.getAvailability()).toBe('locked');
});

test('only read access to the chosen metrics is requested', async () => {
	await health.requestAccess(['bp']);

	expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: [SYSTOLIC, DIASTOLIC] });
});

test('observing a metric registers it for background delivery', async () => {
	const listener = jest.fn();

	await health.observeChanges(['hr'], listener);

	expect(HealthKit.configureBackgroundTypes).toHaveBeenCalledWith([HEART_RATE], 1);
	expect(HealthKit.subscribeToChanges).toHaveBeenCalledWith(HEART_RATE, listener);
});

test('a metric that is no longer observed stops its background delivery', async () => {
	await health.observeChanges(['hr'], jest.fn());
	const subscription = HealthKit.subscribeToChanges.mock.results[0].value;

	await health.observeChanges([], jest.fn());

	expect(subscription.remove).toHaveBeenCalled();
	expect(HealthKit.disableBackgroundDelivery).toHaveBeenCalledWith(HEART_RATE);
});
