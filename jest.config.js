const UNTRANSPILED_PACKAGES = [
	'(jest-)?react-native',
	'@react-native',
	'expo',
	'@expo',
	'standard-navigation',
	'@rn-primitives',
	'@shopify/flash-list',
	'gifted-charts-core',
	'@gorhom',
	'@kingstinct',
	'@bacons',
];

function buildProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		resolver: 'react-native-worklets/jest/resolver',
		testMatch: ['<rootDir>/**/__tests__/**/*.test.{js,jsx}'],
		modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/e2e'],
		setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
		transformIgnorePatterns: [
			`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
			'/node_modules/react-native-reanimated/plugin/',
		],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/jest/emptyModule.js',
			'^@/(.*)$': '<rootDir>/$1',
			'^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
			'^lucide-react-native/icons/(.*)$':
				'<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
		},
	};
}

process.env.TZ = 'America/Toronto';

module.exports = { projects: [buildProject('ios'), buildProject('android')], testTimeout: 60_000 };
