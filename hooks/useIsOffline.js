import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { selectIsOffline } from '@/stores/connection';

export function useIsOffline() {
	return useStore(useAccount().connection, selectIsOffline);
}
