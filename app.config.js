const palette = require('./constants/palette.json');
const { fontFamily } = require('./constants/typography.json');
const { androidWidgets, appGroup } = require('./constants/widgets.json');

// Android's shortest period. It backs up the alarm that redraws the widgets when an item expires.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const HEALTH_CONNECT_PERMISSIONS = [
	'READ_HEART_RATE',
	'READ_RESTING_HEART_RATE',
	'READ_STEPS',
	'READ_SLEEP',
	'READ_OXYGEN_SATURATION',
	'READ_BLOOD_PRESSURE',
	'READ_HEALTH_DATA_HISTORY',
	'READ_HEALTH_DATA_IN_BACKGROUND',
];

module.exports = {
	name: 'Nearbeat',
	slug: 'nearbeat',
	scheme: 'nearbeat',
	version: '1.0.0',
	platforms: ['ios', 'android'],
	icon: './assets/icon.png',
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	ios: {
		bundleIdentifier: 'app.nearbeat',
		appleTeamId: process.env.APPLE_TEAM_ID,
		entitlements: { 'com.apple.security.application-groups': [appGroup] },
		infoPlist: { NSSupportsLiveActivities: true },
	},
	android: {
		package: 'app.nearbeat',
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon-foreground.png',
			backgroundImage: './assets/adaptive-icon-background.png',
			monochromeImage: './assets/adaptive-icon-monochrome.png',
		},
		// The cache holds health and location data.
		allowBackup: false,
		permissions: HEALTH_CONNECT_PERMISSIONS.map((name) => `android.permission.health.${name}`),
		// Expo's template and libraries declare these. The system's photo picker needs none of them.
		blockedPermissions: [
			'android.permission.READ_EXTERNAL_STORAGE',
			'android.permission.SYSTEM_ALERT_WINDOW',
			'android.permission.WRITE_EXTERNAL_STORAGE',
		],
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
				image: './assets/splash-icon.png',
				imageWidth: 120,
				backgroundColor: palette.light.background,
				dark: { image: './assets/splash-icon.png', backgroundColor: palette.dark.background },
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
				// App Store validation requires this text, since the library links Core Motion.
				motionUsagePermission: 'Nearbeat never reads your motion activity.',
				isIosBackgroundLocationEnabled: true,
				isAndroidBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: true,
				androidForegroundServiceIcon: './assets/notification-icon.png',
			},
		],
		[
			'@kingstinct/react-native-healthkit',
			{
				NSHealthShareUsageDescription:
					'Nearbeat reads the health data you choose, to show it to you and to the friends you pick.',
				// App Store validation requires this text, since the library links the write APIs.
				NSHealthUpdateUsageDescription: 'Nearbeat never changes your health data.',
			},
		],
		'react-native-health-connect',
		'./plugins/withHealthConnectRationale',
		'@bacons/apple-targets',
		['expo-notifications', { icon: './assets/notification-icon.png', color: palette.light.heart }],
		[
			'react-native-android-widget',
			{
				fonts: Object.values(fontFamily).map(
					(family) =>
						`./node_modules/@expo-google-fonts/inter/${family.replace('Inter_', '')}/${family}.ttf`,
				),
				widgets: androidWidgets.map((widget) => ({
					...widget,
					updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
				})),
			},
		],
		'./plugins/withPrivateWidgetImages',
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
