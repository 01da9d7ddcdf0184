import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS } from '@/constants/time';
import { buildFriend, buildProfile, USER_ID } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { buildTrip } from '@/jest/tripBuilders';

const maya = buildFriend({ policy: { trips: true } });
const dad = buildFriend({ displayName: 'Dad' });

const MODES = [
	{ mode: 'walk', durationMs: 26 * MINUTE_MS },
	{ mode: 'cycle', durationMs: 8 * MINUTE_MS },
];

const findButton = (name) => screen.findByRole('button', { name });

function renderStartTrip({ permission = 'always', routes, ...options } = {}) {
	let trip;
	return renderApp({
		path: `/start-trip?friendId=${maya.id}`,
		friends: [maya, dad],
		beforeLaunch: ({ location }) => location.setPermission(permission),
		routes: {
			'POST /trip-estimates': { distanceM: 1500, modes: MODES },
			'POST /trips': ({ body }) => (trip = buildTrip(body)),
			'GET /me/trip': () => ({ trip }),
			...routes,
		},
		...options,
	});
}

async function chooseTower() {
	fireEvent.changeText(await screen.findByLabelText('Search destinations'), 'cn tow');
	await pressButton(/CN Tower/);
}

test('a trip starts with the chosen destination, mode and followers', async () => {
	const { server } = await renderStartTrip();
	await chooseTower();
	fireEvent.press(screen.getByRole('radio', { name: 'Cycle' }));

	await pressButton('Start · about 8 min');

	await screen.findByText('To CN Tower');
	expect(server.listRequests('POST /trips')[0].body).toMatchObject({
		destName: 'CN Tower',
		mode: 'cycle',
		followerIds: [maya.id],
		position: { lat: 43.6532, lng: -79.3832 },
	});
});

test('a trip cannot start without a follower', async () => {
	await renderStartTrip({ path: '/start-trip' });

	await chooseTower();

	expect(await findButton(/^Start/)).toBeDisabled();
});

test('a trip cannot start offline', async () => {
	const { fakes } = await renderStartTrip();
	await chooseTower();

	await act(() => fakes.network.setHasNetwork(false));

	expect(await findButton(/^Start/)).toBeDisabled();
});

test('"Allow trips" makes a friend a follower', async () => {
	const policy = { ...dad.policy, trips: true, updatedAt: 2 };
	await renderStartTrip({ routes: { [`PATCH /friends/${dad.id}/sharing`]: policy } });
	await chooseTower();

	await pressButton('Allow trips for Dad');

	expect(await screen.findByRole('checkbox', { name: /Dad/, checked: true })).toBeOnTheScreen();
});

test('a follower with approximate location is marked as seeing the trip precisely', async () => {
	const policy = { ...maya.policy, location: true, isLocationApproximate: true };
	await renderStartTrip({ friends: [{ ...maya, policy }] });

	await chooseTower();

	expect(screen.getByText('Precise, not approximate, on this trip')).toBeOnTheScreen();
});

test('a refused start shows why and keeps the destination', async () => {
	const refuse = () => {
		throw createErrorResponse(422, 'position_unusable');
	};
	await renderStartTrip({ routes: { 'POST /trips': refuse } });
	await chooseTower();

	await pressButton(/^Start/);

	expect(await screen.findByText(/couldn’t tell where you are/)).toBeOnTheScreen();
	expect(screen.getByDisplayValue('CN Tower')).toBeOnTheScreen();
});

test('a destination where the user stands is refused before starting', async () => {
	await renderStartTrip();
	await screen.findByText('Nearest places');

	await pressButton('Set Home');
	await pressButton('Save as Home');
	await pressButton('Home');

	expect(await screen.findByText(/You’re already there/)).toBeOnTheScreen();
	expect(await findButton('Start')).toBeDisabled();
});

test('Work is remembered after a relaunch', async () => {
	const { relaunch } = await renderStartTrip();
	await chooseTower();
	await pressButton('Set Work');
	await pressButton('Save as Work');
	await screen.findByDisplayValue('Work');

	await relaunch();
	await pressButton('Work');

	expect(await findButton('Start · about 26 min')).toBeEnabled();
});

test('a saved Home can be removed', async () => {
	await renderStartTrip();
	await pressButton('Set Home');
	await pressButton('Save as Home');
	await pressButton('Home');
	await pressButton('Move the pin');

	await pressButton('Remove Home');

	expect(await findButton('Set Home')).toBeOnTheScreen();
});

test('the last destination is offered again', async () => {
	const { server } = await renderStartTrip();
	await chooseTower();
	await pressButton(/^Start/);
	await screen.findByText('To CN Tower');
	const trip = buildTrip({ ...server.listRequests('POST /trips')[0].body, state: 'arrived' });
	server.routes['GET /me/trip'] = {};
	await server.emitEvent('trip:update', { friendId: USER_ID, trip });

	await act(async () => router.push('/start-trip'));

	expect(await screen.findByText('Recent')).toBeOnTheScreen();
	expect(await findButton(/CN Tower/)).toBeOnTheScreen();
});

test('"While using" permission gets a hint about "Always"', async () => {
	await renderStartTrip({ permission: 'whileUsing' });

	await chooseTower();

	expect(screen.getByText('Allow location “Always”')).toBeOnTheScreen();
});

test.each([
	['Location is off', { permission: 'denied' }],
	['Sharing is paused', { profile: { isSharingPaused: true } }],
	['A trip needs a follower', { friends: [] }],
	[
		'You’re already on a trip',
		{ routes: { 'GET /me/trip': { trip: buildTrip({ followerIds: [] }) } } },
	],
])('"%s" replaces the form', async (title, options) => {
	await renderStartTrip(options);

	expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
	expect(screen.queryByLabelText('Search destinations')).toBeNull();
});

test('saving Home at home returns to the suggestions', async () => {
	await renderStartTrip();
	await pressButton('Set Home');

	await pressButton('Save as Home');

	expect(await findButton('Home')).toBeOnTheScreen();
	expect(screen.getByText('Nearest places')).toBeOnTheScreen();
});

test('resuming paused sharing opens the form', async () => {
	await renderStartTrip({
		profile: { isSharingPaused: true },
		routes: { 'PUT /me/sharing-pause': buildProfile({ isSharingPaused: false }) },
	});

	await pressButton('Resume sharing');

	expect(await screen.findByLabelText('Search destinations')).toBeOnTheScreen();
});
