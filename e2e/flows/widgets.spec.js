const { expect, test } = require('../support/fixtures');

const HOUR_MS = 60 * 60 * 1000;

const pollWidget = (page, name) => expect.poll(() => page.callFake('widgets.readText', name));

/** Creates a member whose friend Maya has shared a location under `policy`. */
async function createSharingPair({ clock, members }, policy) {
	const member = await members.create('Alex');
	const maya = await members.createFriend(member, 'Maya');
	await maya.shareWith(member, { location: true, ...policy });
	await maya.sendRequest('POST', '/locations', {
		points: [{ lat: 43.72, lng: -79.38, accuracyM: 10, recordedAt: clock.getTime() + 1000 }],
	});
	return { member, maya };
}

test('privacy: timed sharing ends in the widgets while offline', async ({
	clock,
	members,
	openPhone,
}) => {
	const policy = { endsAt: clock.getTime() + HOUR_MS };
	const { member } = await createSharingPair({ clock, members }, policy);
	const page = await openPhone(member);
	await pollWidget(page, 'FriendsMap').toContain('Maya');

	await page.callFake('network.setHasNetwork', false);
	await clock.advance(HOUR_MS);

	await pollWidget(page, 'FriendsMap').toContain('Open the app to set up');
});

test('privacy: an approximate location has a rounded distance in the widget', async ({
	clock,
	members,
	openPhone,
}) => {
	const policy = { isLocationApproximate: true };
	const { maya, member } = await createSharingPair({ clock, members }, policy);
	const page = await openPhone(member);

	await page.callFake('location.setPermission', 'whileUsing');
	await page.callFake('widgets.chooseFriend', maya.id);

	await pollWidget(page, 'FriendDistance').toMatch(/Maya\nAbout \d+\n/);
});

test('a tap on the heart rate widget opens My Health', async ({ members, openPhone }) => {
	const page = await openPhone(await members.create('Alex'), { hasPanel: true });
	await page.getByRole('button', { name: 'Developer panel' }).click();
	await page.getByRole('button', { name: 'Show home screen' }).click();

	await page.getByRole('button', { name: 'HeartRate widget' }).click();

	await expect(page).toHaveURL(/\/health$/);
});
