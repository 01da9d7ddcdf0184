const { randomUUID } = require('node:crypto');

const { expect, test } = require('../support/fixtures');
const { connectHealth } = require('../support/health');
const { signInByEmail, skipSteps } = require('../support/signIn');

const MINUTE_MS = 60_000;
const VITALS = [
	{ metric: 'restingHr', value: 55, title: 'Resting heart rate', text: '55 bpm' },
	{ metric: 'steps', value: 6230, title: 'Steps', text: '6,230' },
	{ metric: 'sleepMin', value: 409, title: 'Sleep', text: '6 h 49 min' },
	{ metric: 'spo2', value: 97, title: 'Blood oxygen', text: '97' },
	{ metric: 'bp', value: [120, 80], title: 'Blood pressure', text: '120/80' },
];

/** Opens two phones: Maya's imports all metrics and shares `policy` with Alex. */
async function openSharingPair({ members, openPhone }, policy) {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await maya.shareWith(alex, policy);
	const mayaPhone = await openPhone(maya);
	await connectHealth(mayaPhone);
	return { alex, maya, mayaPhone, alexPhone: await openPhone(alex) };
}

function addHeartRate(page, value, ageMinutes = 0) {
	const measuredAt = Date.now() - ageMinutes * MINUTE_MS;
	return page.callFake('health.addSample', { metric: 'hr', value, measuredAt });
}

async function signUpWithHealth(page, server, name) {
	await signInByEmail(page, server, `${randomUUID()}@example.com`);
	await page.getByRole('textbox', { name: 'Name' }).fill(name);
	await page.getByRole('button', { name: 'Continue' }).click();
	await expect(page.getByText('Add your health data')).toBeVisible();
	await page.getByRole('button', { name: 'Continue' }).click();
	await skipSteps(page, [3, 4]);
	await page.getByRole('button', { name: 'I understand' }).click();
	await page.getByRole('button', { name: 'Add your first friend' }).click();
}

test('two people sign up, swap a code, and one sees the other’s heart rate', async ({
	openPhone,
	server,
}) => {
	const mayaPhone = await openPhone();
	const alexPhone = await openPhone();
	const profileResponse = mayaPhone.waitForResponse(
		(response) => response.url().endsWith('/api/me') && response.request().method() === 'GET',
	);
	await signUpWithHealth(mayaPhone, server, 'Maya');
	await signUpWithHealth(alexPhone, server, 'Alex');
	const { inviteCode } = await (await profileResponse).json();

	await alexPhone.getByRole('textbox', { name: 'Friend’s code' }).fill(inviteCode);
	await alexPhone.getByRole('button', { name: 'Send request' }).click();
	await expect(alexPhone.getByText('Waiting for a reply')).toBeVisible();
	await alexPhone.getByRole('button', { name: 'Close' }).click();
	await mayaPhone.getByRole('button', { name: 'Accept Alex' }).click();
	await mayaPhone.getByRole('switch', { name: 'Heart rate' }).click();
	await expect(alexPhone.getByText('No recent reading')).toBeVisible();
	await addHeartRate(mayaPhone, 72, 14);

	await expect(alexPhone.getByRole('img', { name: '72 bpm · 14 min ago' })).toBeVisible();
});

test('acceptance 05: turning off heart rate hides it within 10 s', async ({
	members,
	openPhone,
}) => {
	const { alex, alexPhone, mayaPhone } = await openSharingPair(
		{ members, openPhone },
		{ heartRate: true },
	);
	await addHeartRate(mayaPhone, 72);
	await expect(alexPhone.getByRole('img', { name: '72 bpm' })).toBeVisible();

	await mayaPhone.goto(`/friends/${alex.id}/sharing`);
	await mayaPhone.getByRole('switch', { name: 'Heart rate', checked: true }).click();

	await expect(alexPhone.getByRole('img', { name: '72 bpm' })).toBeHidden({ timeout: 10_000 });
});

test('acceptance 06: a reading measured 40 min ago says so', async ({ members, openPhone }) => {
	const { alexPhone, mayaPhone } = await openSharingPair(
		{ members, openPhone },
		{ heartRate: true },
	);

	await addHeartRate(mayaPhone, 64, 40);

	await expect(alexPhone.getByRole('img', { name: '64 bpm · 40 min ago' })).toBeVisible();
});

