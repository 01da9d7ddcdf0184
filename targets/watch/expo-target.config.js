const palette = require('../../constants/palette.json');

module.exports = {
	type: 'watch',
	name: 'NearbeatWatch',
	displayName: 'Nearbeat',
	bundleIdentifier: '.watchkitapp',
	deploymentTarget: '10.0',
	icon: '../../assets/icon.png',
	colors: { $accent: palette.dark.heart },
	frameworks: ['HealthKit', 'SwiftUI', 'WatchConnectivity'],
	entitlements: { 'com.apple.developer.healthkit': true },
};
