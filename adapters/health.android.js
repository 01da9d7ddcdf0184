import { AppState, Linking } from 'react-native';
import {
	aggregateRecord,
	getChanges,
	getGrantedPermissions,
	getSdkStatus,
	initialize,
	openHealthConnectSettings,
	readRecords,
	requestPermission,
	SdkAvailabilityStatus,
	SleepStageType,
} from 'react-native-health-connect';

import { DAY_MS, MINUTE_MS } from '@/constants/time';

const PAGE_SIZE = 1000;
const POLL_INTERVAL_MS = MINUTE_MS;
/** How far back an app can read without the history permission. */
const DEFAULT_HISTORY_MS = 30 * DAY_MS;
const INSTALL_URL =
	'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** `SleepSessionRecord.STAGE_TYPE_AWAKE_IN_BED`, which the library does not export. */
const AWAKE_IN_BED = 7;
const AWAKE_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

const RECORD_TYPES = {
	hr: 'HeartRate',
	restingHr: 'RestingHeartRate',
	steps: 'Steps',
	sleepMin: 'SleepSession',
	spo2: 'OxygenSaturation',
	bp: 'BloodPressure',
};
const BACKGROUND_PERMISSION = 'BackgroundAccessPermission';
const OPTIONAL_PERMISSIONS = ['ReadHealthDataHistory', BACKGROUND_PERMISSION];

const buildSample = (type, value, time) => ({ type, value, measuredAt: Date.parse(time) });
const convertInterval = ({ startTime, endTime }) => ({
	startedAt: Date.parse(startTime),
	measuredAt: Date.parse(endTime),
});

const RECORD_CONVERTERS = {
	hr: ({ samples }) =>
		samples.map(({ beatsPerMinute, time }) => buildSample('hr', beatsPerMinute, time)),
	restingHr: ({ beatsPerMinute, time }) => [buildSample('restingHr', beatsPerMinute, time)],
	steps: (record) => [{ ...convertInterval(record), type: 'steps', value: record.count }],
	// A session without stages counts as asleep throughout.
	sleepMin: (record) =>
		(record.stages.length > 0 ? record.stages : [record]).map((interval) => ({
			...convertInterval(interval),
			type: 'sleepMin',
			isAsleep: !AWAKE_STAGES.includes(interval.stage),
		})),
	spo2: ({ percentage, time }) => [buildSample('spo2', percentage, time)],
	bp: ({ systolic, diastolic, time }) => [
		buildSample('bpSys', systolic.inMillimetersOfMercury, time),
		buildSample('bpDia', diastolic.inMillimetersOfMercury, time),
	],
};

let pollTimer;

function convertRecords(metric, records) {
	return records.flatMap((record) =>
		RECORD_CONVERTERS[metric](record).map((sample) => ({
			...sample,
			recordId: record.metadata.id,
		})),
	);
}

function buildRangeFilter({ startAt, endAt }) {
	const startTime = new Date(startAt).toISOString();
	if (endAt === undefined) return { operator: 'after', startTime };
	return { operator: 'between', startTime, endTime: new Date(endAt).toISOString() };
}

async function listReadableTypes() {
	return (await getGrantedPermissions())
		.filter(({ accessType }) => accessType === 'read')
		.map(({ recordType }) => recordType);
}

async function isReadAllowed() {
	if (AppState.currentState !== 'background') return true;
	return (await listReadableTypes()).includes(BACKGROUND_PERMISSION);
}

/**
 * In the background and without that permission, Android 14 and later return no records instead of
 * an error. That would look like the end of the history, so it rejects here.
 */
async function readMetricRecords(metric, options) {
	const wasAllowed = await isReadAllowed();
	const result = await readRecords(RECORD_TYPES[metric], options);
	if (wasAllowed && (await isReadAllowed())) return result;
	throw new Error(`Reading ${metric} in the background needs ${BACKGROUND_PERMISSION}.`);
}

/**
 * Calls `read(startAt)`, and again for the last 30 days if it is refused. The library never lists
 * the history permission as granted, so there is no way to check first.
 */
async function readWithinAllowedHistory(startAt, read) {
	try {
		return await read(startAt);
	} catch (error) {
		const allowedStartAt = Date.now() - DEFAULT_HISTORY_MS;
		if (error.code !== 'PERMISSION_ERROR' || startAt >= allowedStartAt) throw error;
		return read(allowedStartAt);
	}
}

