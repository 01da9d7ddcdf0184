const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '../..');

const BUILD_ENVIRONMENT = {
	...process.env,
	CI: '1',
	EXPO_NO_DOTENV: '1',
	EXPO_PUBLIC_SERVER_URL: 'https://nearbeat.example',
	GOOGLE_MAPS_ANDROID_API_KEY: 'android-test-key',
	GOOGLE_MAPS_IOS_API_KEY: 'ios-test-key',
	APPLE_TEAM_ID: 'TESTTEAMID',
};

/** Runs a command of the project's packages and returns its output. */
function runTool(args, cwd = PROJECT_ROOT) {
	return execFileSync('npx', args, {
		cwd,
		env: BUILD_ENVIRONMENT,
		encoding: 'utf8',
		stdio: 'pipe',
	});
}

/** Creates a directory that is deleted when the process exits. */
function createTemporaryDirectory() {
	const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'nearbeat-'));
	process.on('exit', () => fs.rmSync(directory, { recursive: true }));
	return directory;
}

/** Exports the production entry, and returns each platform's Hermes bundle and source modules. */
function exportBundles(platforms) {
	const directory = createTemporaryDirectory();
	const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
	runTool(['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', directory]);

	const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(directory, 'metadata.json')));
	const bundles = platforms.map((platform) => {
		const bundlePath = path.join(directory, fileMetadata[platform].bundle);
		const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
		return [platform, { bundlePath, sources }];
	});
	return Object.fromEntries(bundles);
}

/** Runs `expo prebuild` on a copy of the project without `dev/`, and returns that directory. */
function prebuildProject() {
	const directory = createTemporaryDirectory();
	const excluded = ['.git', 'android', 'dev', 'e2e', 'ios', 'node_modules', 'server'];
	fs.cpSync(PROJECT_ROOT, directory, {
		recursive: true,
		filter: (source) => !excluded.includes(path.relative(PROJECT_ROOT, source)),
	});
	fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
	runTool(['expo', 'prebuild', '--no-install'], directory);
	return directory;
}

/** Lists the native classes of `modules/` that autolinking registers on "apple" or "android". */
function listLinkedClasses(platform) {
	const output = runTool(['expo-modules-autolinking', 'resolve', '--json', '--platform', platform]);
	const localNames = fs.readdirSync(path.join(PROJECT_ROOT, 'modules'));
	const packages = JSON.parse(output).modules.filter(({ packageName }) =>
		localNames.includes(packageName),
	);
	if (platform === 'apple') {
		return packages.flatMap(({ modules, appDelegateSubscribers }) => [
			...modules.map((entry) => entry.class),
			...appDelegateSubscribers,
		]);
	}
	const modules = packages
		.flatMap(({ projects }) => projects)
		.flatMap((project) => project.modules);
	return modules.map(({ classifier }) => classifier);
}

module.exports = { exportBundles, listLinkedClasses, prebuildProject, PROJECT_ROOT };
