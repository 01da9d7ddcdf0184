import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
	const subscription = AppState.addEventListener('change', listener);
	return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** Tells whether the screen is the top one of an app that is in the foreground. */
export function useIsScreenVisible() {
	const isFocused = useIsFocused();
	return useSyncExternalStore(subscribeToAppState, isInForeground) && isFocused;
}
