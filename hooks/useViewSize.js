import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Returns `[size, onLayout]` for a view. Until its first layout, `size` is that of the window. */
export function useViewSize() {
	const [size, setSize] = useState(useWindowDimensions());

	function handleLayout({ nativeEvent: { layout } }) {
		// A screen beneath another one can be laid out with no size.
		const isChanged = layout.width !== size.width || layout.height !== size.height;
		if (isChanged && layout.height > 0) setSize({ width: layout.width, height: layout.height });
	}

	return [size, handleLayout];
}
