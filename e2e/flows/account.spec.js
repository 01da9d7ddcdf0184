const { randomUUID } = require('node:crypto');
const path = require('node:path');

const { expect, test } = require('../support/fixtures');
const { signInByEmail, skipSteps } = require('../support/signIn');

const DAY_MS = 24 * 60 * 60 * 1000;
const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

async function createAccount(page, server) {
	await signInByEmail(page, server, `${randomUUID()}@example.com`);
	await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
	await page.getByRole('button', { name: 'Continue' }).click();
	await skipSteps(page, [2, 3, 4]);
	await page.getByRole('button', { name: 'I understand' }).click();
}

test('acceptance 02: a fresh account sees "Add your first friend"', async ({
	openPhone,
	server,
}) => {
	const page = await openPhone();

	await createAccount(page, server);

	await expect(page.getByRole('button', { name: 'Add your first friend' })).toBeVisible();
});

test('two people become friends by swapping a code', async ({ members, openPhone }) => {
	const maya = await members.create('Maya');
	const alexPhone = await openPhone(await members.create('Alex'));
	const mayaPhone = await openPhone(maya);

	await alexPhone.getByRole('button', { name: 'Add your first friend' }).click();
	await alexPhone
		.getByRole('textbox', { name: 'Friend’s code' })
		.fill(maya.inviteCode.toLowerCase());
	await alexPhone.getByRole('button', { name: 'Send request' }).click();
	await expect(alexPhone.getByText('Waiting for a reply')).toBeVisible();
	await alexPhone.getByRole('button', { name: 'Close' }).click();
	await mayaPhone.getByRole('button', { name: 'Add a friend, 1 request' }).click();
	await mayaPhone.getByRole('button', { name: 'Accept Alex' }).click();

	await expect(mayaPhone.getByRole('switch', { name: 'Heart rate' })).not.toBeChecked();
	await expect(alexPhone.getByRole('button', { name: /^Maya/ })).toBeVisible();
});

test('an invite link that launches the app fills the code', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/invite/WXYZ6789' });

	await expect(page.getByRole('textbox', { name: 'Friend’s code' })).toHaveValue('WXYZ6789');
	await page.getByRole('button', { name: 'Close' }).click();
	await expect(page.getByRole('heading', { name: 'Circle', exact: true })).toBeVisible();
});

test('an invite link is kept while a new user signs up', async ({ openPhone, server }) => {
	const page = await openPhone(undefined, { path: '/invite/WXYZ6789' });

	await createAccount(page, server);

	await expect(page.getByRole('textbox', { name: 'Friend’s code' })).toHaveValue('WXYZ6789');
});

test('a status appears on a friend’s card and is gone after 24 hours', async ({
	clock,
	members,
	openPhone,
}) => {
	const alex = await members.create('Alex');
	const mayaPhone = await openPhone(await members.createFriend(alex, 'Maya'));
	const alexPhone = await openPhone(alex);
	await expect(mayaPhone.getByText('Alex')).toBeVisible();

	await alexPhone.getByRole('button', { name: 'Set a status' }).click();
	await alexPhone.getByRole('radio', { name: '☕' }).click();
	await alexPhone.getByRole('textbox', { name: 'What’s happening?' }).fill('Slow morning');
	await alexPhone.getByRole('button', { name: 'Share status' }).click();
	await expect(mayaPhone.getByText('☕ Slow morning')).toBeVisible();

	await clock.advance(DAY_MS + 60_000);

	await expect(mayaPhone.getByText('☕ Slow morning')).toBeHidden();
	await expect(alexPhone.getByText('Set a status')).toBeVisible();
});

test('an uploaded photo appears on a friend’s card', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const mayaPhone = await openPhone(await members.createFriend(alex, 'Maya'));
	const alexPhone = await openPhone(alex, { path: '/edit-profile' });

	const fileChooser = alexPhone.waitForEvent('filechooser');
	await alexPhone.getByRole('button', { name: 'Add a photo' }).click();
	await (await fileChooser).setFiles(PHOTO_PATH);

	const card = mayaPhone.getByRole('button', { name: /^Alex/ });
	await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('signing out leaves nothing of the account on the phone', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/settings' });

	await page.getByRole('button', { name: 'Sign out' }).click();
	await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

	await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
	const listStoredKeys = () => page.evaluate(() => Object.keys(localStorage));
	await expect.poll(listStoredKeys).not.toContainEqual(expect.stringMatching(/^account:|keychain/));
});

test('signing in on a new phone leads through the permissions to the circle', async ({
	members,
	openPhone,
	server,
}) => {
	const alex = await members.create('Alex');
	await members.createFriend(alex, 'Maya');
	const page = await openPhone();

	await signInByEmail(page, server, alex.email);
	await skipSteps(page, [1, 2, 3]);

	await expect(page.getByRole('button', { name: /^Maya/ })).toBeVisible();
});

test('a deleted account leaves its friends’ circles at once', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const mayaPhone = await openPhone(await members.createFriend(alex, 'Maya'));
	const alexPhone = await openPhone(alex, { path: '/settings' });
	await expect(mayaPhone.getByText('Alex')).toBeVisible();

	await alexPhone.getByRole('button', { name: 'Delete account' }).click();
	await alexPhone.getByRole('button', { name: 'Delete my account' }).click();

	await expect(alexPhone.getByRole('button', { name: 'Continue with email' })).toBeVisible();
	await expect(mayaPhone.getByText('Add your first friend')).toBeVisible();
});

test('the developer panel signs in as a seeded member', async ({ members, openPhone }) => {
	await members.seed();
	const page = await openPhone(undefined, { hasPanel: true });

	await page.getByRole('button', { name: 'Developer panel' }).click();
	await page.getByRole('button', { name: 'Alex', exact: true }).click();

	await expect(page.getByRole('heading', { name: 'Circle', exact: true })).toBeVisible();
	await expect(page.getByText('Jonas').first()).toBeVisible();
});

test('"Try again" reopens the app after a render error', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const page = await openPhone(alex, {
		path: '/more',
		beforeLoad: (phone) =>
			phone.route('**/api/me', (route) => route.fulfill({ json: { ...alex, inviteCode: null } })),
	});
	await expect(page.getByText('Something went wrong')).toBeVisible();
	await page.unroute('**/api/me');
	await page.callFake('background.triggerWake');

	await page.getByRole('button', { name: 'Try again' }).click();

	await expect(page.getByRole('tab', { name: 'Circle' })).toBeVisible();
});
