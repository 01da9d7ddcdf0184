import { useStore } from 'zustand';

import { useAccount } from './useAccount';

/** Returns "undetermined", "denied", "whileUsing" or "always". */
export function useLocationPermission() {
	return useStore(useAccount().location.store, (state) => state.permission);
}