async function readHistoryPage(metric, { changesToken, startAt, pageToken }) {
	const result = await readMetricRecords(metric, {
		timeRangeFilter: buildRangeFilter({ startAt }),
		pageSize: PAGE_SIZE,
		...(pageToken && { pageToken }),
	});
	const hasMore = Boolean(result.pageToken);
	return {
		samples: convertRecords(metric, result.records),
		deletedRecordIds: [],
		anchor: hasMore ? { changesToken, startAt, pageToken: result.pageToken } : { changesToken },
		hasMore,
	};
}

/** The token is taken first, so that it covers whatever changes while the history is read. */
async function readFirstHistoryPage(metric, startAt) {
	const { nextChangesToken } = await getChanges({ recordTypes: [RECORD_TYPES[metric]] });
	return readWithinAllowedHistory(startAt, (allowedStartAt) =>
		readHistoryPage(metric, { changesToken: nextChangesToken, startAt: allowedStartAt }),
	);
}

async function getAvailability() {
	const status = await getSdkStatus();
	if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
	if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'missing';
	await initialize();
	return (await isReadAllowed()) ? 'available' : 'locked';
}

async function listDeniedMetrics() {
	const readableTypes = await listReadableTypes();
	return Object.keys(RECORD_TYPES).filter(
		(metric) => !readableTypes.includes(RECORD_TYPES[metric]),
	);
}

/** @type {import('@/sync/healthImport').HealthAdapter} */
export const health = {
	storeName: 'Health Connect',
	getAvailability,
	listDeniedMetrics,

	async requestAccess(metrics) {
		await initialize();
		const deniedMetrics = await listDeniedMetrics();
		const recordTypes = metrics
			.filter((metric) => deniedMetrics.includes(metric))
			.map((metric) => RECORD_TYPES[metric]);
		if (recordTypes.length === 0) return;
		await requestPermission(
			[...recordTypes, ...OPTIONAL_PERMISSIONS].map((recordType) => ({
				accessType: 'read',
				recordType,
			})),
		);
	},

	readSamples: (metric, { startAt, endAt, limit }) =>
		readWithinAllowedHistory(startAt, async (allowedStartAt) => {
			if (allowedStartAt >= endAt) return [];
			const { records } = await readMetricRecords(metric, {
				timeRangeFilter: buildRangeFilter({ startAt: allowedStartAt, endAt }),
				ascendingOrder: false,
				pageSize: limit,
			});
			return convertRecords(metric, records);
		}),

	async readChanges(metric, { anchor, startAt }) {
		if (!anchor) return readFirstHistoryPage(metric, startAt);
		if (anchor.pageToken) return readHistoryPage(metric, anchor);

		const changes = await getChanges({ changesToken: anchor.changesToken });
		if (changes.changesTokenExpired) return readFirstHistoryPage(metric, startAt);
		const deletedRecordIds = changes.deletionChanges.map(({ recordId }) => recordId);
		const records = changes.upsertionChanges
			.map(({ record }) => record)
			.filter(({ metadata }) => !deletedRecordIds.includes(metadata.id));
		return {
			samples: convertRecords(metric, records),
			deletedRecordIds,
			replacedRecordIds: records.map(({ metadata }) => metadata.id),
			anchor: { changesToken: changes.nextChangesToken },
			hasMore: changes.hasMore,
		};
	},

	readStepCount: ({ startAt, endAt }) =>
		readWithinAllowedHistory(startAt, async (allowedStartAt) => {
			if (allowedStartAt >= endAt) return 0;
			const timeRangeFilter = buildRangeFilter({ startAt: allowedStartAt, endAt });
			return (await aggregateRecord({ recordType: 'Steps', timeRangeFilter })).COUNT_TOTAL;
		}),

	// Health Connect announces no changes. In the background, the periodic wake-up imports them.
	async observeChanges(metrics, listener) {
		clearInterval(pollTimer);
		if (metrics.length === 0) return;
		pollTimer = setInterval(() => {
			if (AppState.currentState === 'active') listener();
		}, POLL_INTERVAL_MS);
	},

	async openSettings() {
		if ((await getAvailability()) === 'available') openHealthConnectSettings();
		else await Linking.openURL(INSTALL_URL);
	},
};
