const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { CITY_HALL, shareLocation, startTrip } = require('../support/trips');

const MINUTE_MS = 60_000;

// Otherwise the sheet is captured while it moves to its position for the new viewport.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('map with friends', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed(), { path: '/map' });
	await expect(page.getByText('Location is off')).toBeVisible();
	await captureScreen(page, 'map-location-off');

	await page.getByRole('button', { name: 'Turn on' }).click();
	await expect(page.getByLabel('Your location', { exact: true })).toBeVisible();
	await captureScreen(page, 'map-full');

	await page.getByRole('button', { name: 'Friends', exact: true }).click();
	await captureScreen(page, 'map-sheet-expanded');

	await page.getByRole('button', { name: /^Jonas (?!on the map)/ }).click();
	await expect(page.getByRole('button', { name: 'Profile' })).toBeVisible();
	await captureScreen(page, 'map-friend-selected');

	await page.callFake('network.setHasNetwork', false);
	await page.getByRole('button', { name: 'Show everyone' }).click();
	await captureScreen(page, 'map-everyone-offline');
});

test('map with late trips, stale pins and extreme names', async ({ clock, members, openPhone }) => {
	const alex = await members.create('Alex');
	const friends = [];
	for (const name of EXTREME_NAMES) friends.push(await members.createFriend(alex, name));
	const to = { name: 'Chhatrapati Shivaji Maharaj Terminus, main hall', lat: 43.67, lng: -79.35 };
	await startTrip(friends[0], [alex], { from: { lat: 43.665, lng: -79.385 }, to });
	await shareLocation(
		friends[1],
		alex,
		{ lat: 43.645, lng: -79.36 },
		{ isLocationApproximate: true },
	);
	await shareLocation(friends[2], alex, { lat: 43.648, lng: -79.4 });
	await shareLocation(friends[3], alex, { lat: 43.648, lng: -79.4 });
	await clock.advance(70 * MINUTE_MS);

	const page = await openPhone(alex);
	await page.callFake('location.setPermission', 'always');
	await expect(page.getByText(/No update for/)).toBeVisible();
	await captureScreen(page, 'trip-badge-silent');

	await page.getByRole('tab', { name: 'Map' }).click();
	await page.getByRole('button', { name: 'Show everyone' }).click();
	await expect(page.getByText(/was due/)).toBeVisible();
	await captureScreen(page, 'map-late-extreme-names');
});

test('map during the user’s own trip', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	await startTrip(alex, [await members.createFriend(alex, 'Maya')]);
	const page = await openPhone(alex, { path: '/map' });
	await page.callFake('location.setPermission', 'always');
	await expect(page.getByText('Maya is following')).toBeVisible();
	await page.callFake('location.moveTo', { ...CITY_HALL, lng: -79.376 });
	await captureScreen(page, 'map-own-trip');

	await page.getByRole('tab', { name: 'Circle' }).click();
	await page.getByRole('button', { name: 'I’m here' }).click();
	await captureScreen(page, 'trip-arrive-dialog');
	await page.getByRole('button', { name: 'Not yet' }).click();

	await page.callFake('network.setHasNetwork', false);
	await page.getByRole('button', { name: 'End trip' }).click();
	await captureScreen(page, 'trip-end-dialog');
	await page.getByRole('button', { name: 'Stop sharing' }).click();
	await expect(page.getByText('Trip ended')).toBeVisible();
	await captureScreen(page, 'trip-end-queued');
});

const EMPTY_STATES = [
	{ name: 'map-empty', text: 'Your map is for your circle' },
	{ name: 'map-loading', text: 'Share a trip', beforeLoad: holdRequests('**/api/circle') },
	{
		name: 'map-error',
		text: 'Couldn’t load your friends',
		beforeLoad: failRequests('**/api/circle'),
	},
];

for (const { name, text, beforeLoad } of EMPTY_STATES) {
	test(`${name} without friends`, async ({ members, openPhone }) => {
		const page = await openPhone(await members.create('Alex'), { path: '/map', beforeLoad });
		await expect(page.getByText(text)).toBeVisible();
		await captureScreen(page, name);
	});
}
