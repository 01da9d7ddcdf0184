const { defineConfig } = require('@playwright/test');
const { execSync } = require('node:child_process');

const executablePath =
	process.env.CHROMIUM_PATH ||
	execSync(
		'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser',
	)
		.toString()
		.trim();

module.exports = defineConfig({
	outputDir: 'e2e/results',
	fullyParallel: true,
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 10_000 },
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	use: {
		viewport: { width: 390, height: 844 },
		colorScheme: 'dark',
		locale: 'en-CA',
		timezoneId: 'America/Toronto',
		actionTimeout: 15_000,
		screenshot: 'only-on-failure',
		launchOptions: { executablePath },
	},
	projects: [
		{ name: 'e2e', testDir: 'e2e/flows' },
		{ name: 'screenshots', testDir: 'e2e/screens', timeout: 300_000 },
		{ name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000, workers: 1 },
	],
});
