import { waitFor } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { countDistinctInstants, setUpHealthImport } from '@/jest/healthImport';

import { MAX_QUEUED_BATCH_COUNT } from '../readingQueue';

describe('the first import', () => {
	test('sends the newest reading before the history', async () => {
		const { health, runImport } = await setUpHealthImport();
		await health.addSample({ metric: 'hr', value: 60, measuredAt: Date.now() - DAY_MS });
		await health.addSample({ metric: 'hr', value: 72 });

		const { readings } = await runImport();

		expect(readings.slice(0, 2).map(({ value }) => value)).toEqual([72, 60]);
	});

	test('follows every page', async () => {
		const { health, runImport } = await setUpHealthImport();
		await health.generateHistory(2500);

		expect(countDistinctInstants((await runImport()).readings)).toBe(2500);
	});

	test('leaves out samples older than 90 days', async () => {
		const { health, runImport } = await setUpHealthImport();
		await health.addSample({ metric: 'hr', value: 60, measuredAt: Date.now() - 91 * DAY_MS });

		expect((await runImport()).readings).toEqual([]);
	});

	test('reports rising progress, and none at the end', async () => {
		const { health, runImport, store } = await setUpHealthImport();
		await health.generateHistory(2500);
		const reportedValues = [];
		store.subscribe(({ progress }, previous) => {
			if (progress !== previous.progress) reportedValues.push(progress);
		});

		await runImport();

		expect(reportedValues).toEqual([expect.closeTo(0.4, 1), expect.closeTo(0.8, 1), null]);
	});
});

describe('a later import', () => {
	async function setUpAfterFirstImport(sample = { metric: 'hr', value: 60 }) {
		const context = await setUpHealthImport();
		const recordId = await context.health.addSample(sample);
		await context.runImport();
		return { ...context, recordId };
	}

	test('sends only the new samples after a relaunch', async () => {
		const { health, storage } = await setUpAfterFirstImport();
		await health.addSample({ metric: 'hr', value: 72 });

		const { runImport } = await setUpHealthImport({ health, storage });

		expect((await runImport()).readings).toMatchObject([{ value: 72, source: 'phone' }]);
	});

	test('includes a resting rate written two days after its timestamp', async () => {
		const { health, runImport } = await setUpAfterFirstImport({ metric: 'restingHr', value: 58 });
		const measuredAt = Date.now() - 2 * DAY_MS;

		await health.addSample({ metric: 'restingHr', value: 55, measuredAt });

		expect((await runImport()).readings).toMatchObject([{ value: 55, measuredAt }]);
	});

	test('sends the record id of a deleted sample', async () => {
		const { health, recordId, runImport } = await setUpAfterFirstImport();

		await health.deleteSample('hr', recordId);

		expect((await runImport()).deletedRecordIds).toEqual([recordId]);
	});

	test('sends both halves of a blood pressure with one timestamp', async () => {
		const { health, runImport } = await setUpAfterFirstImport({ metric: 'bp', value: [118, 76] });
		const measuredAt = Date.now() - HOUR_MS;

		await health.addSample({ metric: 'bp', value: [120, 80], measuredAt });

		expect((await runImport()).readings).toMatchObject([
			{ type: 'bpSys', value: 120, measuredAt },
			{ type: 'bpDia', value: 80, measuredAt },
		]);
	});

	test('catches up on what a locked store withheld', async () => {
		const { health, runImport } = await setUpAfterFirstImport();
		await health.addSample({ metric: 'hr', value: 72 });
		await health.setAvailability('locked');
		expect((await runImport()).readings).toEqual([]);

		await health.setAvailability('available');

		expect((await runImport()).readings).toMatchObject([{ value: 72 }]);
	});

	test('repeats a page that the outbox could not store', async () => {
		const { health, outbox, runImport } = await setUpAfterFirstImport();
		await health.addSample({ metric: 'hr', value: 72 });
		jest.spyOn(outbox, 'enqueue').mockRejectedValueOnce(new Error('The disk is full.'));
		expect((await runImport()).readings).toEqual([]);

		expect((await runImport()).readings).toMatchObject([{ value: 72 }]);
	});

	test('drops a page that was being read when its metric was turned off', async () => {
		const { health, runImport, store } = await setUpAfterFirstImport();
		await health.addSample({ metric: 'hr', value: 80 });
		const { readChanges } = health;
		health.readChanges = (...parameters) => {
			store.setState({ enabledMetrics: [] });
			return readChanges(...parameters);
		};

		expect((await runImport()).readings).toEqual([]);
	});
});

describe('with a full outbox', () => {
	const sampleCount = (MAX_QUEUED_BATCH_COUNT + 2) * 1000;

	async function setUpPausedImport() {
		const context = await setUpHealthImport({ enabledMetrics: ['hr'] });
		await context.health.generateHistory(sampleCount);
		context.network.isOnline = false;
		await context.runImport();
		return context;
	}

	test('the import pauses', async () => {
		const { outbox, store } = await setUpPausedImport();

		expect(store.getState().isPaused).toBe(true);
		expect(outbox.store.getState().items).toHaveLength(MAX_QUEUED_BATCH_COUNT);
	});

	test('the import resumes by itself once the outbox is sent', async () => {
		const { network, outbox, store } = await setUpPausedImport();

		network.isOnline = true;
		await outbox.flush();

		await waitFor(() => expect(store.getState().progress).toBeNull());
	});

	test('no sample is lost', async () => {
		const { network, runImport } = await setUpPausedImport();

		network.isOnline = true;

		expect(countDistinctInstants((await runImport()).readings)).toBe(sampleCount);
	});
});

test('a metric that is off is not imported', async () => {
	const { health, runImport } = await setUpHealthImport({ enabledMetrics: ['hr'] });
	await health.addSample({ metric: 'spo2', value: 97 });

	expect((await runImport()).readings).toEqual([]);
});

test('a denied metric is not a failure', async () => {
	const { health, runImport, store } = await setUpHealthImport();
	await health.setPermission('hr', 'denied');

	await runImport();

	expect(store.getState()).toMatchObject({ hasFailed: false, latestSampleTimes: { hr: null } });
});

test('a metric that fails does not stop the others', async () => {
	const { health, runImport } = await setUpHealthImport({ enabledMetrics: ['hr', 'spo2'] });
	await health.addSample({ metric: 'spo2', value: 97 });
	jest.spyOn(health, 'readSamples').mockRejectedValueOnce(new Error('The query failed.'));

	expect((await runImport()).readings).toContainEqual(expect.objectContaining({ type: 'spo2' }));
});
