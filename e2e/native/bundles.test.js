const assert = require('node:assert/strict');
const { test } = require('node:test');

const { exportBundles } = require('./support');

const bundles = exportBundles(['ios', 'android']);

for (const [platform, { bundlePath, sources }] of Object.entries(bundles)) {
	test(`the ${platform} bundle is Hermes bytecode of the production entry`, () => {
		assert.match(bundlePath, /\.hbc$/);
		assert.ok(sources.includes('/adapters/secureStorage.js'));
	});

	test(`the ${platform} bundle has no development module`, () => {
		assert.deepEqual(
			sources.filter((source) => /^\/(dev|e2e|jest)\//.test(source)),
			[],
		);
	});
}
