import { AppState } from 'react-native';

import { createPersistedStore } from '@/stores/persistedStore';
import { createHealthImport, INITIAL_HEALTH_STATE } from '@/sync/healthImport';
import { sendReadingBatch } from '@/sync/readingQueue';
import { createSerialTask } from '@/sync/serialTask';

/**
 * Imports the metrics that this user has turned on. The system's permission alone is not enough:
 * it belongs to the phone, on which someone else can sign in.
 */
export async function connectHealth(account) {
	const { adapters, api, events, outbox, storage } = account;
	const { health } = adapters;
	const store = createPersistedStore(storage, 'health', INITIAL_HEALTH_STATE);
	await store.ready;
	const { importChanges, close } = await createHealthImport({ health, outbox, storage, store });

	// A delivery in the background is also the chance to refresh notifications and widgets.
	const handleChange = () =>
		AppState.currentState === 'background' ? account.wake() : importChanges();
	const observeEnabledMetrics = createSerialTask(() =>
		health.observeChanges(store.getState().enabledMetrics, handleChange).catch(console.warn),
	);

	async function setEnabledMetrics(enabledMetrics) {
		await store.setState({ enabledMetrics });
		await observeEnabledMetrics();
		importChanges();
	}

	outbox.register('readings', { send: (batch) => sendReadingBatch(api, batch) });
	events.on('open', observeEnabledMetrics);
	account.onWake(importChanges);
	account.onClose(() => {
		close();
		return health.observeChanges([], handleChange);
	});

	return {
		store,
		storeName: health.storeName,
		importChanges,
		openSettings: () => health.openSettings(),
		/** The only place that can show the system's permission sheet. */
		async enableMetrics(metrics) {
			await health.requestAccess(metrics);
			await setEnabledMetrics([...new Set([...store.getState().enabledMetrics, ...metrics])]);
		},
		disableMetric: (metric) =>
			setEnabledMetrics(store.getState().enabledMetrics.filter((other) => other !== metric)),
	};
}
