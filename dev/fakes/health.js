import { randomUUID } from 'expo-crypto';

import { METRICS } from '@/constants/metrics';
import { DAY_MS, MINUTE_MS, RETENTION_DAYS } from '@/constants/time';
import { createPersistedStore } from '@/stores/persistedStore';

const PAGE_SIZE = 1000;

const INITIAL_STATE = {
	availability: 'available',
	/** Per metric, "granted" or "denied". A missing metric has never been requested. */
	permissions: {},
	promptCount: 0,
	/** Per metric, the records and `{ deletedRecordId }` entries, in order of arrival. */
	changeLogs: {},
	/** Heart-rate records that are computed on demand, and precede the change log. */
	generatedHistory: { count: 0, endAt: 0 },
};

function convertRecord({ metric, value, device, ...fields }) {
	if (metric !== 'bp') return [{ ...fields, type: metric, value }];
	return [
		{ ...fields, type: 'bpSys', value: value[0] },
		{ ...fields, type: 'bpDia', value: value[1] },
	];
}

function generateRecord({ count, endAt }, index) {
	const intervalMs = ((RETENTION_DAYS - 1) * DAY_MS) / count;
	const measuredAt = Math.round(endAt - (count - 1 - index) * intervalMs);
	const value = Math.round(72 + 14 * Math.sin(index / 230) + (index % 7));
	const recordId = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
	return { metric: 'hr', recordId, value, startedAt: measuredAt, measuredAt };
}

/** A health store whose anchor is an index into the change log of a metric. */
export function createFakeHealth({ storage }) {
	const store = createPersistedStore(storage, 'dev:health', INITIAL_STATE);
	let observer = { metrics: [] };
	let settingsOpenCount = 0;

	const getChangeLog = (metric) => store.getState().changeLogs[metric] ?? [];
	const getGeneratedCount = (metric) =>
		metric === 'hr' ? store.getState().generatedHistory.count : 0;
	const getChangeCount = (metric) => getGeneratedCount(metric) + getChangeLog(metric).length;

	function getChange(metric, index) {
		const logIndex = index - getGeneratedCount(metric);
		if (logIndex >= 0) return getChangeLog(metric)[logIndex];
		return generateRecord(store.getState().generatedHistory, index);
	}

	function isDeleted({ metric, recordId }) {
		return getChangeLog(metric).some(({ deletedRecordId }) => deletedRecordId === recordId);
	}

	const isStoredRecord = (change) => !change.deletedRecordId && !isDeleted(change);

	/** Of the generated history, only the newest record is listed. */
	function listRecords(metric, { startAt, endAt }) {
		const generatedCount = getGeneratedCount(metric);
		const generatedRecords = generatedCount > 0 ? [getChange(metric, generatedCount - 1)] : [];
		return [...generatedRecords, ...getChangeLog(metric)]
			.filter(isStoredRecord)
			.filter(({ startedAt, measuredAt }) => measuredAt >= startAt && startedAt < endAt)
			.sort((first, second) => second.measuredAt - first.measuredAt);
	}

	function assertReadable(metric) {
		const { availability, permissions } = store.getState();
		if (availability !== 'available') throw new Error(`The health store is ${availability}.`);
		if (permissions[metric] !== 'granted') throw new Error(`Reading ${metric} is not granted.`);
	}

	/** Applies `update` to the state, then notifies the observer of `metrics`. */
	async function updateState(update, metrics = METRICS) {
		await store.ready;
		await store.setState(update);
		if (metrics.some((metric) => observer.metrics.includes(metric))) observer.listener();
	}

	function appendChange(metric, change) {
		return updateState(
			({ changeLogs }) => ({
				changeLogs: { ...changeLogs, [metric]: [...getChangeLog(metric), change] },
			}),
			[metric],
		);
	}

	function setPermissions(metrics, permission) {
		const changes = Object.fromEntries(metrics.map((metric) => [metric, permission]));
		return updateState(({ permissions }) => ({ permissions: { ...permissions, ...changes } }));
	}

	return {
		storeName: 'Health',
		async getAvailability() {
			await store.ready;
			return store.getState().availability;
		},
		/** The simulated user grants whatever has not been decided yet. */
		async requestAccess(metrics) {
			await store.ready;
			const { permissions, promptCount } = store.getState();
			const undecidedMetrics = metrics.filter((metric) => !permissions[metric]);
			if (undecidedMetrics.length === 0) return;
			await store.setState({ promptCount: promptCount + 1 });
			await setPermissions(undecidedMetrics, 'granted');
		},
		listDeniedMetrics: async () =>
			METRICS.filter((metric) => store.getState().permissions[metric] !== 'granted'),
		async readSamples(metric, { limit, ...range }) {
			assertReadable(metric);
			return listRecords(metric, range).slice(0, limit).flatMap(convertRecord);
		},
		async readChanges(metric, { anchor = 0, startAt }) {
			// A native call returns in a later task.
			await new Promise((resolve) => setTimeout(resolve));
			assertReadable(metric);
			const length = Math.min(PAGE_SIZE, getChangeCount(metric) - anchor);
			const changes = Array.from({ length }, (_, offset) => getChange(metric, anchor + offset));
			return {
				samples: changes
					.filter((change) => isStoredRecord(change) && change.measuredAt >= startAt)
					.flatMap(convertRecord),
				deletedRecordIds: changes.map((change) => change.deletedRecordId).filter(Boolean),
				anchor: anchor + length,
				hasMore: anchor + length < getChangeCount(metric),
			};
		},
		/** Like a real store, it does not add up devices that counted the same steps. */
		async readStepCount(range) {
			assertReadable('steps');
			const countsByDevice = {};
			for (const { device, value } of listRecords('steps', range)) {
				countsByDevice[device] = (countsByDevice[device] ?? 0) + value;
			}
			return Math.max(0, ...Object.values(countsByDevice));
		},
		async observeChanges(metrics, listener) {
			observer = { metrics, listener };
		},
		async openSettings() {
			settingsOpenCount += 1;
		},

		store,
		/**
		 * Resolves to the record's id. `value` is `[systolic, diastolic]` for "bp", and for "sleepMin"
		 * the minutes asleep before `measuredAt`.
		 */
		async addSample({ metric, value, measuredAt = Date.now(), device = 'phone' }) {
			const interval =
				metric === 'sleepMin'
					? { startedAt: measuredAt - value * MINUTE_MS, isAsleep: true }
					: { startedAt: measuredAt };
			const recordId = randomUUID();
			await appendChange(metric, { metric, recordId, value, measuredAt, device, ...interval });
			return recordId;
		},
		deleteSample: (metric, recordId) => appendChange(metric, { deletedRecordId: recordId }),
		/** Spreads `count` heart-rate samples over the retention period. Call it before any import. */
		generateHistory: (count) => updateState({ generatedHistory: { count, endAt: Date.now() } }),
		grantAll: () => setPermissions(METRICS, 'granted'),
		setPermission: (metric, permission) => setPermissions([metric], permission),
		setAvailability: (availability) => updateState({ availability }),
		getPromptCount: () => store.getState().promptCount,
		getSettingsOpenCount: () => settingsOpenCount,
		listObservedMetrics: () => observer.metrics,
	};
}
