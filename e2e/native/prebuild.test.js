const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const { listLinkedClasses, prebuildProject, PROJECT_ROOT } = require('./support');
const { fontFamily } = require('../../constants/typography.json');
const { androidWidgets, appGroup } = require('../../constants/widgets.json');

const outputDirectory = prebuildProject();
const readOutput = (file) => fs.readFileSync(path.join(outputDirectory, file), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** Returns the boolean, string or array of strings under `key` in the XML property list `file`. */
function readPlistValue(file, key) {
	const [, xml] = readOutput(file).split(`<key>${key}</key>`);
	if (xml === undefined) return undefined;
	const [, type] = xml.match(/<(\w+)/);
	if (type === 'true' || type === 'false') return type === 'true';
	const strings = listMatches(xml.split('</array>')[0], /<string>(.*?)<\/string>/g);
	return type === 'array' ? strings : strings[0];
}

function assertIncludesAll(actual, expected) {
	assert.deepEqual(
		expected.filter((item) => !actual.includes(item)),
		[],
	);
}

describe('iOS', () => {
	const INFO_PLIST = 'ios/Nearbeat/Info.plist';
	const ENTITLEMENTS = 'ios/Nearbeat/Nearbeat.entitlements';
	const APP_GROUPS_KEY = 'com.apple.security.application-groups';
	const getTargetEntitlements = (name) => `ios/.targets/${name}/generated.entitlements`;
	const project = readOutput('ios/Nearbeat.xcodeproj/project.pbxproj');

	test('the app may read HealthKit, also in the background', () => {
		assert.equal(readPlistValue(ENTITLEMENTS, 'com.apple.developer.healthkit'), true);
		assert.equal(
			readPlistValue(ENTITLEMENTS, 'com.apple.developer.healthkit.background-delivery'),
			true,
		);
	});

	for (const key of [
		'NSHealthShareUsageDescription',
		'NSHealthUpdateUsageDescription',
		'NSMotionUsageDescription',
		'NSLocationWhenInUseUsageDescription',
		'NSLocationAlwaysAndWhenInUseUsageDescription',
	]) {
		test(`${key} is the app's own text`, () => {
			assert.match(readPlistValue(INFO_PLIST, key), /^Nearbeat /);
		});
	}

	test('the app has the background modes for location and periodic wake-ups', () => {
		assertIncludesAll(readPlistValue(INFO_PLIST, 'UIBackgroundModes'), ['location', 'processing']);
	});

	test('the app asks for neither the camera nor the microphone', () => {
		assert.doesNotMatch(readOutput(INFO_PLIST), /NS(Camera|Microphone)UsageDescription/);
	});

	test('AsyncStorage keeps its default exclusion from backups', () => {
		assert.notEqual(readPlistValue(INFO_PLIST, 'RCTAsyncStorageExcludeFromBackup'), false);
	});

	test('the app supports Live Activities', () => {
		assert.equal(readPlistValue(INFO_PLIST, 'NSSupportsLiveActivities'), true);
	});

	test('the app and the widget extension share the app group', () => {
		for (const file of [ENTITLEMENTS, getTargetEntitlements('NearbeatWidgets')]) {
			assert.deepEqual(readPlistValue(file, APP_GROUPS_KEY), [appGroup]);
		}
	});

	test('the project has the app, widget and watch targets', () => {
		const bundleIds = new Set(listMatches(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g));

		assert.deepEqual([...bundleIds].sort(), [
			'app.nearbeat',
			'app.nearbeat.watchkitapp',
			'app.nearbeat.widgets',
		]);
	});

	test('the app embeds the widget extension and the watch app', () => {
		assert.match(project, /NearbeatWidgets\.appex in Embed Foundation Extensions/);
		assert.match(project, /NearbeatWatch\.app in Embed Watch Content/);
	});

	test('the watch app may read HealthKit, and says why', () => {
		const entitlements = getTargetEntitlements('NearbeatWatch');

		assert.equal(readPlistValue(entitlements, 'com.apple.developer.healthkit'), true);
		assert.match(
			readPlistValue('targets/watch/Info.plist', 'NSHealthShareUsageDescription'),
			/^Nearbeat /,
		);
	});

	test('the widget extension has each colour that its views name', () => {
		const names = listMatches(readOutput('targets/widgets/Theme.swift'), /Color\("(.+?)"\)/g);

		assertIncludesAll(
			fs.readdirSync(path.join(outputDirectory, 'targets/widgets/Assets.xcassets')),
			names.map((name) => `${name}.colorset`),
		);
	});
});

describe('Android', () => {
	const SOURCE_DIRECTORY = 'android/app/src/main';
	const manifest = readOutput(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
	const permissionTags = listMatches(manifest, /(<uses-permission [^>]+>)/g);
	const getPermissionName = (tag) => tag.match(/android:name="(?:android\.permission\.)?(.+?)"/)[1];
	const isRemoval = (tag) => tag.includes('tools:node="remove"');
	const permissions = permissionTags.filter((tag) => !isRemoval(tag)).map(getPermissionName);

	test('the app may read six health types, with history and in the background, and write none', () => {
		assert.deepEqual(permissions.filter((name) => name.startsWith('health.')).sort(), [
			'health.READ_BLOOD_PRESSURE',
			'health.READ_HEALTH_DATA_HISTORY',
			'health.READ_HEALTH_DATA_IN_BACKGROUND',
			'health.READ_HEART_RATE',
			'health.READ_OXYGEN_SATURATION',
			'health.READ_RESTING_HEART_RATE',
			'health.READ_SLEEP',
			'health.READ_STEPS',
		]);
	});

	test("Health Connect's rationale intent reaches the privacy statement", () => {
		assert.match(manifest, /androidx\.health\.ACTION_SHOW_PERMISSIONS_RATIONALE/);
		assert.match(
			readOutput(`${SOURCE_DIRECTORY}/java/app/nearbeat/MainActivity.kt`),
			/nearbeat:\/\/legal\/privacy/,
		);
	});

	test('the app may use the precise location, also in the background', () => {
		assertIncludesAll(permissions, [
			'ACCESS_FINE_LOCATION',
			'ACCESS_BACKGROUND_LOCATION',
			'FOREGROUND_SERVICE_LOCATION',
		]);
	});

	test('the unused permissions of libraries are removed', () => {
		const removedPermissions = permissionTags.filter(isRemoval).map(getPermissionName);

		assertIncludesAll(removedPermissions, [
			'CAMERA',
			'READ_EXTERNAL_STORAGE',
			'RECORD_AUDIO',
			'SYSTEM_ALERT_WINDOW',
			'WRITE_EXTERNAL_STORAGE',
		]);
	});

	test('backups are off', () => {
		assert.match(manifest, /android:allowBackup="false"/);
	});

	for (const { name } of androidWidgets) {
		test(`the ${name} widget has a receiver and its class`, () => {
			assert.match(manifest, new RegExp(`<receiver android:name="\\.widget\\.${name}"`));
			assert.match(
				readOutput(`${SOURCE_DIRECTORY}/java/app/nearbeat/widget/${name}.java`),
				/extends RNWidgetProvider/,
			);
		});
	}

	test('the Friend distance widget opens the configuration screen', () => {
		assert.match(manifest, /<activity android:name="\.WidgetConfigurationActivity"/);
		assert.match(
			readOutput(`${SOURCE_DIRECTORY}/res/xml/widgetprovider_frienddistance.xml`),
			/android:configure="app\.nearbeat\.WidgetConfigurationActivity"/,
		);
	});

	describe('the provider of the widget images', () => {
		const [provider] = listMatches(manifest, /(<provider [^>]+RNWidgetImageProvider[^>]+>)/g);
		const getAttribute = (xml, name) => listMatches(xml, new RegExp(`${name}="(.+?)"`, 'g'))[0];

		test('is readable only with a URI grant', () => {
			assert.equal(getAttribute(provider, 'android:exported'), 'false');
			assert.equal(getAttribute(provider, 'android:grantUriPermissions'), 'true');
			assert.equal(getAttribute(provider, 'tools:replace'), 'android:exported');
		});

		test('has the class and authority that the library declares', () => {
			const libraryManifest = readOutput(
				'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml',
			);
			const packageName = getAttribute(libraryManifest, 'package');

			assert.equal(
				getAttribute(provider, 'android:name'),
				packageName + getAttribute(libraryManifest, 'android:name'),
			);
			assert.equal(
				getAttribute(provider, 'android:authorities'),
				getAttribute(libraryManifest, 'android:authorities'),
			);
		});

		test('has the authority that the launcher is granted', () => {
			const source = readOutput(
				'modules/widget-host/android/src/main/java/app/nearbeat/widgethost/WidgetHostModule.kt',
			);
			const [suffix] = listMatches(source, /IMAGE_AUTHORITY_SUFFIX = "(.+?)"/g);

			assert.equal(getAttribute(provider, 'android:authorities'), '${applicationId}' + suffix);
		});
	});

	test("the widgets have the app's fonts", () => {
		assertIncludesAll(
			fs.readdirSync(path.join(outputDirectory, SOURCE_DIRECTORY, 'assets/fonts')),
			Object.values(fontFamily).map((family) => `${family}.ttf`),
		);
	});
});

// Autolinking accepts a class name that no source declares, and fails only at compile time.
describe('local modules', () => {
	const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');

	function listSwiftClasses(source) {
		return listMatches(source, /public (?:final )?class (\w+): (?:Module|ExpoAppDelegateSub)/g);
	}

	function listKotlinClasses(source) {
		const [packageName] = listMatches(source, /^package (\S+)/gm);
		return listMatches(source, /class (\w+) : Module\(\)/g).map((name) => `${packageName}.${name}`);
	}

	for (const [platform, extension, listClasses] of [
		['apple', '.swift', listSwiftClasses],
		['android', '.kt', listKotlinClasses],
	]) {
		test(`autolinking for ${platform} finds exactly the classes in the sources`, () => {
			const declaredClasses = fs
				.readdirSync(MODULES_DIRECTORY, { recursive: true })
				.filter((file) => file.endsWith(extension))
				.flatMap((file) =>
					listClasses(fs.readFileSync(path.join(MODULES_DIRECTORY, file), 'utf8')),
				);

			assert.notDeepEqual(declaredClasses, []);
			assert.deepEqual(listLinkedClasses(platform).sort(), declaredClasses.sort());
		});
	}
});
