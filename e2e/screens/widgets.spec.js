const { captureScreen, EXTREME_NAMES } = require('../support/capture');
const { expect, test } = require('../support/fixtures');

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const POSITION = { lat: 43.66, lng: -79.4, accuracyM: 10 };

async function openPanelScreen(page, name) {
	await page.getByRole('button', { name: 'Developer panel' }).click();
	await page.getByRole('button', { name }).click();
}

const findWidget = (page, name) => page.getByRole('button', { name: `${name} widget` });

test('widgets with data', async ({ members, openPhone }) => {
	const page = await openPhone(await members.seed(), { hasPanel: true });
	await page.callFake('location.setPermission', 'whileUsing');
	await openPanelScreen(page, 'Configure Friend distance');
	await page.getByRole('radio', { name: 'Jonas' }).click();
	await page.getByRole('button', { name: 'Configure Friend distance' }).click();
	await expect(page.getByRole('radio', { name: 'Jonas' })).toBeChecked();
	await captureScreen(page, 'widgets-friend-choice');

	await page.getByRole('button', { name: 'Cancel', exact: true }).click();
	await page.getByRole('button', { name: 'Show home screen' }).click();
	await expect(findWidget(page, 'FriendDistance')).toContainText('as of');
	await expect(findWidget(page, 'HeartRate')).toContainText('bpm');
	await captureScreen(page, 'widgets-full');
});

test('widgets without data', async ({ openPhone }) => {
	const page = await openPhone(undefined, { hasPanel: true });
	await openPanelScreen(page, 'Show home screen');
	await expect(page.getByText('Open the app to set up')).toHaveCount(4);
	await captureScreen(page, 'widgets-empty');

	await page.getByRole('button', { name: 'Back to the app' }).click();
	await page.getByRole('button', { name: 'Configure Friend distance' }).click();
	await expect(page.getByRole('button', { name: 'Open Nearbeat' })).toBeVisible();
	await captureScreen(page, 'widgets-friend-choice-empty');
});

test('widgets with a stale reading and without location permission', async ({
	clock,
	members,
	openPhone,
}) => {
	const member = await members.seed();
	const jonas = await members.loadSeeded('Jonas');
	await clock.advance(25 * HOUR_MS);
	await jonas.sendRequest('POST', '/locations', {
		points: [{ ...POSITION, recordedAt: clock.getTime() }],
	});
	const page = await openPhone(member, { hasPanel: true });
	await page.callFake('widgets.chooseFriend', jonas.id);
	await openPanelScreen(page, 'Show home screen');
	await expect(findWidget(page, 'HeartRate')).toContainText('last reading');
	await expect(findWidget(page, 'FriendDistance')).toContainText('Turn on location');
	await captureScreen(page, 'widgets-stale');
});

test('widgets with extreme names and a late trip', async ({ clock, members, openPhone }) => {
	const member = await members.create('Alex');
	const friends = [];
	for (const [index, name] of EXTREME_NAMES.entries()) {
		const friend = await members.createFriend(member, name);
		await friend.shareWith(member, { location: true, isLocationApproximate: true, trips: true });
		await friend.sendRequest('POST', '/locations', {
			points: [{ ...POSITION, lng: -79.3 - index * 0.15, recordedAt: clock.getTime() + 1000 }],
		});
		friends.push(friend);
	}
	await friends[1].sendRequest('POST', '/trips', {
		id: crypto.randomUUID(),
		destName: 'Toronto Pearson International Airport, Terminal 1',
		destLat: 43.68,
		destLng: -79.61,
		mode: 'drive',
		followerIds: [member.id],
		position: POSITION,
	});
	await clock.advance(90 * MINUTE_MS);
	const page = await openPhone(member, { hasPanel: true });
	await page.callFake('location.setPermission', 'whileUsing');
	await page.callFake('widgets.chooseFriend', friends[0].id);
	await openPanelScreen(page, 'Show home screen');
	await expect(findWidget(page, 'Trip')).toContainText('Late');
	await expect(findWidget(page, 'FriendDistance')).toContainText('About');
	await captureScreen(page, 'widgets-extreme');
});
