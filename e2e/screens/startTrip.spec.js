const { captureScreen, EXTREME_NAMES, failRequests, holdRequests } = require('../support/capture');
const { expect, test } = require('../support/fixtures');
const { startTrip } = require('../support/trips');

async function openStartTrip(openPhone, member, permission = 'always') {
	const page = await openPhone(member, { path: '/start-trip' });
	await page.callFake('location.setPermission', permission);
	return page;
}

async function chooseUnionStation(page) {
	await page.getByLabel('Search destinations').fill('union');
	await page.getByRole('button', { name: 'Union Station Toronto' }).click();
}

test('start trip, step by step', async ({ members, openPhone }) => {
	const page = await openStartTrip(openPhone, await members.seed());
	const searchField = page.getByLabel('Search destinations');
	await expect(page.getByText('Nearest places')).toBeVisible();
	await captureScreen(page, 'start-trip-suggestions');

	await searchField.fill('union');
	await captureScreen(page, 'start-trip-search');

	await searchField.fill('Nan’s house');
	await captureScreen(page, 'start-trip-no-match');

	await page.getByRole('button', { name: 'Choose on the map' }).click();
	await page.getByTestId('street-map').click({ position: { x: 150, y: 240 } });
	await captureScreen(page, 'start-trip-drop-pin');
	await page.getByRole('button', { name: 'Cancel' }).click();

	await page.getByRole('button', { name: 'Set Home' }).click();
	await captureScreen(page, 'start-trip-set-home');
	await page.getByRole('button', { name: 'Save as Home' }).click();
	await page.getByRole('button', { name: 'Home', exact: true }).click();
	await captureScreen(page, 'start-trip-too-close');

	await page.getByRole('button', { name: 'Move the pin' }).click();
	await captureScreen(page, 'start-trip-edit-home');
	await page.getByRole('button', { name: 'Cancel' }).click();

	await chooseUnionStation(page);
	await page.getByRole('checkbox').first().click();
	await expect(page.getByRole('button', { name: 'Start · about' })).toBeEnabled();
	await captureScreen(page, 'start-trip-ready');
});

test('start trip offline, without "Always", with extreme names', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const friends = [];
	for (const name of EXTREME_NAMES) friends.push(await members.createFriend(alex, name));
	await alex.shareWith(friends[0], { trips: true, location: true, isLocationApproximate: true });
	const page = await openStartTrip(openPhone, alex, 'whileUsing');
	await chooseUnionStation(page);
	await page.getByRole('checkbox').click();

	await page.callFake('network.setHasNetwork', false);
	await captureScreen(page, 'start-trip-offline-extreme-names');
});

test('start trip when it cannot start', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const page = await openStartTrip(openPhone, alex, 'denied');
	await expect(page.getByText('A trip needs a follower')).toBeVisible();
	await captureScreen(page, 'start-trip-no-friends');

	const maya = await members.createFriend(alex, 'Maya');
	await page.reload();
	await expect(page.getByRole('button', { name: 'Turn on location' })).toBeVisible();
	await captureScreen(page, 'start-trip-location-off');

	await page.callFake('location.setPermission', 'always', { isPrecise: false });
	await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
	await captureScreen(page, 'start-trip-imprecise');

	await startTrip(alex, [maya]);
	await expect(page.getByText('You’re already on a trip')).toBeVisible();
	await captureScreen(page, 'start-trip-already-active');

	await alex.sendRequest('PUT', '/me/sharing-pause', { isPaused: true });
	await expect(page.getByRole('heading', { name: 'Sharing is paused' })).toBeVisible();
	await captureScreen(page, 'start-trip-paused');
});

test('start trip while loading and after an error', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const openWith = (beforeLoad) => openPhone(alex, { path: '/start-trip', beforeLoad });
	const loadingPage = await openWith(holdRequests('**/api/circle'));
	await expect(loadingPage.getByRole('progressbar')).toBeVisible();
	await captureScreen(loadingPage, 'start-trip-loading');

	const errorPage = await openWith(failRequests('**/api/circle'));
	await expect(errorPage.getByRole('button', { name: 'Try again' })).toBeVisible();
	await captureScreen(errorPage, 'start-trip-error');
});
