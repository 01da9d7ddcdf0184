import { AppState } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { countDistinctInstants, setUpHealthImport } from '@/jest/healthImport';

import { health } from '../health.android';

jest.mock('react-native-health-connect', () => ({
	SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
	SleepStageType: { AWAKE: 1, OUT_OF_BED: 3 },
	aggregateRecord: jest.fn(),
	getChanges: jest.fn(),
	getGrantedPermissions: jest.fn(),
	getSdkStatus: jest.fn(),
	initialize: jest.fn(),
	readRecords: jest.fn(),
	requestPermission: jest.fn(),
}));

const TIME = '2027-01-11T12:00:00Z';
const INTERVAL = { startTime: '2027-01-11T04:00:00Z', endTime: TIME };
const QUERY = { startAt: 1000, endAt: 9000, limit: 1 };

function buildChanges(fields) {
	return {
		upsertionChanges: [],
		deletionChanges: [],
		nextChangesToken: 'token',
		changesTokenExpired: false,
		hasMore: false,
		...fields,
	};
}

function buildHeartRateRecord(index, values = [72]) {
	const time = new Date(Date.now() - DAY_MS - index * MINUTE_MS).toISOString();
	const samples = values.map((beatsPerMinute) => ({ time, beatsPerMinute }));
	return { startTime: time, endTime: time, samples, metadata: { id: `record-${index}` } };
}

function mockRecords(records) {
	HealthConnect.readRecords.mockImplementation(async (type, { pageSize, pageToken = '0' }) => {
		const endIndex = Number(pageToken) + pageSize;
		return {
			records: records.slice(Number(pageToken), endIndex),
			pageToken: endIndex < records.length ? String(endIndex) : null,
		};
	});
}

const readHeartRateChanges = () =>
	health.readChanges('hr', { anchor: { changesToken: 'old' }, startAt: 1000 });

beforeEach(() => {
	jest.clearAllMocks();
	AppState.currentState = 'active';
	HealthConnect.getSdkStatus.mockResolvedValue(3);
	HealthConnect.getChanges.mockResolvedValue(buildChanges());
	HealthConnect.getGrantedPermissions.mockResolvedValue([
		{ accessType: 'read', recordType: 'HeartRate' },
	]);
	mockRecords([]);
});

describe('the history', () => {
	test('of 2,500 records is imported whole', async () => {
		mockRecords(Array.from({ length: 2500 }, (_, index) => buildHeartRateRecord(index)));
		const { runImport } = await setUpHealthImport({ health });

		expect(countDistinctInstants((await runImport()).readings)).toBe(2500);
	});

	test('is read after the changes token is taken', async () => {
		await health.readChanges('hr', { startAt: 1000 });

		expect(HealthConnect.getChanges.mock.invocationCallOrder[0]).toBeLessThan(
			HealthConnect.readRecords.mock.invocationCallOrder[0],
		);
	});

	test('is read again with a new token when the token has expired', async () => {
		mockRecords([buildHeartRateRecord(0)]);
		HealthConnect.getChanges.mockResolvedValueOnce(buildChanges({ changesTokenExpired: true }));

		expect(await readHeartRateChanges()).toMatchObject({
			samples: [{ value: 72 }],
			anchor: { changesToken: 'token' },
		});
	});

	test('is limited to 30 days without the history permission', async () => {
		HealthConnect.readRecords.mockRejectedValueOnce({ code: 'PERMISSION_ERROR' });

		await health.readChanges('hr', { startAt: Date.now() - 90 * DAY_MS });

		const { startTime } = HealthConnect.readRecords.mock.lastCall[1].timeRangeFilter;
		expect((Date.now() - Date.parse(startTime)) / DAY_MS).toBeCloseTo(30, 1);
	});
});

