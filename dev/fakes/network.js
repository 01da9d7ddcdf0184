import { createPersistedStore } from '@/stores/persistedStore';

export function createFakeNetwork({ storage }) {
	const store = createPersistedStore(storage, 'dev:network', { hasNetwork: true });
	return {
		subscribe(listener) {
			listener(store.getState().hasNetwork);
			return store.subscribe(({ hasNetwork }) => listener(hasNetwork));
		},

		store,
		async setHasNetwork(hasNetwork) {
			await store.ready;
			await store.setState({ hasNetwork });
		},
	};
}
