import { useStore } from 'zustand';

import { useAccount } from './useAccount';

/** Returns the state of the health import (see `INITIAL_HEALTH_STATE`). */
export function useHealthState() {
	return useStore(useAccount().health.store);
}
