const { expect, test } = require('../support/fixtures');
const { DISTILLERY, startTrip } = require('../support/trips');

const MINUTE_MS = 60_000;
const HALFWAY = { lat: 43.6518, lng: -79.3714 };

const getPin = (page, name) => page.getByRole('button', { name: `${name} on the map` });
const getTripBar = (page) => page.getByText(`To ${DISTILLERY.name}`, { exact: true });

async function listNotificationBodies(page) {
	return (await page.callFake('push.listPresented')).map(({ body }) => body);
}

async function createPair(members) {
	const alex = await members.create('Alex');
	return { alex, maya: await members.createFriend(alex, 'Maya') };
}

async function openLocatedPhone(openPhone, member, path) {
	const page = await openPhone(member, { path });
	await page.callFake('location.setPermission', 'always');
	return page;
}

async function startTripFromMap(page) {
	await page.getByRole('button', { name: 'Share a trip' }).click();
	await page.getByLabel('Search destinations').fill('distil');
	await page.getByRole('button', { name: DISTILLERY.name }).click();
	await page.getByRole('button', { name: 'Allow trips for Maya' }).click();
	await page.getByRole('button', { name: 'Start · about 33 min' }).click();
	await expect(getTripBar(page)).toBeVisible();
}

async function endTrip(page) {
	await page.getByRole('button', { name: 'End trip' }).click();
	await page.getByRole('button', { name: 'Stop sharing' }).click();
	await expect(getTripBar(page)).toBeHidden();
}

test('acceptance 08: a follower is told of the departure, sees the ETA, and is told of the arrival', async ({
	clock,
	members,
	openPhone,
}) => {
	const { alex, maya } = await createPair(members);
	const alexPhone = await openLocatedPhone(openPhone, alex, '/map');
	const mayaPhone = await openPhone(maya, { path: '/map' });

	await startTripFromMap(alexPhone);

	await expect
		.poll(() => listNotificationBodies(mayaPhone))
		.toEqual(['Is on the way to Distillery District.']);
	await expect(getPin(mayaPhone, 'Alex')).toHaveAccessibleName(/3\d min$/);
	await expect(mayaPhone.getByText('Alex is walking')).toBeVisible();
	const readTripWidget = () => mayaPhone.callFake('widgets.readText', 'Trip');
	await expect.poll(readTripWidget).toMatch(/to Distillery District\nArrives about\n\d+:\d\d/);
	await expect.poll(() => mayaPhone.callFake('widgets.listLiveTrips')).toHaveLength(1);

	await clock.advance(MINUTE_MS);
	await alexPhone.callFake('location.moveTo', { ...DISTILLERY, lat: DISTILLERY.lat + 0.0005 });

	await expect
		.poll(() => listNotificationBodies(mayaPhone))
		.toContain('Arrived at Distillery District.');
	await expect.poll(readTripWidget).toContain('No trip to follow');
	await expect.poll(() => mayaPhone.callFake('widgets.listLiveTrips')).toEqual([]);
	await expect(getTripBar(alexPhone)).toBeHidden();
	const { routes } = await alex.sendRequest('GET', '/me/routes');
	expect(routes[0].trip.state).toBe('arrived');
});

test('acceptance 09: a trip 30 minutes past its ETA gets exactly one reminder', async ({
	clock,
	members,
	openPhone,
}) => {
	const { alex, maya } = await createPair(members);
	const trip = await startTrip(alex, [maya]);
	const alexPhone = await openLocatedPhone(openPhone, alex, '/');
	await expect(getTripBar(alexPhone)).toBeVisible();
	const countReminders = async () => {
		await alexPhone.callFake('background.triggerWake');
		const bodies = await listNotificationBodies(alexPhone);
		return bodies.filter((body) => body.startsWith('Friends can still see your location')).length;
	};

	await clock.advance(trip.etaAt - trip.startedAt + 25 * MINUTE_MS);
	expect(await countReminders()).toBe(0);

	await clock.advance(6 * MINUTE_MS);
	await expect.poll(countReminders).toBe(1);

	await clock.advance(45 * MINUTE_MS);
	expect(await countReminders()).toBe(1);
});

test('a trip whose phone is silent shows the silence, then runs late', async ({
	clock,
	members,
	openPhone,
}) => {
	const { alex, maya } = await createPair(members);
	await startTrip(alex, [maya]);
	const mayaPhone = await openPhone(maya, { path: '/map' });
	const tripCard = mayaPhone.getByRole('button', { name: 'Alex is walking' });
	await expect(tripCard).toContainText('updated just now');

	await clock.advance(12 * MINUTE_MS);
	await expect(tripCard).toContainText(/No update for 1[23] min/);

	await clock.advance(30 * MINUTE_MS);
	await expect(tripCard).toContainText('Running late');
});

