const { randomUUID } = require('node:crypto');

const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { openChat, sendNudge, sendText, typeAndSend, uploadHeartRate } = require('../support/chats');
const { expect, test } = require('../support/fixtures');

const STALE_AGE_MS = 2 * 86_400_000;

/** Keeps the nudge banner open, which would close by itself before the last screenshot. */
function disableLongTimers(page) {
	return page.addInitScript(() => {
		const { setTimeout } = globalThis;
		globalThis.setTimeout = (callback, delay, ...args) =>
			delay > 8000 ? 0 : setTimeout(callback, delay, ...args);
	});
}

test('chats with messages', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed(), { path: '/chats' });
	await expect(page.getByText('Climbing on Saturday to celebrate?')).toBeVisible();
	await captureScreen(page, 'chats-full');

	await page.getByRole('button', { name: /^Maya, / }).click();
	await expect(page.getByText('Walking to the station now')).toBeVisible();
	await captureScreen(page, 'chat-full');

	await page.callFake('network.setHasNetwork', false);
	await typeAndSend(page, 'Meet you at the north exit');
	await expect(page.getByText('Queued', { exact: true })).toBeVisible();
	await captureScreen(page, 'chat-offline');

	await page.getByRole('button', { name: 'Back' }).click();
	await captureScreen(page, 'chats-offline');
});

test('chats without friends', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/chats' });
	await expect(page.getByText('No chats yet')).toBeVisible();
	await captureScreen(page, 'chats-empty');
});

for (const [state, interceptRequests, findMarker] of [
	['loading', holdRequests, (page) => page.getByRole('progressbar', { name: 'Loading' })],
	['error', failRequests, (page) => page.getByRole('button', { name: 'Try again' })],
]) {
	test(`chats and a chat in the ${state} state`, async ({ members, openPhone }) => {
		const alex = await members.create('Alex');
		const maya = await members.createFriend(alex, 'Maya');
		const page = await openPhone(alex, {
			path: '/chats',
			beforeLoad: interceptRequests(/\/api\/chats/),
		});
		await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
		await expect(findMarker(page)).toBeVisible();
		await captureScreen(page, `chats-${state}`);

		await page.goto(`/chats/${maya.id}`);
		await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
		await expect(findMarker(page)).toBeVisible();
		await captureScreen(page, `chat-${state}`);
	});
}

test('a new chat, a refused message and a long draft', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	const page = await openChat(openPhone, alex, maya);
	await expect(page.getByText('Write to Maya')).toBeVisible();
	await captureScreen(page, 'chat-empty');

	await typeAndSend(page, 'Are you home yet?');
	await expect(page.getByText('Delivered')).toBeVisible();
	await page.route('**/api/chats/*/messages', (route) =>
		route.fulfill({ status: 422, json: { code: 'validation_failed' } }),
	);
	await typeAndSend(page, 'Call me when you are');
	await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
	await page.getByRole('textbox', { name: 'Message' }).fill('And another thing. '.repeat(54));
	await captureScreen(page, 'chat-failed');
});

test('a nudge and a heartbeat', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	const jonas = await members.createFriend(alex, 'Jonas');
	await maya.shareWith(alex, { heartRate: true });
	await uploadHeartRate(maya, 96);
	await sendText(maya, alex, 'About to go in. Wish me luck!');

	for (const [friend, title, name] of [
		[maya, 'Maya sent a heartbeat', 'chat-heartbeat'],
		[jonas, 'Jonas nudged you', 'chat-nudge'],
	]) {
		await sendNudge(friend, alex);
		const page = await openPhone(alex, {
			path: `/chats/${friend.id}`,
			hasTestClock: false,
			beforeLoad: disableLongTimers,
		});
		await expect(page.getByRole('button', { name: title })).toBeVisible();
		await captureScreen(page, name);
	}
});

test('reactions on the friend page', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	const page = await openPhone(alex, { path: `/friends/${maya.id}` });
	await page.getByRole('button', { name: 'React' }).click();
	await expect(page.getByText('React to Maya')).toBeVisible();
	await captureScreen(page, 'chat-reactions');
});

test('chats with extreme names and text', async ({ clock, members, openPhone }) => {
	const alex = await members.create('Alex');
	const friends = [];
	for (const name of EXTREME_NAMES) {
		const friend = await members.createFriend(alex, name);
		await sendText(friend, alex, `${name.repeat(3)}\nhttps://example.com/${randomUUID()}`);
		friends.push(friend);
	}
	await sendNudge(alex, friends[1]);
	await friends[1].shareWith(alex, { heartRate: true });
	await uploadHeartRate(friends[1], 148);
	await clock.advance(STALE_AGE_MS);
	const page = await openPhone(alex, { path: '/chats' });
	await expect(page.getByText('You sent a nudge')).toBeVisible();
	await captureScreen(page, 'chats-extreme');

	await page.getByText('You sent a nudge').click();
	await expect(page.getByText(/^You nudged/)).toBeVisible();
	await captureScreen(page, 'chat-extreme');
});
