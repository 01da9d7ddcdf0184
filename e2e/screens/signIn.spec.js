const { captureScreen } = require('../support/capture');
const { expect, test } = require('../support/fixtures');

test('welcome and sign-in', async ({ openPhone }) => {
	const page = await openPhone();
	await expect(page.getByRole('heading', { name: 'Nearbeat' })).toBeVisible();
	await captureScreen(page, 'welcome');

	await page.getByRole('button', { name: 'Continue with email' }).click();
	await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.com');
	await captureScreen(page, 'sign-in');

	await page.getByRole('button', { name: 'Send my code' }).click();
	await page.getByRole('textbox', { name: '6-digit code' }).fill('12');
	await page.getByRole('button', { name: 'Sign in' }).click();
	await captureScreen(page, 'enter-code-error');
});
