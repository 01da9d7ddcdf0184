const { uploadHeartRate } = require('../support/chats');
const { expect, test } = require('../support/fixtures');
const { getOnlyFriend, uploadLocation } = require('../support/sharedData');

const MINUTE_MS = 60_000;

test('a change made offline is saved after reconnecting', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await alex.shareWith(maya, { heartRate: true });
	const alexPhone = await openPhone(alex, { path: `/friends/${maya.id}/sharing` });
	const mayaPhone = await openPhone(maya);
	await expect(mayaPhone.getByText('No recent reading')).toBeVisible();
	await expect(alexPhone.getByRole('switch', { name: 'Heart rate' })).toBeChecked();

	await alexPhone.callFake('network.setHasNetwork', false);
	await alexPhone.getByRole('switch', { name: 'Heart rate' }).click();
	await expect(alexPhone.getByText('Not saved yet')).toBeVisible();
	await alexPhone.callFake('network.setHasNetwork', true);

	await expect(mayaPhone.getByText('No recent reading')).toBeHidden();
});

test('rapid taps end in the state chosen last', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	const page = await openPhone(alex, { path: `/friends/${maya.id}/sharing` });

	for (const name of ['Heart rate', 'Vitals', 'Heart rate', 'Vitals', 'Vitals', 'Trips']) {
		await page.getByRole('switch', { name }).click();
	}

	await expect
		.poll(async () => (await getOnlyFriend(maya)).access)
		.toMatchObject({ heartRate: false, vitals: true, trips: true });
	await expect(page.getByRole('alert')).toBeHidden();
});

test('privacy: timed sharing ends on an offline phone', async ({ clock, members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await uploadHeartRate(alex, 72);
	const alexPhone = await openPhone(alex, { path: `/friends/${maya.id}/sharing` });
	await alexPhone.getByRole('switch', { name: 'Heart rate' }).click();
	await alexPhone.getByRole('button', { name: 'Heart rate time limit' }).click();
	await alexPhone.getByRole('button', { name: 'For an hour' }).click();
	await expect.poll(async () => (await getOnlyFriend(maya)).access.heartRateEndsAt).toBeDefined();
	const mayaPhone = await openPhone(maya);
	await expect(mayaPhone.getByLabel('72 bpm')).toBeVisible();
	await mayaPhone.callFake('network.setHasNetwork', false);

	await clock.advance(61 * MINUTE_MS);

	await expect(mayaPhone.getByLabel('72 bpm')).toBeHidden();
	await expect(alexPhone.getByRole('switch', { name: 'Heart rate' })).not.toBeChecked();
});

test('privacy: an approximate location hides the exact point', async ({ members, openPhone }) => {
	const position = { lat: 43.6532, lng: -79.3832 };
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	const page = await openPhone(alex, { path: `/friends/${maya.id}/sharing` });

	await page.getByRole('button', { name: 'Location precision' }).click();
	await page.getByRole('button', { name: 'Approximate' }).click();
	await page.getByRole('switch', { name: 'Location' }).click();
	await expect(page.getByText('Approximate area')).toBeVisible();
	await uploadLocation(alex, position);

	const { location } = await getOnlyFriend(maya);
	expect(location.isApproximate).toBe(true);
	expect(location).not.toMatchObject(position);
});
