import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenDialogCount = create(() => 0);

/** Hides the content of `DialogBackground` from TalkBack while `isOpen`. */
export function useHideBackground(isOpen) {
	useEffect(() => {
		if (!isOpen) return undefined;
		useOpenDialogCount.setState((count) => count + 1);
		return () => useOpenDialogCount.setState((count) => count - 1);
	}, [isOpen]);
}

/** Wraps the screens behind dialogs. Android ignores `aria-modal`, so they are hidden explicitly. */
export function DialogBackground({ children }) {
	const hasOpenDialog = useOpenDialogCount((count) => count > 0);
	return (
		<View
			// A change of `importantForAccessibility` would otherwise reparent the native screens.
			collapsable={false}
			importantForAccessibility={hasOpenDialog ? 'no-hide-descendants' : 'auto'}
			className="flex-1"
		>
			{children}
		</View>
	);
}
