import { createPersistedStore } from './persistedStore';

/**
 * Settings of the phone, which outlast a sign-out. `theme` is "system", "light" or "dark".
 * `pendingSetupUserId` is the user who has signed in but not yet seen the permission steps.
 */
export function createPreferencesStore(storage) {
	return createPersistedStore(storage, 'preferences', {
		theme: 'system',
		pendingSetupUserId: null,
	});
}