describe('changes', () => {
	test('replace all samples of an upserted record', async () => {
		const record = buildHeartRateRecord(1, [70, 74]);
		HealthConnect.getChanges.mockResolvedValue(buildChanges({ upsertionChanges: [{ record }] }));

		expect(await readHeartRateChanges()).toMatchObject({
			replacedRecordIds: ['record-1'],
			samples: [
				{ recordId: 'record-1', value: 70 },
				{ recordId: 'record-1', value: 74 },
			],
		});
	});

	test('leave out a record that the same page deletes', async () => {
		HealthConnect.getChanges.mockResolvedValue(
			buildChanges({
				upsertionChanges: [{ record: buildHeartRateRecord(1) }],
				deletionChanges: [{ recordId: 'record-1' }],
			}),
		);

		expect(await readHeartRateChanges()).toMatchObject({
			samples: [],
			deletedRecordIds: ['record-1'],
		});
	});

	test('continue from the next token while there are more', async () => {
		HealthConnect.getChanges.mockResolvedValue(buildChanges({ hasMore: true }));

		expect(await readHeartRateChanges()).toMatchObject({
			anchor: { changesToken: 'token' },
			hasMore: true,
		});
	});
});

test.each([
	['blood oxygen in percent', 'spo2', { time: TIME, percentage: 97 }, [{ value: 97 }]],
	['a resting rate', 'restingHr', { time: TIME, beatsPerMinute: 55 }, [{ value: 55 }]],
	['the end of steps', 'steps', { ...INTERVAL, count: 9 }, [{ measuredAt: Date.parse(TIME) }]],
	[
		'both halves of a blood pressure',
		'bp',
		{
			time: TIME,
			systolic: { inMillimetersOfMercury: 120 },
			diastolic: { inMillimetersOfMercury: 80 },
		},
		[
			{ type: 'bpSys', value: 120 },
			{ type: 'bpDia', value: 80 },
		],
	],
	[
		'a session without stages as asleep',
		'sleepMin',
		{ ...INTERVAL, stages: [] },
		[{ isAsleep: true }],
	],
	[
		'awake stages as not asleep',
		'sleepMin',
		{ ...INTERVAL, stages: [1, 3, 7, 5].map((stage) => ({ ...INTERVAL, stage })) },
		[{ isAsleep: false }, { isAsleep: false }, { isAsleep: false }, { isAsleep: true }],
	],
])('reads %s', async (description, metric, record, expectedSamples) => {
	mockRecords([{ ...record, metadata: { id: 'record-1' } }]);

	expect(await health.readSamples(metric, QUERY)).toMatchObject(expectedSamples);
});

test('the step count is the aggregate', async () => {
	HealthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 12_500, dataOrigins: [] });

	expect(await health.readStepCount(QUERY)).toBe(12_500);
});

test.each([
	[1, 'unsupported'],
	[2, 'missing'],
	[3, 'available'],
])('SDK status %i means %s', async (status, availability) => {
	HealthConnect.getSdkStatus.mockResolvedValue(status);

	expect(await health.getAvailability()).toBe(availability);
});

test('a granted metric is not requested again', async () => {
	await health.requestAccess(['hr']);

	expect(HealthConnect.requestPermission).not.toHaveBeenCalled();
});

test('a request includes history and background access', async () => {
	await health.requestAccess(['steps']);

	expect(HealthConnect.requestPermission).toHaveBeenCalledWith([
		{ accessType: 'read', recordType: 'Steps' },
		{ accessType: 'read', recordType: 'ReadHealthDataHistory' },
		{ accessType: 'read', recordType: 'BackgroundAccessPermission' },
	]);
});

describe('in the background', () => {
	test('the store is locked without the background permission', async () => {
		AppState.currentState = 'background';

		expect(await health.getAvailability()).toBe('locked');
	});

	test('the store is available with the background permission', async () => {
		AppState.currentState = 'background';
		HealthConnect.getGrantedPermissions.mockResolvedValue([
			{ accessType: 'read', recordType: 'BackgroundAccessPermission' },
		]);

		expect(await health.getAvailability()).toBe('available');
	});

	test('a page that is empty for lack of the permission does not end the history', async () => {
		HealthConnect.readRecords.mockImplementation(async () => {
			AppState.currentState = 'background';
			return { records: [], pageToken: null };
		});
		const anchor = { changesToken: 'token', startAt: 1000, pageToken: '1000' };

		await expect(health.readChanges('hr', { anchor })).rejects.toThrow(
			'BackgroundAccessPermission',
		);
	});
});
