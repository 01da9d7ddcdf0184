import { useStore } from 'zustand';

import { selectIsOffline } from '@/stores/connection';

import { useAccount } from './useAccount';

export function useIsOffline() {
	return useStore(useAccount().connection, selectIsOffline);
}
