import { createStore } from 'zustand';

export function createConnectionStore() {
	return createStore(() => ({ hasNetwork: true, isServerReachable: true }));
}

export function selectIsOffline({ hasNetwork, isServerReachable }) {
	return !hasNetwork || !isServerReachable;
}
