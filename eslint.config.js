const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory imports only from the ones after it. */
const LAYERS = [
	'dev',
	'account',
	'adapters',
	'app',
	'widgets',
	'components',
	'queries',
	'hooks',
	'sync',
	'stores',
	'preview',
	'api',
	'schemas',
	'lib',
	'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
	target: `./${layer}`,
	from: LAYERS.slice(0, index + 1).map((name) => `./${name}`),
}));
const injectionZones = [
	{ target: './*.{js,jsx}', from: './dev' },
	{ target: './account', from: './adapters', message: 'Adapters are injected.' },
];

module.exports = defineConfig([
	{
		ignores: [
			'server',
			'ios',
			'android',
			'**/dist',
			'**/.expo',
			'e2e/build',
			'e2e/results',
			'**/*.d.ts',
		],
	},
	expoConfig,
	{
		settings: {
			'import/resolver': {
				typescript: {
					project: './jsconfig.json',
					extensions: ['.js', '.jsx', '.json', '.ios.js', '.android.js'],
				},
			},
		},
		rules: {
			'import/no-cycle': ['error', { ignoreExternal: true }],
			'import/no-restricted-paths': ['error', { zones: [...layerZones, ...injectionZones] }],
			'import/no-named-as-default': 'off',
			'import/order': [
				'error',
				{
					groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
					pathGroups: [{ pattern: '@/**', group: 'internal' }],
					pathGroupsExcludedImportTypes: [],
					alphabetize: { order: 'asc', caseInsensitive: true },
					'newlines-between': 'always',
				},
			],
			'no-restricted-imports': [
				'error',
				{ name: 'lucide-react-native', message: 'Import lucide-react-native/icons/NAME.' },
				{ name: 'date-fns', message: 'Import date-fns/NAME.' },
			],
		},
	},
	{
		files: ['**/__tests__/**', 'jest/**'],
		languageOptions: { globals: { ...globals.jest, ...globals.node } },
		rules: { 'import/no-restricted-paths': 'off' },
	},
	{
		files: ['**/*.config.js', 'plugins/**', 'dev/scripts/**', 'e2e/**'],
		languageOptions: { globals: globals.node },
	},
	// Playwright fixtures are not React hooks, and must destructure their first parameter.
	{ files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
