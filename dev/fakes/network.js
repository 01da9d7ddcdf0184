import { createPersistedStore } from '@/stores/persistedStore';

export function createFakeNetwork({ storage }) {
	const store = createPersistedStore(storage, 'dev:network', { hasNetwork: true });
	return {
		subscribe: (listener) => store.subscribe(({ hasNetwork }) => listener(hasNetwork)),

		store,
		setHasNetwork: (hasNetwork) => store.setState({ hasNetwork }),
	};
}
