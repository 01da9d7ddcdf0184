import { vars } from 'nativewind';
import { createContext, use } from 'react';

import palette from '@/constants/palette.json';

function convertToChannels(hexColor) {
	return hexColor
		.match(/\w\w/g)
		.map((channel) => parseInt(channel, 16))
		.join(' ');
}

function buildTheme(scheme) {
	const colors = palette[scheme];
	const variables = Object.entries(colors).map(([name, color]) => [
		`--${name}`,
		convertToChannels(color),
	]);
	return { scheme, colors, variables: vars(Object.fromEntries(variables)) };
}

export const THEMES = { dark: buildTheme('dark'), light: buildTheme('light') };

export const ThemeContext = createContext(THEMES.dark);

/** Returns `{ scheme, colors, variables }`, for the props that class names cannot style. */
export function useTheme() {
	return use(ThemeContext);
}
