const { captureScreen, failRequests, holdRequests } = require('../support/capture');
const { expect, test } = require('../support/fixtures');

test('circle with friends', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed());
	await expect(page.getByText('Jonas')).toBeVisible();
	await captureScreen(page, 'circle-full');

	await page.callFake('network.setHasNetwork', false);
	await expect(page.getByText('Offline', { exact: true })).toBeVisible();
	await captureScreen(page, 'circle-offline');
});

test('circle without friends', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'));
	await expect(page.getByText('Add your first friend')).toBeVisible();
	await captureScreen(page, 'circle-empty');
});

test('circle while loading', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), {
		beforeLoad: holdRequests('**/api/circle'),
	});
	await expect(page.getByRole('heading', { name: 'Circle' })).toBeVisible();
	await captureScreen(page, 'circle-loading');
});

test('circle after an error', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), {
		beforeLoad: failRequests('**/api/circle'),
	});
	await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
	await captureScreen(page, 'circle-error');
});
