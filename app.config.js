const palette = require('./constants/palette.json');

module.exports = {
	name: 'Nearbeat',
	slug: 'nearbeat',
	scheme: 'nearbeat',
	version: '1.0.0',
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	ios: { bundleIdentifier: 'app.nearbeat' },
	android: {
		package: 'app.nearbeat',
		// The cache holds health and location data.
		allowBackup: false,
	},
	plugins: [
		['expo-router', { sitemap: false }],
		'expo-font',
		'expo-localization',
		'expo-background-task',
		['expo-secure-store', { faceIDPermission: false }],
		[
			'expo-splash-screen',
			{
				backgroundColor: palette.light.background,
				dark: { backgroundColor: palette.dark.background },
			},
		],
		[
			'react-native-maps',
			{
				iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
				androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
			},
		],
		[
			'expo-location',
			{
				locationWhenInUsePermission:
					'Nearbeat uses your location to show how far away your friends are, and shares it only with the friends you choose.',
				locationAlwaysAndWhenInUsePermission:
					'Nearbeat keeps your location and trips up to date for the friends you choose, also while the app is closed.',
				locationAlwaysPermission: false,
				motionUsagePermission: false,
				isIosBackgroundLocationEnabled: true,
				isAndroidBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: true,
			},
		],
		// Health Connect needs API level 26.
		['expo-build-properties', { android: { minSdkVersion: 26 } }],
		[
			'expo-image-picker',
			{
				photosPermission: 'Nearbeat uses the photo you choose as your profile picture.',
				cameraPermission: false,
				microphonePermission: false,
			},
		],
	],
};
