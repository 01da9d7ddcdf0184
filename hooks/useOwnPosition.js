import { useStore } from 'zustand';

import { useAccount } from './useAccount';

/** Returns the phone's last position, or null without a fix or without permission. */
export function useOwnPosition() {
	return useStore(useAccount().location.store, (state) => state.position);
}
