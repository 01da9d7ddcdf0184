const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { uploadHeartRate } = require('../support/chats');
const { expect, test } = require('../support/fixtures');
const { connectHealth } = require('../support/health');
const { getOnlyFriend } = require('../support/sharedData');

const PYTHON_PATH = path.join(__dirname, '../../server/.venv/bin/python');

async function extractZip(download, outputDirectory) {
	execFileSync(PYTHON_PATH, ['-m', 'zipfile', '--extract', await download.path(), outputDirectory]);
}

async function deleteHistory(page, subject) {
	await page.getByRole('button', { name: `Delete ${subject} history` }).click();
	await page.getByRole('button', { name: 'Delete', exact: true }).click();
	await expect(page.getByText(`Your ${subject} history was deleted`)).toBeVisible();
}

test('privacy: the matrix changes one friend only', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	const jonas = await members.createFriend(alex, 'Jonas');
	await uploadHeartRate(alex, 72);
	const alexPhone = await openPhone(alex, { path: '/privacy' });
	const mayaPhone = await openPhone(maya);

	await alexPhone.getByRole('switch', { name: 'Heart rate for Maya' }).click();

	await expect(mayaPhone.getByLabel('72 bpm')).toBeVisible();
	expect((await getOnlyFriend(jonas)).access.heartRate).toBe(false);
});

test('privacy: a pause hides everything until it is resumed', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await alex.shareWith(maya, { heartRate: true });
	await uploadHeartRate(alex, 72);
	const alexPhone = await openPhone(alex, { path: '/privacy' });
	const mayaPhone = await openPhone(maya);
	await expect(mayaPhone.getByLabel('72 bpm')).toBeVisible();

	await alexPhone.getByRole('switch', { name: 'Pause all sharing' }).click();
	await expect(mayaPhone.getByLabel('72 bpm')).toBeHidden();
	await alexPhone.getByRole('button', { name: 'Back' }).click();
	await alexPhone.getByRole('button', { name: 'Resume' }).click();

	await expect(mayaPhone.getByLabel('72 bpm')).toBeVisible();
	await expect(alexPhone.getByText('Sharing is paused')).toBeHidden();
});

test('privacy: another device can be signed out', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const oldPhone = await openPhone(alex);
	await expect(oldPhone.getByText('Add your first friend')).toBeVisible();
	await alex.sendRequest('DELETE', '/sessions/current');
	const newPhone = await openPhone(alex, { path: '/devices' });

	await newPhone.getByRole('button', { name: 'Sign out Development phone' }).click();
	await newPhone.getByRole('button', { name: 'Sign out device' }).click();

	await expect(newPhone.getByText('You aren’t signed in anywhere else.')).toBeVisible();
	await expect(oldPhone.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('privacy: a new invite code retires the old one', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.create('Maya');
	const page = await openPhone(alex, { path: '/privacy' });

	await page.getByRole('button', { name: 'New code' }).click();
	await page.getByRole('button', { name: 'Replace my code' }).click();

	await expect(page.getByText('Your new code is')).toBeVisible();
	await expect(
		maya.sendRequest('POST', '/friend-requests', { inviteCode: alex.inviteCode }),
	).rejects.toThrow('invite_code_unknown');
});

test('privacy: the export is a zip of all data', async ({ members, openPhone }, testInfo) => {
	const page = await openPhone(await members.seed(), { path: '/your-data' });
	const download = page.waitForEvent('download', { timeout: 60_000 });

	await page.getByRole('button', { name: 'Export my data' }).click();
	await extractZip(await download, testInfo.outputDir);

	const readFile = (name) => fs.readFileSync(testInfo.outputPath(name), 'utf8');
	const [routeName] = fs.readdirSync(testInfo.outputPath('routes'));
	expect(JSON.parse(readFile('profile.json')).displayName).toBe('Alex');
	expect(readFile('readings.csv')).toMatch(/^hr,\d+/m);
	expect(readFile('messages.csv')).toContain('Jonas');
	expect(readFile(`routes/${routeName}`)).toContain('<trkpt');
});

test('privacy: deleted readings are not imported again', async ({ clock, members, openPhone }) => {
	const alex = await members.create('Alex');
	const listLatestValues = async () =>
		(await alex.sendRequest('GET', `/users/${alex.id}/readings/latest`)).readings.map(
			({ value }) => value,
		);
	const oldSample = { metric: 'spo2', value: 97, measuredAt: clock.getTime() - 60_000 };
	const oldPhone = await openPhone(alex);
	await oldPhone.callFake('health.addSample', oldSample);
	await connectHealth(oldPhone);
	await expect.poll(listLatestValues).toEqual([97]);

	await oldPhone.goto('/your-data');
	await deleteHistory(oldPhone, 'health');
	await clock.advance(60_000);
	// A new phone has no anchor, so it imports the whole health store.
	const newPhone = await openPhone(alex);
	await newPhone.callFake('health.addSample', oldSample);
	await newPhone.callFake('health.addSample', { metric: 'hr', value: 80 });
	await connectHealth(newPhone);
	await newPhone.callFake('background.triggerWake');

	await expect.poll(listLatestValues).toEqual([80]);
});

test('privacy: deleting location history removes every route', async ({ members, openPhone }) => {
	const alex = await members.seed();
	const listRoutes = async () => (await alex.sendRequest('GET', '/me/routes')).routes;
	expect(await listRoutes()).not.toEqual([]);
	const page = await openPhone(alex, { path: '/your-data' });

	await deleteHistory(page, 'location');

	expect(await listRoutes()).toEqual([]);
});
