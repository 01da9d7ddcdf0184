const { sendText } = require('../support/chats');
const { expect, test } = require('../support/fixtures');
const { uploadLocation } = require('../support/sharedData');

async function blockFromMenu(page) {
	await page.getByRole('button', { name: 'More options' }).click();
	await page.getByRole('button', { name: 'Block' }).click();
	await expect(page.getByText(/^Block .+\?$/)).toBeVisible();
	await page.getByRole('button', { name: 'Block' }).click();
}

test('acceptance 10: a block hides the chat and the pin, and refuses a new request', async ({
	members,
	openPhone,
}) => {
	const alex = await members.create('Alex');
	const victor = await members.createFriend(alex, 'Victor');
	const message = await sendText(victor, alex, 'Where are you?');
	await victor.shareWith(alex, { location: true });
	await uploadLocation(victor, { lat: 43.66, lng: -79.39 });
	const alexPhone = await openPhone(alex, { path: '/map' });
	const victorPhone = await openPhone(victor, { path: '/chats' });
	const victorPin = alexPhone.getByLabel('Victor on the map');
	await expect(victorPin).toBeVisible();
	await expect(victorPhone.getByText(message.body)).toBeVisible();

	await alexPhone.getByRole('tab', { name: 'Chats' }).click();
	await alexPhone.getByText(message.body).click();
	await blockFromMenu(alexPhone);

	await expect(alexPhone.getByText('Add your first friend').first()).toBeVisible();
	await alexPhone.getByRole('tab', { name: 'Chats' }).click();
	await expect(alexPhone.getByText(message.body)).toHaveCount(0);
	await expect(victorPhone.getByText(message.body)).toHaveCount(0);
	await alexPhone.getByRole('tab', { name: 'Map' }).click();
	await expect(victorPin).toHaveCount(0);
	await victorPhone.goto('/add-friend');
	await victorPhone.getByLabel('Friend’s code').fill(alex.inviteCode);
	await victorPhone.getByRole('button', { name: 'Send request' }).click();
	await expect(victorPhone.getByText('We couldn’t find that code.')).toBeVisible();
});

test('a request can be blocked, and sent again once unblocked', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const victor = await members.create('Victor');
	const sendRequest = () =>
		victor.sendRequest('POST', '/friend-requests', { inviteCode: alex.inviteCode });
	await sendRequest();
	const page = await openPhone(alex, { path: '/add-friend' });

	await blockFromMenu(page);
	await expect(page.getByText('Victor is blocked')).toBeVisible();
	await expect(page.getByRole('button', { name: 'Accept Victor' })).toBeHidden();
	await page.goto('/blocked');
	await page.getByRole('button', { name: 'Unblock Victor' }).click();
	await page.getByRole('button', { name: 'Unblock', exact: true }).click();

	await expect(page.getByText('No one is blocked')).toBeVisible();
	expect((await sendRequest()).state).toBe('pending');
});

test('a removal empties both circles', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	const alexPhone = await openPhone(alex, { path: `/friends/${maya.id}` });
	const mayaPhone = await openPhone(maya);
	await expect(mayaPhone.getByText('Alex')).toBeVisible();

	await alexPhone.getByRole('button', { name: 'More options' }).click();
	await alexPhone.getByRole('button', { name: 'Remove friend' }).click();
	await alexPhone.getByRole('button', { name: 'Remove', exact: true }).click();

	await expect(alexPhone.getByText('Add your first friend')).toBeVisible();
	await expect(mayaPhone.getByText('Add your first friend')).toBeVisible();
});
