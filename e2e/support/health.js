const { expect } = require('@playwright/test');

/** Turns every metric on, and leaves `page` on the Health data screen. */
async function connectHealth(page) {
	await page.goto('/health-data');
	await page.getByRole('button', { name: 'Turn on all' }).click();
	await expect(page.getByRole('switch', { name: 'Heart rate', exact: true })).toBeChecked();
}

module.exports = { connectHealth };
