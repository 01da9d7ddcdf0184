const palette = require('./constants/palette.json');
const { fontFamily, fontSize } = require('./constants/typography.json');

const colors = Object.fromEntries(
	Object.keys(palette.dark).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

module.exports = {
	content: {
		relative: true,
		files: ['./{app,components,widgets}/**/*.{js,jsx}', './dev/{fakes,panel}/**/*.jsx'],
	},
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	// Each weight of Inter is a font family of its own, so `font-bold` selects a family.
	corePlugins: { fontWeight: false },
	theme: {
		// Tailwind's base styles colour placeholders gray-400.
		colors: {
			...colors,
			gray: { 400: colors.muted },
			black: '#000000',
			transparent: 'transparent',
		},
		fontSize,
		extend: { fontFamily, borderRadius: { card: '14px' } },
	},
};
