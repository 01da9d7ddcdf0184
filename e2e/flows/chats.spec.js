const {
	listMessages,
	openChat,
	sendNudge,
	sendText,
	typeAndSend,
	uploadHeartRate,
} = require('../support/chats');
const { expect, test } = require('../support/fixtures');

const MINUTE_MS = 60 * 1000;

let alex;
let maya;

test.beforeEach(async ({ members }) => {
	alex = await members.create('Alex');
	maya = await members.createFriend(alex, 'Maya');
});

const findText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const listBodies = async () => (await listMessages(maya, alex)).map(({ body }) => body);

test('acceptance 11: a message sent offline is queued, then delivered', async ({ openPhone }) => {
	const alexPhone = await openChat(openPhone, alex, maya);
	const mayaPhone = await openPhone(maya, { path: '/chats' });

	await alexPhone.callFake('network.setHasNetwork', false);
	await typeAndSend(alexPhone, 'On my way');
	await expect(findText(alexPhone, 'Queued')).toBeVisible();
	await alexPhone.callFake('network.setHasNetwork', true);

	await expect(findText(alexPhone, 'Delivered')).toBeVisible();
	await expect(mayaPhone.getByRole('button', { name: 'Alex, 1 unread, On my way' })).toBeVisible();
});

test('queued messages survive a relaunch and arrive in order', async ({ openPhone }) => {
	const page = await openChat(openPhone, alex, maya);
	await page.callFake('network.setHasNetwork', false);
	for (const text of ['First', 'Second', 'Third']) await typeAndSend(page, text);
	await page.callFake('background.triggerWake');

	await page.reload();
	await expect(findText(page, 'Queued')).toHaveCount(3);
	await page.callFake('network.setHasNetwork', true);

	await expect.poll(listBodies).toEqual(['First', 'Second', 'Third']);
});

test('a response lost after commit still yields one message', async ({ openPhone }) => {
	const page = await openChat(openPhone, alex, maya);
	const isSend = (request) => request.method() === 'POST' && request.url().endsWith('/messages');
	let isResponseLost = false;
	await page.route('**/api/chats/*/messages', async (route) => {
		if (isResponseLost || !isSend(route.request())) return route.continue();
		isResponseLost = true;
		await route.fetch();
		await route.abort();
	});
	const retryResponse = page.waitForResponse((response) => isSend(response.request()));

	await typeAndSend(page, 'Only once');
	await retryResponse;

	await expect(findText(page, 'Only once')).toHaveCount(1);
	expect(await listBodies()).toEqual(['Only once']);
});

test('the sender sees when a message is read', async ({ openPhone }) => {
	const alexPhone = await openChat(openPhone, alex, maya);
	await typeAndSend(alexPhone, 'Dinner?');
	await expect(findText(alexPhone, 'Delivered')).toBeVisible();

	await openChat(openPhone, maya, alex);

	await expect(alexPhone.getByText(/^Read /)).toBeVisible();
});

test('messages missed while offline appear after reconnecting', async ({ openPhone }) => {
	const page = await openChat(openPhone, alex, maya);
	await page.callFake('network.setHasNetwork', false);
	for (let number = 1; number <= 60; number += 1) await sendText(maya, alex, `Missed ${number}`);

	await page.callFake('network.setHasNetwork', true);

	await expect(findText(page, 'Missed 60')).toBeInViewport();
});

test('a long chat opens at its end and scrolls back to its start', async ({ openPhone }) => {
	for (let number = 1; number <= 110; number += 1) await sendText(maya, alex, `Line ${number}`);
	const page = await openChat(openPhone, alex, maya);
	await expect(findText(page, 'Line 110')).toBeInViewport();

	await page.mouse.move(200, 400);

	await expect(async () => {
		await page.mouse.wheel(0, -600);
		await expect(findText(page, 'Line 1')).toBeInViewport({ timeout: 200 });
	}).toPass({ intervals: [0] });
});

test('acceptance 12: a second nudge within 10 minutes is refused', async ({ clock, openPhone }) => {
	const page = await openChat(openPhone, alex, maya);
	const nudgeButton = page.getByRole('button', { name: 'Nudge Maya' });
	await nudgeButton.click();
	await expect(findText(page, 'You nudged Maya')).toBeVisible();
	await clock.advance(5 * MINUTE_MS);

	await nudgeButton.click();

	await expect(findText(page, 'Try again later')).toBeVisible();
	expect(await listMessages(maya, alex)).toHaveLength(1);
});

test('privacy: a nudge carries the heartbeat only to a friend it is shared with', async ({
	members,
	openPhone,
}) => {
	const jonas = await members.createFriend(maya, 'Jonas');
	await maya.shareWith(alex, { heartRate: true });
	await uploadHeartRate(maya, 96);

	const alexPhone = await openChat(openPhone, alex, maya);
	const nudge = await sendNudge(maya, alex);
	await expect(
		alexPhone.getByRole('button', { name: /^Maya sent a heartbeat 96 bpm measured \d min ago$/ }),
	).toBeVisible();
	await expect
		.poll(async () => (await alexPhone.callFake('haptics.listPlayedEffects')).length)
		.toBeGreaterThan(2);

	const jonasPhone = await openChat(openPhone, jonas, maya);
	await sendNudge(maya, jonas);
	await expect(jonasPhone.getByRole('button', { name: 'Maya nudged you' })).toBeVisible();
	await expect(jonasPhone.getByText('bpm')).toHaveCount(0);
	expect(nudge.body).toBeUndefined();
});

test('a queued message fails visibly after a block, and the chat is deleted', async ({
	openPhone,
}) => {
	await sendText(maya, alex, 'Our secret');
	const page = await openChat(openPhone, alex, maya);
	await page.callFake('network.setHasNetwork', false);
	await typeAndSend(page, 'Another secret');
	await maya.sendRequest('PUT', `/blocks/${alex.id}`);

	await page.callFake('network.setHasNetwork', true);

	await expect(page.getByText('Your message wasn’t sent.')).toBeVisible();
	await expect(page.getByText('Not in your circle')).toBeVisible();
	await expect
		.poll(() => page.evaluate(() => JSON.stringify(localStorage)))
		.not.toContain('secret');
});
