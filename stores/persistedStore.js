import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * Creates a zustand store that is saved as JSON under `key`. Await `store.ready` before the first
 * read or write; `setState` returns a promise that resolves once the state is stored.
 */
export function createPersistedStore(storage, key, initialState) {
	const store = createStore(
		persist(() => initialState, {
			name: key,
			version: 1,
			storage: createJSONStorage(() => storage),
			skipHydration: true,
		}),
	);
	return Object.assign(store, { ready: store.persist.rehydrate() });
}