test('acceptance 07: a relaunch imports without a new prompt', async ({ members, openPhone }) => {
	const { alexPhone, mayaPhone } = await openSharingPair(
		{ members, openPhone },
		{ heartRate: true },
	);
	expect(await mayaPhone.callFake('health.getPromptCount')).toBe(1);

	await mayaPhone.reload();
	await addHeartRate(mayaPhone, 81);

	await expect(alexPhone.getByRole('img', { name: '81 bpm' })).toBeVisible();
	expect(await mayaPhone.callFake('health.getPromptCount')).toBe(1);
});

test('deleting a sample brings back the previous reading', async ({ members, openPhone }) => {
	const { alexPhone, mayaPhone } = await openSharingPair(
		{ members, openPhone },
		{ heartRate: true },
	);
	await addHeartRate(mayaPhone, 64, 5);
	const recordId = await addHeartRate(mayaPhone, 190);
	await expect(alexPhone.getByRole('img', { name: '190 bpm' })).toBeVisible();

	await mayaPhone.callFake('health.deleteSample', 'hr', recordId);

	await expect(alexPhone.getByRole('img', { name: '64 bpm' })).toBeVisible();
});

test('a sample from the watch reaches a friend', async ({ members, openPhone }) => {
	const { alexPhone, mayaPhone } = await openSharingPair(
		{ members, openPhone },
		{ heartRate: true },
	);

	await mayaPhone.callFake('watch.deliverSamples', [{ value: 88, measuredAt: Date.now() }]);

	await expect(alexPhone.getByRole('img', { name: '88 bpm' })).toBeVisible();
});

for (const { metric, value, title, text } of [
	{ metric: 'hr', value: 72, title: 'Heart rate', text: '72 bpm' },
	...VITALS,
]) {
	test(`vitals: ${metric} goes from the health store to a friend’s chart`, async ({
		members,
		openPhone,
	}) => {
		const { alexPhone, mayaPhone } = await openSharingPair(
			{ members, openPhone },
			{ heartRate: true, vitals: true },
		);
		await alexPhone.getByRole('button', { name: /^Maya/ }).click();

		await mayaPhone.callFake('health.addSample', { metric, value });

		const name = new RegExp(`^${title} chart.*: ${text}`);
		await expect(alexPhone.getByRole('slider', { name })).toBeVisible();
	});
}

test('vitals turned off hides every type but heart rate', async ({ members, openPhone }) => {
	const { alex, alexPhone, maya, mayaPhone } = await openSharingPair(
		{ members, openPhone },
		{ heartRate: true, vitals: true },
	);
	await addHeartRate(mayaPhone, 72);
	for (const { metric, value } of VITALS) {
		await mayaPhone.callFake('health.addSample', { metric, value });
	}
	await alexPhone.getByRole('button', { name: /^Maya/ }).click();
	const tileNames = new RegExp(`^(${VITALS.map(({ title }) => title).join('|')}),`);
	await expect(alexPhone.getByRole('button', { name: tileNames })).toHaveCount(VITALS.length);

	await maya.shareWith(alex, { vitals: false });

	await expect(alexPhone.getByRole('button', { name: tileNames })).toHaveCount(0);
	await expect(alexPhone.getByRole('slider', { name: /^Heart rate chart/ })).toBeVisible();
});

test.describe('at UTC+5:30', () => {
	test.use({ timezoneId: 'Asia/Kolkata' });

	test('an upload has the owner’s local date and offset', async ({ members, openPhone }) => {
		const page = await openPhone(await members.create('Asha'));
		await connectHealth(page);
		const getUtcDate = (dayOffset) =>
			new Date(Date.now() + dayOffset * 24 * 60 * MINUTE_MS).toISOString().slice(0, 10);
		const measuredAt = Date.parse(`${getUtcDate(-2)}T18:45Z`);
		const localDate = getUtcDate(-1);
		const request = page.waitForRequest('**/api/readings');

		await page.callFake('health.addSample', { metric: 'hr', value: 72, measuredAt });

		expect((await request).postDataJSON()).toMatchObject({
			utcOffsetMinutes: 330,
			readings: [{ measuredAt, localDate }],
		});
	});
});
