import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onBack` is set, Android's Back calls it instead of leaving. */
export function useAndroidBack(onBack) {
	const isFocused = useIsFocused();
	useEffect(() => {
		if (Platform.OS !== 'android' || !isFocused || !onBack) return;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			onBack();
			return true;
		});
		return () => subscription.remove();
	}, [isFocused, onBack]);
}
