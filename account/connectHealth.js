import { createPersistedStore } from '@/stores/persistedStore';

export async function connectHealth({ adapters, storage }) {
	const store = createPersistedStore(storage, 'health', { enabledMetrics: [] });
	await store.ready;
	return { store, openSettings: () => adapters.health.openSettings() };
}
