const { expect, test } = require('../support/fixtures');
const {
	exitPreview,
	getVisibleText,
	openPreviewScreen,
	PREVIEW_SCREENS,
} = require('../support/preview');
const { signInByEmail, skipSteps } = require('../support/signIn');

const SAMPLE_TEXT = /SAMPLE DATA|Maya|Jonas|Priya|Dad|Theo|Robin|St\. Lawrence Market/;

const readStorage = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('acceptance 01: every screen of Preview is labelled, and signing in leaves no sample entry', async ({
	members,
	openPhone,
	server,
}) => {
	test.slow();
	const alex = await members.create('Alex');
	const page = await openPhone();

	for (const [name, screen] of Object.entries(PREVIEW_SCREENS)) {
		await test.step(name, async () => {
			await openPreviewScreen(page, screen);
			await expect(getVisibleText(page, /^SAMPLE DATA$/)).toBeInViewport();
			await exitPreview(page);
		});
	}
	await signInByEmail(page, server, alex.email);
	await skipSteps(page, [1, 2, 3]);

	await expect(page.getByRole('button', { name: 'Add your first friend' })).toBeVisible();
	for (const name of ['Map', 'Chats', 'My Health', 'More']) {
		await page.getByRole('tab', { name }).click();
		await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
	}
	await expect(page.getByText(SAMPLE_TEXT)).toHaveCount(0);
	expect(await readStorage(page)).not.toContain('sample-');
});

test('a reload ends Preview', async ({ openPhone }) => {
	const page = await openPhone();
	await openPreviewScreen(page, PREVIEW_SCREENS.chat);

	await page.reload();

	await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('Preview exits from a sheet with unsaved text', async ({ openPhone }) => {
	const page = await openPhone();
	await openPreviewScreen(page, PREVIEW_SCREENS.status);
	await page.getByRole('textbox', { name: 'What’s happening?' }).fill('Reading');

	await exitPreview(page);

	await expect(page.getByText('Discard your changes?')).toBeHidden();
});

test('the sample trip moves on the map', async ({ openPhone }) => {
	const page = await openPhone();
	await openPreviewScreen(page, PREVIEW_SCREENS.map);
	const remainingDistance = getVisibleText(page, /to go/);
	const initialText = await remainingDistance.textContent();

	await page.clock.fastForward(60_000);

	await expect(remainingDistance).not.toHaveText(initialText);
});