test('a trip-only follower sees nothing from before the start or after the end', async ({
	members,
	openPhone,
}) => {
	const { alex, maya } = await createPair(members);
	await alex.sendRequest('PUT', '/me/location-settings', { isRecordingRoutes: true });
	const alexPhone = await openLocatedPhone(openPhone, alex, '/map');
	const mayaPhone = await openPhone(maya, { path: '/map' });
	const loadAlex = async () => (await maya.sendRequest('GET', '/circle')).friends[0];
	await alexPhone.callFake('location.moveTo', { lat: 43.66, lng: -79.39 });
	await alexPhone.callFake('location.moveTo', { lat: 43.6532, lng: -79.3832 });
	await expect(mayaPhone.getByText('No one on the map yet')).toBeVisible();

	await startTripFromMap(alexPhone);
	await expect(getPin(mayaPhone, 'Alex')).toBeVisible();
	const { trip } = await loadAlex();
	const { points } = await maya.sendRequest('GET', `/trips/${trip.id}/path`);
	expect(points[0].recordedAt).toBe(trip.startedAt);

	await endTrip(alexPhone);
	await alexPhone.callFake('location.moveTo', HALFWAY);

	await expect(mayaPhone.getByText('No one on the map yet')).toBeVisible();
	await expect(getPin(mayaPhone, 'Alex')).toBeHidden();
	expect((await loadAlex()).location).toBeUndefined();
});

test('a trip ended offline stays ended after a relaunch, and is sent on reconnecting', async ({
	members,
	openPhone,
}) => {
	const { alex, maya } = await createPair(members);
	await startTrip(alex, [maya]);
	const alexPhone = await openLocatedPhone(openPhone, alex, '/');
	const mayaPhone = await openPhone(maya, { path: '/map' });
	await expect(getTripBar(alexPhone)).toBeVisible();
	await expect(getPin(mayaPhone, 'Alex')).toBeVisible();

	await alexPhone.callFake('background.triggerWake');
	await alexPhone.callFake('network.setHasNetwork', false);
	await endTrip(alexPhone);
	await alexPhone.reload();
	await expect(
		alexPhone.getByText('Your friends will know when you’re back online.'),
	).toBeVisible();
	await alexPhone.callFake('network.setHasNetwork', true);

	await expect(getPin(mayaPhone, 'Alex')).toBeHidden();
	await expect
		.poll(() => listNotificationBodies(mayaPhone))
		.toContain('Stopped sharing their trip.');
});

test('the trip card of a friend’s page opens the map with the pin above the sheet', async ({
	members,
	openPhone,
}) => {
	const { alex, maya } = await createPair(members);
	await startTrip(alex, [maya]);
	const page = await openPhone(maya, { path: `/friends/${alex.id}` });

	await page.getByRole('button', { name: 'Alex is walking' }).click();

	await expect(page.getByRole('button', { name: 'Back to all friends' })).toBeVisible();
	await expect(async () => {
		const pin = await getPin(page, 'Alex').boundingBox();
		const sheetTitle = await page
			.getByRole('button', { name: 'Back to all friends' })
			.boundingBox();
		expect(pin.x + pin.width / 2).toBeCloseTo(page.viewportSize().width / 2, 0);
		expect(pin.y + pin.height).toBeLessThan(sheetTitle.y);
	}).toPass();
});

test('a dragged map stays put until "Show my location" is pressed', async ({
	members,
	openPhone,
}) => {
	const page = await openLocatedPhone(openPhone, await members.create('Alex'), '/map');
	const getDotX = async () => (await page.getByLabel('Your location').boundingBox()).x;
	await expect(page.getByLabel('Your location')).toBeVisible();
	const initialX = await getDotX();

	await page.mouse.move(100, 150);
	await page.mouse.down();
	await page.mouse.move(180, 150, { steps: 4 });
	await page.mouse.up();
	await expect.poll(getDotX).toBeCloseTo(initialX + 80, 0);

	await page.getByRole('button', { name: 'Show my location' }).click();
	await expect.poll(getDotX).toBeCloseTo(initialX, 0);
});

test('the friends sheet can be dragged up', async ({ members, openPhone }) => {
	const page = await openLocatedPhone(openPhone, await members.create('Alex'), '/map');
	const sheetTitle = page.getByRole('button', { name: 'Friends', exact: true });
	await expect(page.getByLabel('Your location')).toBeVisible();

	await sheetTitle.hover({ position: { x: 150, y: 10 } });
	await page.mouse.down();
	await page.mouse.move(166, 150, { steps: 10 });
	await page.mouse.up();

	await expect(sheetTitle).toHaveAttribute('aria-expanded', 'true');
});

test('a trip can go to a dropped pin', async ({ members, openPhone }) => {
	const { alex, maya } = await createPair(members);
	await alex.shareWith(maya, { trips: true });
	const page = await openLocatedPhone(openPhone, alex, `/start-trip?friendId=${maya.id}`);

	await page.getByRole('button', { name: 'Drop a pin' }).click();
	await page.getByTestId('street-map').click({ position: { x: 60, y: 120 } });
	await page.getByRole('button', { name: 'Use this spot' }).click();
	await page.getByRole('button', { name: 'Start · about' }).click();

	await expect(page.getByText('To Pinned spot')).toBeVisible();
	await expect(page.getByLabel('Destination: Pinned spot')).toBeVisible();
});
