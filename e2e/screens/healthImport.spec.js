const { captureScreen } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { connectHealth } = require('../support/health');
const { skipSteps } = require('../support/signIn');

const MINUTE_MS = 60_000;

test('the health step of onboarding', async ({ members, openPhone }) => {
	const member = await members.create('Alex');
	await member.sendRequest('PATCH', '/me', { isOnboarded: false });
	const page = await openPhone(member);
	await skipSteps(page, [1]);
	await page.getByRole('switch', { name: 'Blood pressure' }).click();
	await page.getByText('Add your health data').scrollIntoViewIfNeeded();
	await captureScreen(page, 'onboarding-health');

	await page.callFake('health.setAvailability', 'missing');
	await page.callFake('background.triggerWake');
	await expect(page.getByRole('button', { name: 'Get Health' })).toBeVisible();
	await captureScreen(page, 'onboarding-health-missing');
});

test('health data', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/health-data' });
	await expect(page.getByRole('button', { name: 'Turn on all' })).toBeVisible();
	await captureScreen(page, 'health-data-off');

	await connectHealth(page);
	for (const [metric, value, ageMinutes] of [
		['hr', 66, 5],
		['restingHr', 55, 300],
		['steps', 6230, 12],
		['sleepMin', 408, 660],
	]) {
		const measuredAt = Date.now() - ageMinutes * MINUTE_MS;
		await page.callFake('health.addSample', { metric, value, measuredAt });
	}
	await page.getByRole('switch', { name: 'Blood pressure' }).click();
	await expect(page.getByText('Measured 11 h ago')).toBeVisible();
	await captureScreen(page, 'health-data-full');

	for (const [availability, text] of [
		['locked', 'Health is locked'],
		['missing', 'Set up Health'],
		['unsupported', 'No health data here'],
	]) {
		await page.callFake('health.setAvailability', availability);
		await expect(page.getByText(text)).toBeVisible();
		await captureScreen(page, `health-data-${availability}`);
	}
});

test('my health during the first import', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/health' });
	await page.callFake('health.generateHistory', 25_000);

	let uploadCount = 0;
	await page.route('**/api/readings', async (route) => {
		uploadCount += 1;
		// Later uploads stay pending, which keeps the import under way.
		if (uploadCount === 1) await route.continue();
	});
	await page.getByRole('button', { name: 'Connect health data' }).click();
	await page.getByRole('button', { name: 'Turn on all' }).click();
	await page.getByRole('button', { name: 'Back' }).click();
	await expect(page.getByRole('progressbar', { name: 'Importing your history' })).toBeVisible();
	await captureScreen(page, 'import-running');

	await page.callFake('network.setHasNetwork', false);
	await expect(page.getByText('Import paused')).toBeVisible({ timeout: 20_000 });
	await captureScreen(page, 'import-paused');
});

test('my health, connected but without readings', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'));
	await connectHealth(page);
	await page.goto('/health');
	await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
	await captureScreen(page, 'health-no-readings');
});

test('my health with earlier readings', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed(), { path: '/health' });
	await expect(page.getByText('Connect health data')).toBeVisible();
	await captureScreen(page, 'import-not-started');

	await connectHealth(page);
	await page.goto('/health');
	await expect(page.getByRole('slider')).toBeVisible();
	const receivedAt = Date.now() - 5 * MINUTE_MS;
	await page.callFake('watch.deliverSamples', [{ value: 66, measuredAt: receivedAt }], {
		receivedAt,
	});
	await expect(page.getByText('Synced 5 min ago')).toBeVisible();
	await captureScreen(page, 'health-watch-synced');

	await page.callFake('health.setAvailability', 'missing');
	await expect(page.getByText('Couldn’t read from Health')).toBeVisible();
	await captureScreen(page, 'import-failed');
});
