import {
	CategoryValueSleepAnalysis,
	configureBackgroundTypes,
	disableBackgroundDelivery,
	isHealthDataAvailable,
	isProtectedDataAvailableAsync,
	queryCategorySamples,
	queryCategorySamplesWithAnchor,
	queryQuantitySamples,
	queryQuantitySamplesWithAnchor,
	queryStatisticsCollectionForQuantity,
	requestAuthorization,
	subscribeToChanges,
	UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

const PAGE_SIZE = 1000;
const ASLEEP_VALUES = [
	CategoryValueSleepAnalysis.asleepUnspecified,
	CategoryValueSleepAnalysis.asleepCore,
	CategoryValueSleepAnalysis.asleepDeep,
	CategoryValueSleepAnalysis.asleepREM,
];

function convertTimes({ uuid, startDate, endDate }) {
	return { recordId: uuid, startedAt: startDate.getTime(), measuredAt: endDate.getTime() };
}

function defineQuantityType(type, identifier, unit, convertValue = (value) => value) {
	return {
		identifier,
		querySamples: (options) => queryQuantitySamples(identifier, { ...options, unit }),
		queryChanges: (options) => queryQuantitySamplesWithAnchor(identifier, { ...options, unit }),
		convertSample: (sample) => ({
			...convertTimes(sample),
			type,
			value: convertValue(sample.quantity),
		}),
	};
}

function defineSleepType(identifier) {
	return {
		identifier,
		querySamples: (options) => queryCategorySamples(identifier, options),
		queryChanges: (options) => queryCategorySamplesWithAnchor(identifier, options),
		convertSample: (sample) => ({
			...convertTimes(sample),
			type: 'sleepMin',
			isAsleep: ASLEEP_VALUES.includes(sample.value),
		}),
	};
}

const convertToPercent = (fraction) => Math.round(fraction * 1000) / 10;

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const SAMPLE_TYPES = {
	hr: [defineQuantityType('hr', 'HKQuantityTypeIdentifierHeartRate', 'count/min')],
	restingHr: [
		defineQuantityType('restingHr', 'HKQuantityTypeIdentifierRestingHeartRate', 'count/min'),
	],
	steps: [defineQuantityType('steps', STEP_COUNT, 'count')],
	sleepMin: [defineSleepType('HKCategoryTypeIdentifierSleepAnalysis')],
	spo2: [
		defineQuantityType('spo2', 'HKQuantityTypeIdentifierOxygenSaturation', '%', convertToPercent),
	],
	// A correlation supports neither authorization nor background delivery, but its halves do.
	bp: [
		defineQuantityType('bpSys', 'HKQuantityTypeIdentifierBloodPressureSystolic', 'mmHg'),
		defineQuantityType('bpDia', 'HKQuantityTypeIdentifierBloodPressureDiastolic', 'mmHg'),
	],
};

let subscriptions = [];

function listIdentifiers(metrics) {
	return metrics.flatMap((metric) => SAMPLE_TYPES[metric].map(({ identifier }) => identifier));
}

function buildRangeFilter({ startAt, endAt }) {
	return { date: { startDate: new Date(startAt), endDate: new Date(endAt) } };
}

/** @type {import('@/sync/healthImport').HealthAdapter} */
export const health = {
	storeName: 'Apple Health',

	async getAvailability() {
		if (!isHealthDataAvailable()) return 'unsupported';
		return (await isProtectedDataAvailableAsync()) ? 'available' : 'locked';
	},

	async requestAccess(metrics) {
		await requestAuthorization({ toRead: listIdentifiers(metrics) });
	},

	// HealthKit hides a read denial: the queries return nothing.
	listDeniedMetrics: async () => [],

	async readSamples(metric, { limit, ...range }) {
		const options = { filter: buildRangeFilter(range), limit, ascending: false };
		const samplesByType = await Promise.all(
			SAMPLE_TYPES[metric].map(async ({ querySamples, convertSample }) =>
				(await querySamples(options)).map(convertSample),
			),
		);
		return samplesByType.flat();
	},

	async readChanges(metric, { anchor, startAt }) {
		const page = { samples: [], deletedRecordIds: [], anchor, hasMore: false };
		for (const { identifier, queryChanges, convertSample } of SAMPLE_TYPES[metric]) {
			const { samples, deletedSamples, newAnchor } = await queryChanges({
				anchor: anchor?.[identifier],
				filter: { date: { startDate: new Date(startAt) } },
				limit: PAGE_SIZE,
			});
			const changeCount = samples.length + deletedSamples.length;
			// An empty result can be a denial, and `newAnchor` would skip the samples that it hid.
			if (changeCount === 0) continue;
			page.samples.push(...samples.map(convertSample));
			page.deletedRecordIds.push(...deletedSamples.map(({ uuid }) => uuid));
			page.anchor = { ...page.anchor, [identifier]: newAnchor };
			page.hasMore ||= changeCount >= PAGE_SIZE;
		}
		return page;
	},

	async readStepCount(range) {
		// A collection query divides a sample that spans midnight between its days.
		const days = await queryStatisticsCollectionForQuantity(
			STEP_COUNT,
			['cumulativeSum'],
			new Date(range.startAt),
			{ day: 1 },
			{ filter: buildRangeFilter(range), unit: 'count' },
		);
		const day = days.find(({ startDate }) => startDate?.getTime() === range.startAt);
		return day?.sumQuantity?.quantity ?? 0;
	},

	async observeChanges(metrics, listener) {
		if (!isHealthDataAvailable()) return;
		const identifiers = listIdentifiers(metrics);
		subscriptions.forEach((subscription) => subscription.remove());
		// The library stores these types, and registers their observers natively at each launch.
		await configureBackgroundTypes(identifiers, UpdateFrequency.immediate);
		subscriptions = identifiers.map((identifier) => subscribeToChanges(identifier, listener));

		const unobservedIdentifiers = listIdentifiers(Object.keys(SAMPLE_TYPES)).filter(
			(identifier) => !identifiers.includes(identifier),
		);
		// It rejects for a type whose authorization was never requested.
		await Promise.allSettled(
			unobservedIdentifiers.map((identifier) => disableBackgroundDelivery(identifier)),
		);
	},

	// Read access is changed in the Health app, under Sharing.
	openSettings: () => Linking.openURL('x-apple-health://'),
};
