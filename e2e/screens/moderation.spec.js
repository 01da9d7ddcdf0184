const { captureScreen } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { requestModeratorCode, signInModerator } = require('../support/moderation');

test('moderator sign-in', async ({ page, server }) => {
	await page.goto(`${server.url}/moderation/`);
	await captureScreen(page, 'moderation-sign-in');

	await requestModeratorCode(page, server);
	await page.getByLabel('Code').fill('12');
	await page.getByRole('button', { name: 'Sign in' }).click();
	await expect(page.getByRole('alert')).toBeVisible();
	await captureScreen(page, 'moderation-code-invalid');
});

test('moderator pages', async ({ members, page, server }) => {
	await members.seed();
	await signInModerator(page, server);
	await captureScreen(page, 'moderation-queue');

	await page.getByRole('link', { name: 'Harassment · Victor' }).click();
	await captureScreen(page, 'moderation-report');
	await page.getByRole('button', { name: 'Dismiss report' }).click();
	await captureScreen(page, 'moderation-dismiss');
	await page.getByRole('button', { name: 'Cancel' }).click();
	await page.getByRole('button', { name: 'Suspend' }).click();
	await captureScreen(page, 'moderation-suspend');
	await page.getByRole('button', { name: 'Cancel' }).click();

	await page.getByRole('link', { name: 'Action log' }).click();
	await captureScreen(page, 'moderation-log');

	await page.getByRole('link', { name: 'Suspended', exact: true }).click();
	await captureScreen(page, 'moderation-suspended');
	await page.getByRole('button', { name: 'Unsuspend' }).first().click();
	await captureScreen(page, 'moderation-unsuspend');
});
