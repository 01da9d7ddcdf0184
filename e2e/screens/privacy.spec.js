const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { uploadHeartRate } = require('../support/chats');
const { expect, test } = require('../support/fixtures');

const HOUR_MS = 3_600_000;

/** Presses the button `name`, captures the dialog that it opens, and cancels. */
async function captureDialog(page, name, screenName) {
	await page.getByRole('button', { name }).click();
	await captureScreen(page, screenName);
	await page.getByRole('button', { name: 'Cancel' }).click();
}

test('sharing controls', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const jonas = await members.createFriend(alex, 'Jonas');
	await alex.sendRequest('PUT', '/me/status', { emoji: '☕', text: 'Slow morning' });
	await uploadHeartRate(alex, 66);
	const page = await openPhone(alex, { path: `/friends/${jonas.id}/sharing` });
	await expect(page.getByText('No location')).toBeVisible();
	await captureScreen(page, 'sharing-off');

	await alex.shareWith(jonas, { heartRate: true, trips: true });
	await expect(page.getByLabel('66 bpm')).toBeVisible();
	await captureScreen(page, 'sharing-full');
	await captureDialog(page, 'Heart rate time limit', 'sharing-duration');
	await captureDialog(page, 'Location precision', 'sharing-precision');

	await page.callFake('network.setHasNetwork', false);
	await page.getByRole('switch', { name: 'Heart rate' }).click();
	await expect(page.getByText('Not saved yet')).toBeVisible();
	await page.getByRole('switch', { name: 'Vitals' }).click();
	await captureScreen(page, 'sharing-offline');
});

test('sharing controls with limits and a long name', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const friend = await members.createFriend(alex, EXTREME_NAMES[1]);
	await alex.shareWith(friend, {
		vitals: true,
		location: true,
		isLocationApproximate: true,
		endsAt: Date.now() + HOUR_MS,
	});
	const page = await openPhone(alex, { path: `/friends/${friend.id}/sharing` });
	await expect(page.getByText('Location is off').last()).toBeVisible();
	await captureScreen(page, 'sharing-limited');

	await alex.sendRequest('PUT', '/me/sharing-pause', { isPaused: true });
	await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
	await captureScreen(page, 'sharing-paused');

	await page.goto(`/friends/${friend.id}`);
	await page.getByRole('button', { name: 'More options' }).click();
	await captureScreen(page, 'friend-menu-long-name');
	await page.getByRole('button', { name: 'Report' }).click();
	await page.getByText('They aren’t told who reported them').scrollIntoViewIfNeeded();
	await captureScreen(page, 'report-long-name');
});

test('privacy with friends', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed(), { path: '/privacy' });
	await expect(page.getByRole('button', { name: 'Sharing with Jonas' })).toBeVisible();
	await captureScreen(page, 'privacy-full');
	await captureDialog(page, 'New code', 'privacy-new-code');

	await page.callFake('network.setHasNetwork', false);
	await page.getByRole('switch', { name: 'Heart rate for Jonas' }).click();
	await page.getByRole('switch', { name: 'Pause all sharing' }).click();
	await captureScreen(page, 'privacy-offline');

	await page.getByRole('button', { name: 'Back' }).click();
	await captureScreen(page, 'circle-paused');
});

test('privacy during a trip', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed('Maya'), { path: '/privacy' });
	await expect(page.getByRole('button', { name: 'Sharing with Alex' })).toBeVisible();
	await page.callFake('background.triggerWake');
	await page.getByRole('switch', { name: 'Pause all sharing' }).click();
	await expect(page.getByText('Pause and end your trip?')).toBeVisible();
	await captureScreen(page, 'privacy-pause-trip');
});

test('privacy without friends, then with long names', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const page = await openPhone(alex, { path: '/privacy' });
	await expect(page.getByText('No one sees anything')).toBeVisible();
	await captureScreen(page, 'privacy-empty');

	for (const name of EXTREME_NAMES) {
		const friend = await members.createFriend(alex, name);
		const change = { location: true, isLocationApproximate: true, endsAt: Date.now() + HOUR_MS };
		await alex.shareWith(friend, change);
	}
	await expect(page.getByText('Approximate', { exact: true })).toHaveCount(EXTREME_NAMES.length);
	await captureScreen(page, 'privacy-long-names');
});

for (const [screenName, urlPattern] of [
	['privacy', '**/api/circle'],
	['devices', '**/api/sessions'],
	['blocked', '**/api/blocks'],
]) {
	test(`${screenName} while loading and after an error`, async ({ members, openPhone }) => {
		const alex = await members.create('Alex');
		const path = `/${screenName}`;
		const loadingPage = await openPhone(alex, { path, beforeLoad: holdRequests(urlPattern) });
		await expect(loadingPage.getByRole('progressbar')).toBeVisible();
		await captureScreen(loadingPage, `${screenName}-loading`);

		const errorPage = await openPhone(alex, { path, beforeLoad: failRequests(urlPattern) });
		await expect(errorPage.getByRole('button', { name: 'Try again' })).toBeVisible();
		await captureScreen(errorPage, `${screenName}-error`);
	});
}

test('devices', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/devices' });
	await expect(page.getByText('Active now')).toBeVisible();
	await captureScreen(page, 'devices-full');

	await page.getByRole('button', { name: 'Sign out Development phone' }).click();
	await captureScreen(page, 'devices-sign-out');
	await page.getByRole('button', { name: 'Sign out device' }).click();
	await expect(page.getByText('You aren’t signed in anywhere else.')).toBeVisible();
	await captureScreen(page, 'devices-empty');
});

test('your data', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), {
		path: '/your-data',
		beforeLoad: holdRequests('**/api/me/export'),
	});
	await expect(page.getByText('Everything in one zip')).toBeVisible();
	await captureScreen(page, 'your-data');
	await captureDialog(page, 'Delete health history', 'your-data-delete-health');
	await captureDialog(page, 'Delete location history', 'your-data-delete-location');

	await page.getByRole('button', { name: 'Export my data' }).click();
	await captureScreen(page, 'your-data-exporting');
});

test('friend menu and report', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed());
	await page.getByRole('button', { name: 'Jonas' }).click();
	const menuButton = page.getByRole('button', { name: 'More options' });
	await menuButton.click();
	await captureScreen(page, 'friend-menu');
	await captureDialog(page, 'Remove friend', 'friend-remove');
	await menuButton.click();
	await captureDialog(page, 'Block', 'friend-block');

	await menuButton.click();
	await page.getByRole('button', { name: 'Report' }).click();
	await page.getByRole('button', { name: 'Send report' }).click();
	await captureScreen(page, 'report-invalid');

	await page.getByRole('radio', { name: 'Harassment' }).click();
	await page.getByRole('switch', { name: 'Attach recent messages' }).click();
	await page.callFake('network.setHasNetwork', false);
	await page.getByRole('button', { name: 'Send report' }).click();
	await page.getByText('They aren’t told who reported them').scrollIntoViewIfNeeded();
	await captureScreen(page, 'report-offline');
});

test('blocked list', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const page = await openPhone(alex, { path: '/blocked' });
	await expect(page.getByText('No one is blocked')).toBeVisible();
	await captureScreen(page, 'blocked-empty');

	for (const name of ['Victor', ...EXTREME_NAMES]) {
		const { id } = await members.createFriend(alex, name);
		await alex.sendRequest('PUT', `/blocks/${id}`);
	}
	await page.reload();
	await expect(page.getByText('Victor')).toBeVisible();
	await captureScreen(page, 'blocked-full');
	await captureDialog(page, 'Unblock Victor', 'blocked-unblock');
});
