import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { THEMES } from '@/hooks/useTheme';

import { ThemeScope } from './ThemeScope';

function buildNavigationTheme(base, { colors }) {
	const { background, border, foreground, tint } = colors;
	return {
		...base,
		colors: {
			...base.colors,
			background,
			border,
			card: background,
			text: foreground,
			primary: tint,
		},
	};
}

const NAVIGATION_THEMES = {
	dark: buildNavigationTheme(DarkTheme, THEMES.dark),
	light: buildNavigationTheme(DefaultTheme, THEMES.light),
};

/** Applies the theme that the user chose, or else the system's. */
export function AppTheme({ children }) {
	const preference = useStore(useApp().preferences, (state) => state.theme);
	const systemScheme = useColorScheme();
	const theme = THEMES[preference] ?? THEMES[systemScheme] ?? THEMES.light;

	// System views, such as the share sheet and the photo picker, follow the preference too.
	useEffect(() => colorScheme.set(preference), [preference]);

	return (
		<ThemeProvider value={NAVIGATION_THEMES[theme.scheme]}>
			<StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
			<ThemeScope theme={theme} style={{ flex: 1 }}>
				{children}
			</ThemeScope>
		</ThemeProvider>
	);
}
