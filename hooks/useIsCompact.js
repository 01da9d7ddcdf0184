import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Tells whether the window is narrow for the user's text size, so that labels must be shorter. */
export function useIsCompact() {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < MIN_REGULAR_WIDTH;
}
