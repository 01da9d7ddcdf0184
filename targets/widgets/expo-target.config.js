const palette = require('../../constants/palette.json');
const { appGroup } = require('../../constants/widgets.json');

const getColor = (name) => ({ light: palette.light[name], dark: palette.dark[name] });

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
	type: 'widget',
	name: 'NearbeatWidgets',
	displayName: 'Nearbeat',
	bundleIdentifier: '.widgets',
	// Text that counts whole minutes without a reload needs iOS 18.
	deploymentTarget: '18.0',
	frameworks: ['MapKit'],
	entitlements: { 'com.apple.security.application-groups': [appGroup] },
	colors: {
		$accent: getColor('tint'),
		$widgetBackground: getColor('background'),
		heart: getColor('heart'),
		muted: getColor('muted'),
		warning: getColor('warning'),
	},
};
