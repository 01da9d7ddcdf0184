import { act, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { buildFriend, NOTHING_SHARED, USER_ID } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { buildTraveller, buildTrip } from '@/jest/tripBuilders';

const leavePending = () => new Promise(() => {});
const waitForRemoval = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

describe('a followed trip', () => {
	async function renderFollowedTrip(trip = buildTrip()) {
		const friend = buildTraveller(trip);
		const { server } = await renderApp({ friends: [friend] });
		await screen.findByText('Union Station');
		server.routes['GET /circle'] = leavePending;
		const emitUpdate = (changes) =>
			server.emitEvent('trip:update', { friendId: friend.id, trip: { ...trip, ...changes } });
		return { friend, server, emitUpdate };
	}

	test('appears on the circle when it starts', async () => {
		const friend = buildTraveller();
		const { server } = await renderApp({ friends: [{ ...friend, trip: undefined }] });
		await screen.findByText('Maya');
		server.routes['GET /circle'] = { friends: [friend] };

		await server.emitEvent('trip:update', { friendId: friend.id, trip: friend.trip });

		expect(await screen.findByText('Union Station')).toBeOnTheScreen();
	});

	test('takes a new ETA from an event', async () => {
		const { emitUpdate } = await renderFollowedTrip();

		await emitUpdate({ etaAt: Date.now() + 5.4 * MINUTE_MS });

		expect(await screen.findByText(/· 5 min/)).toBeOnTheScreen();
	});

	test('shows how long its phone has been silent', async () => {
		await renderFollowedTrip(buildTrip({ locatedAt: Date.now() - 11.6 * MINUTE_MS }));

		expect(screen.getByText(/No update for 12 min/)).toBeOnTheScreen();
	});

	test('is not restored by a late event after it has finished', async () => {
		const { emitUpdate } = await renderFollowedTrip();
		await emitUpdate({ state: 'arrived' });
		await waitForRemoval('Union Station');

		await emitUpdate({ state: 'active' });

		expect(screen.queryByText('Union Station')).toBeNull();
	});

	test('is not restored by a late event after it has been revoked', async () => {
		const { emitUpdate, friend, server } = await renderFollowedTrip();
		await server.emitEvent('policy:changed', { friendId: friend.id, access: NOTHING_SHARED });
		await waitForRemoval('Union Station');

		await emitUpdate({ state: 'active' });

		expect(screen.queryByText('Union Station')).toBeNull();
	});

	test('stays when an earlier trip’s ending arrives late', async () => {
		const { emitUpdate } = await renderFollowedTrip();

		await emitUpdate(buildTrip({ state: 'ended' }));

		expect(screen.getByText('Union Station')).toBeOnTheScreen();
	});
});

describe('the user’s own trip', () => {
	const follower = buildFriend({ policy: { trips: true } });

	async function renderOwnTrip() {
		const trip = buildTrip({ followerIds: [follower.id] });
		const endRoute = `POST /trips/${trip.id}/end`;
		const app = await renderApp({
			friends: [follower],
			routes: { 'GET /me/trip': { trip }, [endRoute]: leavePending },
		});
		await screen.findByText('To Union Station');
		return { ...app, trip, endRoute };
	}

	async function endTrip() {
		await pressButton('End trip');
		await pressButton('Stop sharing');
		await waitForRemoval('To Union Station');
	}

	test('shows its time left and its followers', async () => {
		await renderOwnTrip();

		expect(screen.getByText('12 min')).toBeOnTheScreen();
		expect(await screen.findByText('Maya is following')).toBeOnTheScreen();
	});

	test('reports an arrival after "I’m here" is confirmed', async () => {
		const { server, trip } = await renderOwnTrip();

		await pressButton('I’m here');
		await pressButton('I’ve arrived');

		await waitFor(() =>
			expect(server.listRequests(`POST /trips/${trip.id}/arrive`)).toHaveLength(1),
		);
	});

	test('disappears when the server detects the arrival', async () => {
		const { server, trip } = await renderOwnTrip();

		await server.emitEvent('trip:update', {
			friendId: USER_ID,
			trip: { ...trip, state: 'arrived' },
		});

		await waitFor(() => expect(screen.queryByText('To Union Station')).toBeNull());
	});

	test('is not restored by an event while its ending is unsent', async () => {
		const { server, trip } = await renderOwnTrip();
		await endTrip();

		await server.emitEvent('trip:update', { friendId: USER_ID, trip });

		expect(screen.queryByText('To Union Station')).toBeNull();
	});

	test('ended offline, is sent later with the time of the press', async () => {
		const { endRoute, fakes, server } = await renderOwnTrip();
		await act(() => fakes.network.setHasNetwork(false));
		await endTrip();
		const reconnectedAt = Date.now();

		await act(() => fakes.network.setHasNetwork(true));

		await waitFor(() => expect(server.listRequests(endRoute)).toHaveLength(1));
		expect(server.listRequests(endRoute)[0].body.endedAt).toBeLessThanOrEqual(reconnectedAt);
	});

	test('ended offline, stays ended after a relaunch', async () => {
		const { fakes, relaunch } = await renderOwnTrip();
		await act(() => fakes.background.triggerWake());
		await act(() => fakes.network.setHasNetwork(false));
		await endTrip();

		await relaunch();

		expect(await screen.findByText('Trip ended')).toBeOnTheScreen();
	});

	test('ends without an error when the server no longer has it', async () => {
		const { endRoute, server } = await renderOwnTrip();
		server.routes[endRoute] = () => {
			throw createErrorResponse(404, 'trip_not_found');
		};

		await endTrip();

		expect(server.listRequests(endRoute)).toHaveLength(1);
		expect(screen.queryByText(/Something went wrong/)).toBeNull();
	});
});
