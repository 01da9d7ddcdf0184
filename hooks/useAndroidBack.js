import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onBack` is set, Android's Back calls it instead of leaving. */
export function useAndroidBack(onBack) {
	const isEnabled = useIsFocused() && Boolean(onBack) && Platform.OS === 'android';
	// The newest listener runs first: subscribing on each render would preempt an open dialog's.
	const handleBack = useEffectEvent(() => {
		onBack();
		return true;
	});

	useEffect(() => {
		if (!isEnabled) return;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
		return () => subscription.remove();
	}, [isEnabled]);
}
