const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

/**
 * react-native-android-widget exports the provider of the rendered widgets, so any app could read
 * them. This overrides it in the manifest merger. modules/widget-host grants the launcher access.
 */
module.exports = function withPrivateWidgetImages(config) {
	return withAndroidManifest(config, (modConfig) => {
		const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
		const otherProviders = (application.provider ?? []).filter(
			(provider) => provider.$['android:name'] !== PROVIDER_NAME,
		);
		const attributes = {
			'android:name': PROVIDER_NAME,
			'android:authorities': '${applicationId}.rnwidget.imageprovider',
			'android:exported': 'false',
			'android:grantUriPermissions': 'true',
			'tools:replace': 'android:exported',
		};
		application.provider = [...otherProviders, { $: attributes }];
		return modConfig;
	});
};
