import { useStore } from 'zustand';

import { useApp } from './useApp';

/** Returns the path of the first screen: Circle, or Welcome when no account is open. */
export function useHomePath() {
	return useStore(useApp().accounts.store, ({ account }) => (account ? '/' : '/welcome'));
}
