import { View } from 'react-native';

import { ThemeContext } from '@/hooks/useTheme';

/** Gives `children` the colours of `theme`, both as class names and through `useTheme`. */
export function ThemeScope({ theme, style, children }) {
	return (
		<ThemeContext value={theme}>
			<View style={[theme.variables, style]}>{children}</View>
		</ThemeContext>
	);
}
