import { convertToReading } from '@/lib/healthSamples';
import { createPersistedStore } from '@/stores/persistedStore';
import { enqueueReadings } from '@/sync/readingQueue';
import { createSerialTask } from '@/sync/serialTask';

/** Uploads the watch's heart-rate samples while heart rate is on. `store` holds `lastSyncedAt`. */
export async function connectWatch(account) {
	const { adapters, events, health, outbox, storage, userId } = account;
	const { watch } = adapters;
	const store = createPersistedStore(storage, 'watch', { lastSyncedAt: null });
	await store.ready;

	const isSyncEnabled = () => health.store.getState().enabledMetrics.includes('hr');
	const sendContext = () =>
		watch.updateContext({ userId, isSyncEnabled: isSyncEnabled() }).catch(console.warn);

	const importBatches = createSerialTask(async () => {
		for (const batch of await watch.listPendingBatches()) {
			// A transfer can have been queued for whoever was signed in before.
			if (batch.userId === userId && isSyncEnabled()) {
				const readings = batch.samples.map((sample) =>
					convertToReading({ ...sample, type: 'hr' }, 'watch'),
				);
				if (!(await enqueueReadings(outbox, { readings }))) return;
				await store.setState({ lastSyncedAt: batch.receivedAt });
			}
			await watch.removeBatch(batch.id);
		}
	});

	const unsubscribeFromHealth = health.store.subscribe((state, previous) => {
		if (state.enabledMetrics !== previous.enabledMetrics) sendContext();
	});
	events.on('open', () => {
		sendContext();
		account.onClose(watch.subscribe(() => importBatches().catch(console.warn)));
	});
	account.onWake(importBatches);
	account.onClose(async () => {
		unsubscribeFromHealth();
		await watch.updateContext({ isSyncEnabled: false });
		for (const batch of await watch.listPendingBatches()) await watch.removeBatch(batch.id);
	});

	return { store };
}
