const { randomUUID } = require('node:crypto');

const { openChat, sendText } = require('../support/chats');
const { expect, test } = require('../support/fixtures');

let alex;
let maya;

test.beforeEach(async ({ members }) => {
	alex = await members.create('Alex');
	maya = await members.createFriend(alex, 'Maya');
});

const listPresented = (page) => page.callFake('push.listPresented');

async function tapFirstNotification(page) {
	await expect.poll(() => listPresented(page)).toHaveLength(1);
	const [{ id }] = await listPresented(page);
	await page.callFake('push.tapNotification', id);
}

test('a notification sent while the socket is closed is shown once at the next wake-up', async ({
	openPhone,
}) => {
	const page = await openPhone(alex, {
		beforeLoad: (phone) => phone.routeWebSocket(/socket\.io/, () => {}),
	});
	await expect(page.getByText('Maya')).toBeVisible();
	await page.callFake('background.triggerWake');
	await sendText(maya, alex, 'Home safe');
	expect(await listPresented(page)).toEqual([]);

	await page.callFake('background.triggerWake');
	expect(await listPresented(page)).toMatchObject([{ title: 'Maya', body: 'Sent you a message.' }]);

	await page.callFake('push.dismissAll');
	await page.callFake('background.triggerWake');
	expect(await listPresented(page)).toEqual([]);
});

test('a tap on a message notification opens its chat', async ({ openPhone }) => {
	const page = await openPhone(alex);
	await expect(page.getByText('Maya')).toBeVisible();
	await sendText(maya, alex, 'Home safe');

	await tapFirstNotification(page);

	await expect(page).toHaveURL(`/chats/${maya.id}`);
	await expect(page.getByText('Home safe')).toBeVisible();
});

test('a tap on a friend request opens Add friend', async ({ members, openPhone }) => {
	const page = await openPhone(alex);
	await expect(page.getByText('Maya')).toBeVisible();
	const jonas = await members.create('Jonas');
	await jonas.sendRequest('POST', '/friend-requests', { inviteCode: alex.inviteCode });

	await tapFirstNotification(page);

	await expect(page).toHaveURL('/add-friend');
});

test('a tap on a departure leaves the chat for the map', async ({ openPhone }) => {
	await maya.shareWith(alex, { trips: true });
	const page = await openChat(openPhone, alex, maya);
	await maya.sendRequest('POST', '/trips', {
		id: randomUUID(),
		destName: 'Union Station',
		destLat: 43.645,
		destLng: -79.381,
		mode: 'walk',
		followerIds: [alex.id],
		position: { lat: 43.663, lng: -79.381, accuracyM: 10 },
	});

	await tapFirstNotification(page);

	await expect(page.getByRole('button', { name: 'Back to all friends' })).toBeVisible();
	await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
});

test('a tap in one chat opens another', async ({ members, openPhone }) => {
	const jonas = await members.createFriend(alex, 'Jonas');
	const page = await openChat(openPhone, alex, maya);
	await sendText(jonas, alex, 'Climbing?');

	await tapFirstNotification(page);

	await expect(page.getByRole('button', { name: 'Nudge Jonas' })).toBeVisible();
});
