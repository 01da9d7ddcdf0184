import { useStore } from 'zustand';

import { formatFriendDistance } from '@/lib/distance';

import { useAccount } from './useAccount';
import { useNow } from './useNow';

/**
 * Returns how far away a friend's `location` is, or undefined without one. A move of the phone
 * re-renders the caller only if the text changes.
 */
export function useDistanceText(location, { isCompact } = {}) {
	const now = useNow();
	return useStore(useAccount().location.store, ({ position }) =>
		location ? formatFriendDistance(location, position, { now, isCompact }) : undefined,
	);
}
