/** The muted base map of each colour scheme. */
export const MAP_COLORS = {
	dark: {
		land: '#232325',
		street: '#343437',
		park: '#1F3126',
		water: '#16293D',
		label: '#8E8E93',
	},
	light: {
		land: '#EEEDE9',
		street: '#FFFFFF',
		park: '#D3E8CD',
		water: '#BBDCF4',
		label: '#6E6E73',
	},
};
