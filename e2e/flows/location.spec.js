const { expect, test } = require('../support/fixtures');

const getPositionNorth = (kilometres) => ({ lat: 43.6532 + kilometres / 111.195, lng: -79.3832 });

/** Opens the app of `member` with the location permission, `kilometresNorth` of the start. */
async function openLocatedPhone(openPhone, member, { kilometresNorth = 0, ...options } = {}) {
	const page = await openPhone(member, options);
	await expect(page.getByRole('heading').first()).toBeVisible();
	await page.callFake('location.moveTo', getPositionNorth(kilometresNorth));
	await page.callFake('location.setPermission', 'always');
	return page;
}

/** Collects the points that `page` uploads from now on. */
function recordUploads(page) {
	const points = [];
	page.on('request', (request) => {
		if (request.url().endsWith('/api/locations')) points.push(...request.postDataJSON().points);
	});
	return points;
}

test('sharing location shows the distance, which follows each move', async ({
	members,
	openPhone,
}) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	const alexPhone = await openLocatedPhone(openPhone, alex);
	const mayaPhone = await openLocatedPhone(openPhone, maya, {
		kilometresNorth: 4.8,
		path: `/friends/${alex.id}/sharing`,
	});

	await mayaPhone.getByRole('switch', { name: 'Location', exact: true }).click();
	await expect(alexPhone.getByText('4.8 km away')).toBeVisible();

	await mayaPhone.callFake('location.setIsForeground', false);
	await mayaPhone.callFake('location.moveTo', getPositionNorth(1.2));
	await expect(alexPhone.getByText('1.2 km away')).toBeVisible();
});

test('privacy: an approximate location gives a rounded distance until it is made precise', async ({
	members,
	openPhone,
}) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await maya.shareWith(alex, { location: true, isLocationApproximate: true });
	const alexPhone = await openLocatedPhone(openPhone, alex);
	await openLocatedPhone(openPhone, maya, { kilometresNorth: 7.3 });
	await expect(alexPhone.getByText(/About \d km away/)).toBeVisible();

	await maya.shareWith(alex, { isLocationApproximate: false });

	await expect(alexPhone.getByText('7.3 km away')).toBeVisible();
});

test('privacy: resuming shows the position of a phone that moved during the pause', async ({
	members,
	openPhone,
}) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await maya.shareWith(alex, { location: true });
	await maya.sendRequest('PUT', '/me/sharing-pause', { isPaused: true });
	const alexPhone = await openLocatedPhone(openPhone, alex);
	const mayaPhone = await openLocatedPhone(openPhone, maya, { kilometresNorth: 3.5 });

	await mayaPhone.getByRole('button', { name: /Resume/ }).click();

	await expect(alexPhone.getByText('3.5 km away')).toBeVisible();
});

test('privacy: no location is uploaded while nobody may see it', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	let uploadedPoints;
	const page = await openLocatedPhone(openPhone, alex, {
		path: `/friends/${maya.id}/sharing`,
		beforeLoad(newPage) {
			uploadedPoints = recordUploads(newPage);
		},
	});
	await page.callFake('location.moveTo', getPositionNorth(1));
	await page.callFake('background.triggerWake');
	await page.callFake('location.moveTo', getPositionNorth(2));

	await page.getByRole('switch', { name: 'Location', exact: true }).click();

	await expect.poll(() => uploadedPoints).toMatchObject([getPositionNorth(2)]);
});

test('a route recorded offline appears in My Health and can be deleted', async ({
	members,
	openPhone,
}) => {
	const page = await openLocatedPhone(openPhone, await members.create('Alex'), { path: '/health' });
	const firstUpload = page.waitForResponse('**/api/locations');
	await page.getByRole('switch', { name: 'Record my routes' }).click();
	await firstUpload;

	await page.callFake('network.setHasNetwork', false);
	for (const kilometres of [0.5, 1, 1.5]) {
		await page.callFake('location.moveTo', getPositionNorth(kilometres));
	}
	await page.callFake('network.setHasNetwork', true);
	await page.callFake('background.triggerWake');
	await page.getByRole('tab', { name: 'Circle' }).click();
	await page.getByRole('tab', { name: 'My Health' }).click();

	await page.getByRole('button', { name: /route .*1\.5\skm/ }).click();
	await page.getByRole('button', { name: 'Delete route' }).click();
	await page.getByRole('button', { name: 'Delete', exact: true }).click();

	await expect(page.getByText('No routes in the last 7 days')).toBeVisible();
});

test('the developer panel plays the active trip until it arrives', async ({
	members,
	openPhone,
}) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await alex.shareWith(maya, { trips: true });
	const destination = getPositionNorth(2);
	await alex.sendRequest('POST', '/trips', {
		id: crypto.randomUUID(),
		destName: 'Home',
		destLat: destination.lat,
		destLng: destination.lng,
		mode: 'walk',
		followerIds: [maya.id],
		position: { ...getPositionNorth(0), accuracyM: 10 },
	});
	const page = await openLocatedPhone(openPhone, alex, { hasPanel: true });
	await page.getByRole('button', { name: 'Developer panel' }).click();
	await expect(page.getByText('background updates: trip')).toBeVisible();

	await page.getByRole('button', { name: 'Play the trip' }).click();

	await expect(page.getByText('background updates: off')).toBeVisible({ timeout: 60_000 });
	const { routes } = await alex.sendRequest('GET', '/me/routes');
	expect(routes).toMatchObject([{ trip: { state: 'arrived' } }]);
});
