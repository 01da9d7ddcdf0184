const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { skipSteps } = require('../support/signIn');

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

test('welcome with an invitation', async ({ openPhone }) => {
	const page = await openPhone(undefined, { path: '/invite/WXYZ6789' });
	await expect(page.getByText('You’re invited')).toBeVisible();
	await captureScreen(page, 'welcome-invited');
});

test('onboarding', async ({ members, openPhone }) => {
	const member = await members.create('New member');
	await member.sendRequest('PATCH', '/me', { isOnboarded: false });
	const page = await openPhone(member);
	await expect(page.getByText('Make it yours')).toBeVisible();
	await captureScreen(page, 'onboarding-name');

	await skipSteps(page, [1, 2, 3, 4]);
	await captureScreen(page, 'onboarding-disclaimer');
});

test('add friend without requests', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/add-friend' });
	await expect(page.getByText('Your code', { exact: true })).toBeVisible();
	await captureScreen(page, 'add-friend-empty');

	await pressButton(page, 'Get a new code');
	await captureScreen(page, 'add-friend-new-code');
	await pressButton(page, 'Cancel');

	await page.callFake('network.setHasNetwork', false);
	await page.getByRole('textbox', { name: 'Friend’s code' }).fill('WXYZ 6789');
	await pressButton(page, 'Send request');
	await captureScreen(page, 'add-friend-offline');

	await pressButton(page, 'Close');
	await captureScreen(page, 'add-friend-discard');
});

test('add friend with requests', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	for (const name of ['Maya', EXTREME_NAMES[0]]) {
		const requester = await members.create(name);
		await requester.sendRequest('POST', '/friend-requests', { inviteCode: alex.inviteCode });
	}
	for (const name of EXTREME_NAMES.slice(1)) {
		const { inviteCode } = await members.create(name);
		await alex.sendRequest('POST', '/friend-requests', { inviteCode });
	}
	const page = await openPhone(alex, { path: '/add-friend' });
	await expect(page.getByRole('button', { name: 'Accept Maya' })).toBeVisible();
	await captureScreen(page, 'add-friend-incoming');

	await page.getByRole('button', { name: 'Cancel request' }).last().scrollIntoViewIfNeeded();
	await captureScreen(page, 'add-friend-outgoing');
});

for (const [state, interceptRequests] of Object.entries({
	loading: holdRequests,
	error: failRequests,
})) {
	test(`add friend: ${state}`, async ({ members, openPhone }) => {
		const page = await openPhone(await members.create('Alex'), {
			path: '/add-friend',
			beforeLoad: interceptRequests('**/api/friend-requests'),
		});
		await expect(page.getByText('Your code', { exact: true })).toBeVisible();
		await captureScreen(page, `add-friend-${state}`);
	});
}

test('status', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	await alex.sendRequest('PUT', '/me/status', { emoji: '☕', text: 'Slow morning' });
	const page = await openPhone(alex, { path: '/more' });
	await expect(page.getByText('☕ Slow morning')).toBeVisible();
	await captureScreen(page, 'more');

	await pressButton(page, /^Status/);
	await captureScreen(page, 'status');

	await page
		.getByRole('textbox', { name: 'What’s happening?' })
		.fill('A very long day. '.repeat(4));
	await pressButton(page, 'Share status');
	await captureScreen(page, 'status-too-long');

	await pressButton(page, 'Close');
	await expect(page.getByText('Discard your changes?')).toBeVisible();
	await captureScreen(page, 'status-discard');
});

test('profile with a long name', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create(EXTREME_NAMES[1]), { path: '/more' });
	await expect(page.getByText('Edit name and photo')).toBeVisible();
	await captureScreen(page, 'more-long-name');

	await pressButton(page, 'edit profile');
	const fileChooser = page.waitForEvent('filechooser');
	await pressButton(page, 'Add a photo');
	await (await fileChooser).setFiles(require.resolve('../../assets/icon.png'));
	await expect(page.getByText('Remove photo')).toBeVisible();
	await captureScreen(page, 'edit-profile');
});

test('settings', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/settings' });
	await expect(page.getByText('Health data')).toBeVisible();
	await captureScreen(page, 'settings');

	await pressButton(page, 'Delete account');
	await captureScreen(page, 'settings-delete-account');
	await pressButton(page, 'Cancel');
	await page.getByText('Signed in as').scrollIntoViewIfNeeded();
	await captureScreen(page, 'settings-end');
});

test('sign-out', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await alex.shareWith(maya, { heartRate: true });
	const page = await openPhone(alex, { path: '/settings' });
	await pressButton(page, 'Sign out');
	await captureScreen(page, 'sign-out');

	await page.callFake('network.setHasNetwork', false);
	await pressButton(page, 'Sign out');
	await expect(page.getByText('We can’t reach Nearbeat')).toBeVisible();
	await captureScreen(page, 'sign-out-unreachable');

	await page.goto(`/friends/${maya.id}/sharing`);
	await page.getByRole('switch', { name: 'Heart rate' }).click();
	await expect(page.getByText('Not saved yet').first()).toBeVisible();
	await page.goto('/settings');
	await pressButton(page, 'Sign out');
	await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
	await expect(page.getByText('Some things haven’t been sent')).toBeVisible();
	await captureScreen(page, 'sign-out-unsent');
});

for (const name of ['privacy', 'terms', 'disclaimer']) {
	test(`legal page: ${name}`, async ({ openPhone }) => {
		const page = await openPhone(undefined, { path: `/legal/${name}` });
		await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
		await captureScreen(page, `legal-${name}`);
	});
}

test('unknown link', async ({ openPhone }) => {
	const page = await openPhone(undefined, { path: '/no-such-screen' });
	await expect(page.getByText('This link doesn’t work')).toBeVisible();
	await captureScreen(page, 'not-found');
});

test('render error', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const page = await openPhone(alex, {
		path: '/more',
		beforeLoad: (phone) =>
			phone.route('**/api/me', (route) => route.fulfill({ json: { ...alex, inviteCode: null } })),
	});
	await expect(page.getByText('Something went wrong')).toBeVisible();
	await captureScreen(page, 'error-boundary');
});
