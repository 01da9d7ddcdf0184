const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { expect, test } = require('../support/fixtures');

async function openFriendPage({ members, openPhone }, name, options) {
	const viewer = await members.seed();
	const friend = await members.loadSeeded(name);
	return openPhone(viewer, { path: `/friends/${friend.id}`, ...options });
}

async function showChart(page, title, rangeLabel) {
	if (rangeLabel) await page.getByRole('radio', { name: rangeLabel, exact: true }).click();
	else await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
	await expect(page.getByRole('slider', { name: `${title} chart` })).toBeVisible();
}

test('friend page with every chart', async ({ members, openPhone }) => {
	const page = await openFriendPage({ members, openPhone }, 'Maya');
	await showChart(page, 'Heart rate', '7 days');
	await captureScreen(page, 'friend-on-trip');
	await showChart(page, 'Heart rate', 'Day');
	await page
		.getByText('Today’s range')
		.evaluate((label) => label.scrollIntoView({ block: 'center' }));
	await captureScreen(page, 'chart-hr-day');

	const charts = [
		['resting', 'Resting heart rate'],
		['steps', 'Steps'],
		['sleep', 'Sleep'],
		['oxygen', 'Blood oxygen'],
		['pressure', 'Blood pressure'],
		['hr', 'Heart rate'],
	];
	for (const [name, title] of charts) {
		await showChart(page, title);
		await showChart(page, title, '7 days');
		await captureScreen(page, `chart-${name}-week`);
		await showChart(page, title, '90 days');
		await captureScreen(page, `chart-${name}-quarter`);
	}
});

test('friend page with a free pair', async ({ members, openPhone }) => {
	const page = await openFriendPage({ members, openPhone }, 'Jonas');
	await showChart(page, 'Heart rate', '7 days');
	await captureScreen(page, 'friend-full');

	await page.getByRole('slider').click();
	await expect(page.getByText(/· average \d+/)).toBeVisible();
	await captureScreen(page, 'friend-day-selected');

	await page.callFake('network.setHasNetwork', false);
	await page.getByRole('radio', { name: 'Day', exact: true }).click();
	await expect(page.getByText('Couldn’t load this chart')).toBeVisible();
	await captureScreen(page, 'friend-offline');
});

test('friend page with old readings', async ({ members, openPhone }) => {
	const page = await openFriendPage({ members, openPhone }, 'Dad');
	await showChart(page, 'Heart rate', '7 days');
	await captureScreen(page, 'friend-stale');

	await page.getByRole('radio', { name: 'Day', exact: true }).click();
	await expect(page.getByText('No readings yet today')).toBeVisible();
	await captureScreen(page, 'friend-empty-chart');
});

test('friend page without readings', async ({ members, openPhone }) => {
	const page = await openFriendPage({ members, openPhone }, 'Theo');
	await expect(page.getByText('No recent reading').last()).toBeVisible();
	await captureScreen(page, 'friend-no-reading');
});

test('friend page while loading', async ({ members, openPhone }) => {
	const beforeLoad = holdRequests('**/api/users/*/{history*,readings/latest}');
	const page = await openFriendPage({ members, openPhone }, 'Jonas', { beforeLoad });
	await expect(page.getByText('measured 14 min ago')).toBeVisible();
	await captureScreen(page, 'friend-loading');
});

test('friend page after an error', async ({ members, openPhone }) => {
	const beforeLoad = failRequests('**/api/users/*/{history*,readings/latest}');
	const page = await openFriendPage({ members, openPhone }, 'Jonas', { beforeLoad });
	await expect(page.getByText('Couldn’t load vitals')).toBeVisible();
	await captureScreen(page, 'friend-error');
});

for (const [index, name] of EXTREME_NAMES.entries()) {
	test(`friend page of ${name}, who shares nothing`, async ({ members, openPhone }) => {
		const viewer = await members.create('Alex');
		const friend = await members.createFriend(viewer, name);
		const page = await openPhone(viewer, { path: `/friends/${friend.id}` });
		await expect(page.getByText('No readings shared')).toBeVisible();
		await captureScreen(page, `friend-nothing-shared-${index}`);
	});
}

test('my health with readings', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed(), { path: '/health' });
	await showChart(page, 'Heart rate', '7 days');
	await captureScreen(page, 'health-full');

	await page.getByText(/^Missing something/).evaluate((note) => note.scrollIntoView());
	await captureScreen(page, 'health-not-shared');

	await page.callFake('network.setHasNetwork', false);
	await expect(page.getByText('Offline', { exact: true })).toBeVisible();
	await captureScreen(page, 'health-offline');
});

const HEALTH_STATES = [
	['empty', undefined, (page) => page.getByText('See your health here')],
	['loading', holdRequests('**/readings/latest'), (page) => page.getByRole('progressbar').first()],
	['error', failRequests('**/readings/latest'), (page) => page.getByText('Couldn’t load your')],
];

for (const [state, beforeLoad, getLocator] of HEALTH_STATES) {
	test(`my health, ${state}`, async ({ members, openPhone }) => {
		const page = await openPhone(await members.create('Alex'), { path: '/health', beforeLoad });
		await expect(getLocator(page)).toBeVisible();
		await captureScreen(page, `health-${state}`);
	});
}
