import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { HOME_POSITION } from '@/dev/fakes/location';
import { buildFriend } from '@/jest/builders';
import { renderApp } from '@/jest/renderApp';
import { buildTrip } from '@/jest/tripBuilders';

const ONE_MILE_NORTH = { ...HOME_POSITION, lat: HOME_POSITION.lat + 0.0145 };
const TWO_MILES_NORTH = { ...HOME_POSITION, lat: HOME_POSITION.lat + 0.029 };

const grantPermission = ({ location }) => location.setPermission('always');
const buildLocation = (position, recordedAt = Date.now()) => ({
	...position,
	accuracyM: 10,
	recordedAt,
});

async function renderLocatedFriend() {
	const friend = buildFriend({
		access: { location: true },
		location: buildLocation(ONE_MILE_NORTH),
	});
	const app = await renderApp({ friends: [friend], beforeLaunch: grantPermission });
	await screen.findByText('1 mi away');
	const emitLocation = (location) =>
		app.server.emitEvent('location:update', { friendId: friend.id, location });
	return { ...app, emitLocation };
}

describe('the distance on a card', () => {
	test('follows the friend', async () => {
		const { emitLocation } = await renderLocatedFriend();

		await emitLocation(buildLocation(TWO_MILES_NORTH));

		expect(await screen.findByText('2 mi away')).toBeOnTheScreen();
	});

	test('follows the phone', async () => {
		const { fakes } = await renderLocatedFriend();

		await act(() => fakes.location.moveTo(ONE_MILE_NORTH));

		expect(await screen.findByText('Nearby')).toBeOnTheScreen();
	});

	test('ignores a late point', async () => {
		const { emitLocation } = await renderLocatedFriend();

		await emitLocation(buildLocation(TWO_MILES_NORTH));
		await emitLocation(buildLocation(ONE_MILE_NORTH, Date.now() - MINUTE_MS));

		expect(await screen.findByText('2 mi away')).toBeOnTheScreen();
	});

	test('disappears on an update without a location', async () => {
		const { emitLocation } = await renderLocatedFriend();

		await emitLocation(undefined);

		await waitFor(() => expect(screen.queryByText('1 mi away')).toBeNull());
	});
});

describe('while a friend may see the location', () => {
	const friends = [buildFriend({ policy: { location: true } })];

	test('the banner asks for the permission, and granting it uploads a point', async () => {
		const { server } = await renderApp({ friends });

		fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

		await waitFor(() => expect(server.listRequests('POST /locations')).toHaveLength(1));
	});

	test('"While using" is explained on the Sharing screen', async () => {
		await renderApp({
			friends,
			path: `/friends/${friends[0].id}/sharing`,
			beforeLaunch: ({ location }) => location.setPermission('whileUsing'),
		});

		expect(await screen.findByText('Limited location')).toBeOnTheScreen();
	});

	test('"While using" removes the banner from Circle', async () => {
		await renderApp({ friends });

		fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

		await waitFor(() => expect(screen.queryByText('Location is off')).toBeNull());
		expect(screen.queryByText('Limited location')).toBeNull();
	});

	test('signing out stops the background updates', async () => {
		const { fakes, server } = await renderApp({ friends, beforeLaunch: grantPermission });
		const getUpdateMode = () => fakes.location.store.getState().updateMode;
		await waitFor(() => expect(getUpdateMode()).toBe('movement'));

		await act(async () => server.revokeSession());

		await waitFor(() => expect(getUpdateMode()).toBeNull());
	});
});

test('ending a trip while offline stops the background updates at once', async () => {
	const { fakes } = await renderApp({
		routes: { 'GET /me/trip': { trip: buildTrip({ followerIds: [] }) } },
		beforeLaunch: grantPermission,
	});
	const getUpdateMode = () => fakes.location.store.getState().updateMode;
	await waitFor(() => expect(getUpdateMode()).toBe('trip'));
	await act(() => fakes.network.setHasNetwork(false));

	fireEvent.press(await screen.findByRole('button', { name: 'End trip' }));
	fireEvent.press(await screen.findByRole('button', { name: 'Stop sharing' }));

	await waitFor(() => expect(getUpdateMode()).toBeNull());
});
