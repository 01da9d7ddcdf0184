import { enqueueReadings } from '../readingQueue';

test('no deletion is queued after a reading that may replace its record', async () => {
	const outbox = { store: { getState: () => ({ items: [] }) }, enqueue: jest.fn() };

	await enqueueReadings(outbox, {
		readings: Array(1200).fill({}),
		deletedRecordIds: Array(1500).fill('id'),
	});

	const sizes = outbox.enqueue.mock.calls.map(([, batch]) => ({
		deletionCount: batch.deletedRecordIds.length,
		readingCount: batch.readings.length,
	}));
	expect(sizes).toEqual([
		{ deletionCount: 1000, readingCount: 0 },
		{ deletionCount: 500, readingCount: 1000 },
		{ deletionCount: 0, readingCount: 200 },
	]);
});
