const { captureScreen } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { openPreviewScreen, PREVIEW_SCREENS } = require('../support/preview');

for (const [name, screen] of Object.entries(PREVIEW_SCREENS)) {
	test(`preview: ${name}`, async ({ openPhone }) => {
		const page = await openPhone();
		await openPreviewScreen(page, screen);
		await captureScreen(page, `preview-${name}`);
	});
}

test('preview: a refused write', async ({ openPhone }) => {
	const page = await openPhone();
	await openPreviewScreen(page, PREVIEW_SCREENS.friend);
	await page.getByRole('button', { name: 'Nudge' }).click();
	await expect(page.getByText('Sign in to do that')).toBeVisible();
	await captureScreen(page, 'preview-refusal');
});
