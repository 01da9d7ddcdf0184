import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Draws `children` above iOS page sheets, which cover the root view. With `isModal`, VoiceOver
 * ignores the rest of the window for as long as the overlay is mounted.
 */
export function WindowOverlay({ isModal = false, children }) {
	if (Platform.OS !== 'ios') return children;
	return (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
			{children}
		</FullWindowOverlay>
	);
}
