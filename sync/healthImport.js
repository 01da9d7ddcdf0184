import { TOTAL_METRICS } from '@/constants/metrics';
import { DAY_MS, MINUTE_MS, RETENTION_DAYS } from '@/constants/time';
import { convertToReading, selectNewestSamples } from '@/lib/healthSamples';
import { createPersistedStore } from '@/stores/persistedStore';

import { readChangedTotals } from './healthTotals';
import { enqueueReadings, isReadingQueueFull } from './readingQueue';
import { createSerialTask } from './serialTask';

/**
 * @typedef {import('@/lib/healthSamples').HealthSample} HealthSample
 * @typedef {{ startAt: number, endAt: number }} TimeRange
 *
 * @typedef {object} HealthPage
 * @property {HealthSample[]} samples
 * @property {string[]} deletedRecordIds
 * @property {string[]} [replacedRecordIds] Records whose earlier samples `samples` supersede.
 * @property {*} anchor JSON that continues after this page.
 * @property {boolean} hasMore
 *
 * @typedef {object} HealthAdapter
 * @property {string} storeName
 * @property {() => Promise<'available' | 'locked' | 'missing' | 'unsupported'>} getAvailability
 * @property {(metrics: string[]) => Promise<void>} requestAccess
 * @property {() => Promise<string[]>} listDeniedMetrics Those that the platform admits are denied.
 * @property {(metric: string, query: TimeRange & { limit: number }) => Promise<HealthSample[]>} readSamples
 *   Reads the newest `limit` records.
 * @property {(metric: string, query: { anchor: *, startAt: number }) => Promise<HealthPage>} readChanges
 *   Without `anchor`, starts with the history from `startAt`, roughly oldest first.
 * @property {(range: TimeRange) => Promise<number>} readStepCount The store's own aggregate.
 * @property {(metrics: string[], listener: () => void) => Promise<void>} observeChanges
 *   Replaces the previous observer. Empty `metrics` stop background delivery.
 * @property {() => Promise<void>} openSettings
 */

const RETENTION_MS = RETENTION_DAYS * DAY_MS;

export const INITIAL_HEALTH_STATE = {
	enabledMetrics: [],
	availability: 'available',
	/** Per metric, the time of its newest sample, or null if it is denied or has none. */
	latestSampleTimes: {},
	/** From 0 to 1 while more pages remain, otherwise null. */
	progress: null,
	isPaused: false,
	hasFailed: false,
};

function estimateProgress(samples, startAt) {
	const [newestSample] = selectNewestSamples(samples);
	return newestSample ? Math.min((newestSample.measuredAt - startAt) / RETENTION_MS, 0.99) : 0;
}

/**
 * Moves the changes of the `health` adapter into `outbox`, and reports to `store`, which has the
 * shape of `INITIAL_HEALTH_STATE`. A cursor per metric holds `{ anchor, progress, totals }`.
 */
export async function createHealthImport({ health, outbox, storage, store }) {
	const cursors = createPersistedStore(storage, 'health:cursors', {});
	await cursors.ready;
	let isClosed = false;

	const getCursor = (metric) => cursors.getState()[metric] ?? {};
	const updateCursor = (metric, fields) =>
		cursors.setState({ [metric]: { ...getCursor(metric), ...fields } });
	const isEnabled = (metric) => !isClosed && store.getState().enabledMetrics.includes(metric);

	async function enqueueChanges(metric, changes) {
		if (!isEnabled(metric) || store.getState().isPaused) return false;
		const isStored = await enqueueReadings(outbox, changes);
		if (!isStored) store.setState({ isPaused: true });
		return isStored;
	}

	/** Resolves to whether all of `page` is in the outbox. */
	async function enqueuePage(metric, page) {
		if (!TOTAL_METRICS.includes(metric)) {
			return enqueueChanges(metric, {
				readings: page.samples.map((sample) => convertToReading(sample, 'phone')),
				deletedRecordIds: [...page.deletedRecordIds, ...(page.replacedRecordIds ?? [])],
			});
		}
		const uploadedTotals = getCursor(metric).totals;
		const { readings, totals } = await readChangedTotals({ health, metric, page, uploadedTotals });
		const isStored = await enqueueChanges(metric, { readings });
		if (isStored) await updateCursor(metric, { totals });
		return isStored;
	}

	function reportLatestSample(metric, sample) {
		store.setState(({ latestSampleTimes }) => ({
			latestSampleTimes: { ...latestSampleTimes, [metric]: sample?.measuredAt ?? null },
		}));
	}

	/** Sends the newest reading ahead of a backlog. Resolves to whether the import can go on. */
	async function importLatest(metric) {
		const now = Date.now();
		const query = { startAt: now - RETENTION_MS, endAt: now + MINUTE_MS, limit: 1 };
		const samples = selectNewestSamples(await health.readSamples(metric, query));
		reportLatestSample(metric, samples[0]);
		const { anchor, progress } = getCursor(metric);
		const hasBacklog = !anchor || progress !== null;
		return !hasBacklog || enqueuePage(metric, { samples, deletedRecordIds: [] });
	}

	/** Resolves to whether the next page can be imported now. */
	async function importNextPage(metric) {
		const { anchor, progress } = getCursor(metric);
		const startAt = Date.now() - RETENTION_MS;
		const page = await health.readChanges(metric, { anchor, startAt });
		if (!(await enqueuePage(metric, page))) return false;
		await updateCursor(metric, {
			anchor: page.anchor,
			progress: page.hasMore
				? Math.max(progress ?? 0, estimateProgress(page.samples, startAt))
				: null,
		});
		return page.hasMore;
	}

	function reportFailure(error) {
		console.warn(error);
		store.setState({ hasFailed: true });
		return false;
	}

	function reportProgress(metrics) {
		const fractions = metrics
			.filter(isEnabled)
			.map((metric) => getCursor(metric).progress)
			.filter(Number.isFinite);
		store.setState({ progress: fractions.length > 0 ? Math.min(...fractions) : null });
	}

	/** Runs `step` for each of `metrics`, and returns those to continue with. */
	async function runStep(metrics, step) {
		const remainingMetrics = [];
		for (const metric of metrics) {
			if (isEnabled(metric) && (await step(metric).catch(reportFailure))) {
				remainingMetrics.push(metric);
			}
		}
		return remainingMetrics;
	}

	async function importMetrics(isRestartRequested) {
		const availability = await health.getAvailability();
		store.setState({ availability, isPaused: false, hasFailed: false });
		if (availability !== 'available') return;

		const deniedMetrics = await health.listDeniedMetrics();
		deniedMetrics.forEach((metric) => reportLatestSample(metric, undefined));
		const metrics = store
			.getState()
			.enabledMetrics.filter((metric) => !deniedMetrics.includes(metric));

		// One page per metric in turn, so that a long heart-rate history does not delay the others.
		let remainingMetrics = await runStep(metrics, importLatest);
		do {
			remainingMetrics = await runStep(remainingMetrics, importNextPage);
			reportProgress(metrics);
		} while (remainingMetrics.length > 0 && !isRestartRequested());
	}

	const importChanges = createSerialTask((isRestartRequested) =>
		importMetrics(isRestartRequested).catch(reportFailure),
	);

	const unsubscribeFromOutbox = outbox.store.subscribe(() => {
		if (store.getState().isPaused && !isReadingQueueFull(outbox)) importChanges();
	});

	return {
		/** Resolves once everything is in the outbox, or the import has to wait. Never rejects. */
		importChanges,
		close() {
			isClosed = true;
			unsubscribeFromOutbox();
		},
	};
}
