import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from './useAccount';

/** Returns the unsent outbox items that match `predicate`, in sending order. */
export function useOutboxItems(predicate) {
	return useStore(
		useAccount().outbox.store,
		useShallow((state) => state.items.filter(predicate)),
	);
}
