import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/constants/time';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

const listeners = new Set();
let stopTicking;

function startTicking() {
	const notifyListeners = () => listeners.forEach((listener) => listener());
	const timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
	const subscription = AppState.addEventListener('change', notifyListeners);
	return () => {
		clearInterval(timer);
		subscription.remove();
	};
}

function subscribeToTicks(listener) {
	if (listeners.size === 0) stopTicking = startTicking();
	listeners.add(listener);
	return () => {
		listeners.delete(listener);
		if (listeners.size === 0) stopTicking();
	};
}

// Whole seconds keep the value stable within a render.
function getCurrentSecond() {
	return Math.ceil(Date.now() / SECOND_MS) * SECOND_MS;
}

/** Returns the current time in UTC milliseconds, and re-renders as it advances. */
export function useNow() {
	return useSyncExternalStore(subscribeToTicks, getCurrentSecond);
}
