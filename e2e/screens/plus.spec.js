const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { getSubscribeButton, grantPlus } = require('../support/plus');

let alex;

test.beforeEach(async ({ members }) => {
	alex = await members.create('Alex');
});

test('the paywall and the outcomes of a purchase', async ({ members, openPhone }) => {
	await members.createFriend(alex, 'Maya');
	const page = await openPhone(alex, { path: '/paywall?reason=friends' });
	await expect(getSubscribeButton(page)).toBeVisible();
	await captureScreen(page, 'paywall');

	const notices = { cancel: 'Cancelled', fail: 'didn’t go through', pending: 'Waiting for' };
	for (const [outcome, notice] of Object.entries(notices)) {
		await page.callFake('billing.setOutcome', outcome);
		await getSubscribeButton(page).click();
		await expect(page.getByText(notice)).toBeVisible();
		await captureScreen(page, `paywall-${outcome}`);
	}

	await page.callFake('billing.approvePendingPurchase');
	await expect(page.getByText('You have Plus')).toBeVisible();
	await captureScreen(page, 'paywall-success');
});

test('the paywall with an unconfirmed purchase', async ({ openPhone }) => {
	const page = await openPhone(alex, {
		path: '/paywall?reason=alerts',
		beforeLoad: failRequests('**/api/purchases'),
	});
	await getSubscribeButton(page).click();
	await expect(page.getByText('Almost there')).toBeVisible();
	await captureScreen(page, 'paywall-unconfirmed');
});

test('the paywall offline, and without the store', async ({ openPhone }) => {
	const page = await openPhone(alex, { path: '/paywall?reason=history' });
	await expect(getSubscribeButton(page)).toBeVisible();
	await page.callFake('network.setHasNetwork', false);
	await captureScreen(page, 'paywall-offline');

	await page.callFake('network.setHasNetwork', true);
	await page.callFake('billing.setIsAvailable', false);
	await page.reload();
	await expect(page.getByText('couldn’t reach the store')).toBeVisible();
	await captureScreen(page, 'paywall-unavailable');
});

test('the paywall while prices load', async ({ openPhone }) => {
	const page = await openPhone(alex, { path: '/plan' });
	await page.evaluate(() => {
		globalThis.nearbeatFakes.billing.getProducts = () => new Promise(() => {});
	});
	await page.getByRole('button', { name: 'Get Plus' }).click();
	await expect(page.getByRole('progressbar')).toBeVisible();
	await captureScreen(page, 'paywall-loading');
});

test('the free and the Plus plan', async ({ openPhone }) => {
	const page = await openPhone(alex, { path: '/plan' });
	await expect(page.getByText('Free plan')).toBeVisible();
	await captureScreen(page, 'plan-free');

	await page.getByRole('button', { name: 'Restore purchases' }).click();
	await expect(page.getByText('Nothing to restore')).toBeVisible();
	await captureScreen(page, 'plan-nothing-to-restore');

	await grantPlus(alex, 'annual');
	await page.reload();
	await expect(page.getByText('Paid until')).toBeVisible();
	await captureScreen(page, 'plan-plus');
});

test('locked alerts, with notifications off', async ({ openPhone }) => {
	const page = await openPhone(alex, { path: '/alerts' });
	await page.callFake('push.setPermission', 'denied');
	await page.reload();
	await expect(page.getByText('Notifications are off')).toBeVisible();
	await expect(page.getByText('High heart rate')).toBeVisible();
	await captureScreen(page, 'alerts-locked');
});

test('alerts through a friend, then offline', async ({ members, openPhone }) => {
	await members.createFriend(alex, 'Maya', { hasPlus: true });
	const page = await openPhone(alex, { path: '/alerts' });
	await page.getByRole('switch', { name: 'High heart rate' }).click();
	await expect(page.getByText('120 bpm')).toBeVisible();
	await captureScreen(page, 'alerts-plus');

	await page.callFake('network.setHasNetwork', false);
	await captureScreen(page, 'alerts-offline');
});

test('Plus through friends with extreme names', async ({ members, openPhone }) => {
	const friend = await members.createFriend(alex, EXTREME_NAMES[1], { hasPlus: true });
	await members.createFriend(alex, EXTREME_NAMES[2], { hasPlus: true });
	const page = await openPhone(alex, { path: '/alerts' });
	await expect(page.getByText(/^Plus through/)).toBeVisible();
	await captureScreen(page, 'alerts-extreme');

	await page.goto(`/friends/${friend.id}`);
	await page.getByText(/^Plus through/).scrollIntoViewIfNeeded();
	await captureScreen(page, 'friend-plus-through');
});

for (const [name, url] of Object.entries({
	plan: '**/api/me/entitlement',
	alerts: '**/api/alert-settings',
})) {
	test(`${name} while loading`, async ({ openPhone }) => {
		const page = await openPhone(alex, { path: `/${name}`, beforeLoad: holdRequests(url) });
		await expect(page.getByRole('heading', { name })).toBeVisible();
		await captureScreen(page, `${name}-loading`);
	});

	test(`${name} after an error`, async ({ openPhone }) => {
		const page = await openPhone(alex, { path: `/${name}`, beforeLoad: failRequests(url) });
		await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
		await captureScreen(page, `${name}-error`);
	});
}
