const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { recordRoute } = require('../support/routes');

const ROUTES_URL = /\/api\/me\/routes/;

test('distances and the permission banner', async ({ members, openPhone }) => {
	const alex = await members.seed();
	await alex.sendRequest('PUT', '/me/location-settings', { isRecordingRoutes: true });
	const page = await openPhone(alex);
	await expect(page.getByText('Location is off')).toBeVisible();
	await captureScreen(page, 'location-off');

	await page.getByRole('button', { name: 'Turn on' }).click();
	await expect(page.getByText('4.8 km away')).toBeVisible();
	await captureScreen(page, 'location-while-using');

	await page.callFake('location.setPermission', 'always', { isPrecise: false });
	await expect(page.getByText('Precise location is off')).toBeVisible();
	await captureScreen(page, 'location-imprecise');
});

test('the location step of onboarding', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	await alex.sendRequest('PATCH', '/me', { isOnboarded: false });
	const page = await openPhone(alex);
	await page.getByRole('button', { name: 'Not now' }).click();
	await expect(page.getByLabel('Step 2 of 5')).toBeVisible();
	await page.getByRole('button', { name: 'Not now' }).click();
	await expect(page.getByText('See who’s nearby')).toBeVisible();
	await captureScreen(page, 'onboarding-location');

	await page.getByRole('button', { name: 'Allow location' }).click();
	await expect(page.getByText('Even from your pocket')).toBeVisible();
	await captureScreen(page, 'onboarding-location-always');
});

test('route history and a route', async ({ clock, members, openPhone }) => {
	const alex = await members.seed();
	await recordRoute(alex, { clock, pointCount: 80, intervalMs: 50_000 });
	const page = await openPhone(alex, { path: '/health' });
	await page.getByText('Record my routes').scrollIntoViewIfNeeded();
	await captureScreen(page, 'routes-recent');

	await page.getByRole('button', { name: 'See all routes' }).click();
	await expect(page.getByText('Your last 7 days')).toBeVisible();
	await captureScreen(page, 'routes-full');

	await page.getByRole('button', { name: /Cycle to Trinity/ }).click();
	await expect(page.getByText('Duration')).toBeVisible();
	await captureScreen(page, 'route-trip');

	await page.getByRole('button', { name: 'Delete route' }).click();
	await captureScreen(page, 'route-delete');
});

test('a route with a long destination name, offline', async ({ members, openPhone }) => {
	const alex = await members.seed();
	const [{ id }] = (await alex.sendRequest('GET', '/me/routes')).routes;
	const route = await alex.sendRequest('GET', `/me/routes/${id}`);
	const trip = { ...route.trip, destName: EXTREME_NAMES.slice(0, 2).join(' '), state: 'ended' };
	const page = await openPhone(alex, {
		path: `/routes/${id}`,
		beforeLoad: (newPage) =>
			newPage.route(ROUTES_URL, (request) =>
				request.fulfill({ json: { ...route, trip, endedAt: route.startedAt + 42_900_000 } }),
			),
	});
	await expect(page.getByText('Duration')).toBeVisible();
	await page.callFake('network.setHasNetwork', false);
	await captureScreen(page, 'route-extreme');
});

test('no routes', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { path: '/routes' });
	await expect(page.getByText('No routes in the last 7 days')).toBeVisible();
	await captureScreen(page, 'routes-empty');

	await page.goto(`/routes/${crypto.randomUUID()}`);
	await expect(page.getByText('This route is gone')).toBeVisible();
	await captureScreen(page, 'route-gone');
});

for (const [name, path] of Object.entries({ routes: '/routes', route: '/routes/any' })) {
	test(`${name} while loading`, async ({ members, openPhone }) => {
		const page = await openPhone(await members.create('Alex'), {
			path,
			beforeLoad: holdRequests(ROUTES_URL),
		});
		await expect(page.getByRole('heading', { name: /^Route/ })).toBeVisible();
		await captureScreen(page, `${name}-loading`);
	});

	test(`${name} after an error`, async ({ members, openPhone }) => {
		const page = await openPhone(await members.create('Alex'), {
			path,
			beforeLoad: failRequests(ROUTES_URL),
		});
		await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
		await captureScreen(page, `${name}-error`);
	});
}
