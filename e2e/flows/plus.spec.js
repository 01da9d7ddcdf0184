const { expect, test } = require('../support/fixtures');
const { getSubscribeButton, grantPlus } = require('../support/plus');

const MINUTE_MS = 60 * 1000;
const MONTHLY_PERIOD_MS = 30 * 24 * 60 * MINUTE_MS;

const getPlan = async (member) => (await member.sendRequest('GET', '/me')).plan;
const listOutgoing = async (member) =>
	(await member.sendRequest('GET', '/friend-requests')).outgoing;

/** Has a free member with five friends enter a sixth code. */
async function requestSixthFriend(members, openPhone) {
	const alex = await members.create('Alex');
	for (const name of ['Bea', 'Cleo', 'Dev', 'Eli', 'Finn']) await members.createFriend(alex, name);
	const gus = await members.create('Gus');
	const page = await openPhone(alex, { path: '/add-friend' });
	await page.getByLabel('Friend’s code').fill(gus.inviteCode);
	await page.getByRole('button', { name: 'Send request' }).click();
	return { alex, page };
}

test('acceptance 03: a sixth code shows the paywall and creates no request', async ({
	members,
	openPhone,
}) => {
	const { alex, page } = await requestSixthFriend(members, openPhone);

	await expect(page.getByRole('heading', { name: 'Nearbeat Plus' })).toBeVisible();
	await expect(page.getByText('Your circle is full at 5 friends.')).toBeVisible();
	expect(await listOutgoing(alex)).toEqual([]);
});

test('a purchase unlocks the sixth friend', async ({ members, openPhone }) => {
	const { alex, page } = await requestSixthFriend(members, openPhone);

	await getSubscribeButton(page).click();
	await page.getByRole('button', { name: 'Continue' }).click();
	await page.getByRole('button', { name: 'Send request' }).click();

	await expect(page.getByText('Request sent to Gus.')).toBeVisible();
	expect(await listOutgoing(alex)).toHaveLength(1);
});

for (const [outcome, notice] of [
	['cancel', 'You weren’t charged.'],
	['fail', 'The purchase didn’t go through.'],
]) {
	test(`the store outcome "${outcome}" leaves the plan free`, async ({ members, openPhone }) => {
		const alex = await members.create('Alex');
		const page = await openPhone(alex, { path: '/paywall' });
		await page.callFake('billing.setOutcome', outcome);

		await getSubscribeButton(page).click();

		await expect(page.getByText(notice)).toBeVisible();
		expect(await getPlan(alex)).toBe('free');
	});
}

test('Restore brings back a subscription', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const page = await openPhone(alex, { path: '/plan' });
	await page.callFake('billing.addUnsyncedPurchase', alex.id);

	await page.getByRole('button', { name: 'Restore purchases' }).click();

	await expect(page.getByText('Annual plan')).toBeVisible();
	expect(await getPlan(alex)).toBe('plus');
});

test("Restore refuses another account's subscription", async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.create('Maya');
	const page = await openPhone(alex, { path: '/plan' });
	await page.callFake('billing.addUnsyncedPurchase', maya.id);

	await page.getByRole('button', { name: 'Restore purchases' }).click();

	await expect(page.getByText(/belongs to another Nearbeat account/)).toBeVisible();
	expect(await getPlan(alex)).toBe('free');
});

test('the open app follows the expiry of Plus', async ({ clock, members, openPhone }) => {
	const alex = await members.create('Alex');
	const purchasedAt = clock.getTime() - MONTHLY_PERIOD_MS + 5 * MINUTE_MS;
	await grantPlus(alex, 'monthly', purchasedAt);
	const page = await openPhone(alex, { path: '/plan' });
	await expect(page.getByText('Monthly plan')).toBeVisible();

	await clock.advance(6 * MINUTE_MS);

	await expect(page.getByRole('heading', { name: 'Free plan' })).toBeVisible();
});
