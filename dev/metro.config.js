const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const appRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [appRoot];
config.resolver.nodeModulesPaths = [path.join(appRoot, 'node_modules')];

module.exports = withNativeWind(config, {
	input: path.join(appRoot, 'global.css'),
	configPath: path.join(appRoot, 'tailwind.config.js'),
	inlineRem: 16,
});
