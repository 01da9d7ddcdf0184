import { MAX_BATCH_SIZE } from '@/constants/uploads';

/** Full batches total about 1.5 MB. Android limits all of AsyncStorage to 6 MB. */
export const MAX_QUEUED_BATCH_COUNT = 10;

export function isReadingQueueFull(outbox) {
	const batches = outbox.store.getState().items.filter(({ kind }) => kind === 'readings');
	return batches.length >= MAX_QUEUED_BATCH_COUNT;
}

/** Splits the changes so that no deletion follows a reading, which may be its replacement. */
function splitIntoBatches(readings, deletedRecordIds) {
	const batches = [];
	let readingIndex = 0;
	let idIndex = 0;
	while (readingIndex < readings.length || idIndex < deletedRecordIds.length) {
		const batchIds = deletedRecordIds.slice(idIndex, idIndex + MAX_BATCH_SIZE);
		idIndex += batchIds.length;
		const readingCount = idIndex < deletedRecordIds.length ? 0 : MAX_BATCH_SIZE;
		const batchReadings = readings.slice(readingIndex, readingIndex + readingCount);
		readingIndex += batchReadings.length;
		batches.push({ readings: batchReadings, deletedRecordIds: batchIds });
	}
	return batches;
}

/**
 * Stores the changes in `outbox`. Resolves to false if the outbox is full and cannot be sent now;
 * the caller then repeats the call later, and the server ignores what it already has.
 */
export async function enqueueReadings(outbox, { readings, deletedRecordIds = [] }) {
	for (const batch of splitIntoBatches(readings, deletedRecordIds)) {
		if (isReadingQueueFull(outbox)) await outbox.flush();
		if (isReadingQueueFull(outbox)) return false;
		await outbox.enqueue('readings', batch);
	}
	return true;
}

/** Uploads a batch from the outbox. The items that the server rejects can never be stored. */
export function sendReadingBatch(api, batch) {
	return api.uploadReadings({ ...batch, utcOffsetMinutes: -new Date().getTimezoneOffset() });
}
