const { randomUUID } = require('node:crypto');

const { sendText } = require('../support/chats');
const { expect, test } = require('../support/fixtures');
const { confirmAction, signInModerator } = require('../support/moderation');

/** Creates two friends. The target's name is unique, since all tests share one report queue. */
async function createPair(members) {
	const reporter = await members.create('Alex');
	const target = await members.createFriend(reporter, `Victor ${randomUUID().slice(0, 8)}`);
	return { reporter, target };
}

async function createReport(members, fields) {
	const { reporter, target } = await createPair(members);
	await reporter.sendRequest('POST', '/reports', {
		targetId: target.id,
		reason: 'spam',
		...fields,
	});
	return { reporter, target };
}

async function openReport(page, server, target) {
	await signInModerator(page, server);
	await page.getByRole('link', { name: target.displayName }).click();
}

test('a report from the app reaches the moderator', async ({
	members,
	openPhone,
	page,
	server,
}) => {
	const { reporter, target } = await createPair(members);
	const message = await sendText(target, reporter, 'Where are you right now?');
	const phone = await openPhone(reporter, { path: `/chats/${target.id}` });

	await phone.getByRole('button', { name: 'More options' }).click();
	await phone.getByRole('button', { name: 'Report' }).click();
	await phone.getByRole('radio', { name: 'Harassment' }).click();
	await phone.getByLabel('Note').fill('He keeps asking.');
	await phone.getByRole('switch', { name: 'Attach recent messages' }).click();
	await phone.getByRole('switch', { name: 'Also block' }).click();
	await phone.getByRole('button', { name: 'Send report' }).click();
	await expect(phone.getByText('Add your first friend')).toBeVisible();
	await openReport(page, server, target);

	await expect(page.getByRole('heading', { name: 'Harassment' })).toBeVisible();
	await expect(page.getByText('He keeps asking.')).toBeVisible();
	await expect(page.getByText(message.body)).toBeVisible();
});

test('the queue needs a sign-in', async ({ page, server }) => {
	await page.goto(`${server.url}/moderation/`);

	await expect(page.getByRole('heading', { name: 'Moderator sign-in' })).toBeVisible();
});

test('markup in a note is shown as text', async ({ members, page, server }) => {
	const note = '<b>bold</b> & <img src="x">';
	const { target } = await createReport(members, { note });

	await openReport(page, server, target);

	await expect(page.getByText(note, { exact: true })).toBeVisible();
});

test('a dismissed report moves to the action log', async ({ members, page, server }) => {
	const { target } = await createReport(members);
	await openReport(page, server, target);

	await confirmAction(page, 'Dismiss report');

	await page.getByRole('link', { name: 'Nearbeat Moderation' }).click();
	await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
	await expect(page.getByRole('link', { name: target.displayName })).toBeHidden();
	await page.getByRole('link', { name: 'Action log' }).click();
	await expect(page.getByText(`Dismissed a report about ${target.displayName}`)).toBeVisible();
});

test('a suspension signs the member out', async ({ members, openPhone, page, server }) => {
	const { target } = await createReport(members);
	const phone = await openPhone(target);
	await expect(phone.getByText('Alex')).toBeVisible();
	await openReport(page, server, target);

	await confirmAction(page, 'Suspend');

	await expect(phone.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('an unsuspended member returns to the circle', async ({
	members,
	openPhone,
	page,
	server,
}) => {
	const { reporter, target } = await createReport(members);
	const phone = await openPhone(reporter);
	await expect(phone.getByText(target.displayName)).toBeVisible();
	await openReport(page, server, target);
	await confirmAction(page, 'Suspend');
	await expect(phone.getByText('Add your first friend')).toBeVisible();

	await page.getByRole('link', { name: 'Suspended', exact: true }).click();
	const row = page.getByRole('listitem').filter({ hasText: target.displayName });
	await confirmAction(row, 'Unsuspend');

	await expect(phone.getByText(target.displayName)).toBeVisible();
	await page.getByRole('link', { name: 'Action log' }).click();
	await expect(page.getByText(`Unsuspended ${target.displayName}`)).toBeVisible();
});
