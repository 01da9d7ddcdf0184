import { createPersistedStore } from './persistedStore';

/** Settings of the phone, which outlast a sign-out. `theme` is "system", "light" or "dark". */
export function createPreferencesStore(storage) {
	return createPersistedStore(storage, 'preferences', { theme: 'system' });
}
