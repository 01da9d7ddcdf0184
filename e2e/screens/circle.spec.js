const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { uploadHeartRates } = require('../support/readings');

test('circle with friends', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed());
	await expect(page.getByText('Jonas')).toBeVisible();
	await captureScreen(page, 'circle-without-distances');

	await page.callFake('location.setPermission', 'always');
	await expect(page.getByText('4.8 km away')).toBeVisible();
	await captureScreen(page, 'circle-full');

	await page.callFake('network.setHasNetwork', false);
	await expect(page.getByText('Offline', { exact: true })).toBeVisible();
	await captureScreen(page, 'circle-offline');
});

test('circle with extreme names and stale readings', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	for (const [index, name] of EXTREME_NAMES.entries()) {
		const friend = await members.createFriend(alex, name);
		await friend.sendRequest('PUT', '/me/status', { emoji: '🎧', text: name });
		await friend.shareWith(alex, { heartRate: true });
		if (index > 0) await uploadHeartRates(friend, [{ value: 128, ageDays: (index - 1) * 2 }]);
	}
	const page = await openPhone(alex);
	await expect(page.getByText(/^last reading/).first()).toBeVisible();
	await captureScreen(page, 'circle-extreme');
});

test('circle while sharing is paused', async ({ members, openPhone }) => {
	const alex = await members.seed();
	await alex.sendRequest('PUT', '/me/sharing-pause', { isPaused: true });
	const page = await openPhone(alex);
	await expect(page.getByText('No one can see your heart rate')).toBeVisible();
	await captureScreen(page, 'circle-full-paused');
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

test('account while loading', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), {
		beforeLoad: holdRequests('**/api/me'),
	});
	await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
	await captureScreen(page, 'account-loading');
});

test('account after an error', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), {
		beforeLoad: failRequests('**/api/me'),
	});
	await expect(page.getByText('Couldn’t open your account')).toBeVisible();
	await captureScreen(page, 'account-error');
});
