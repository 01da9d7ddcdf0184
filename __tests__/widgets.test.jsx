import { act, waitFor } from '@testing-library/react-native';

import { NOTHING_SHARED, USER_ID } from '@/jest/builders';
import { renderApp } from '@/jest/renderApp';
import { buildHeartRateReading, buildTravellingFriend } from '@/jest/widgetBuilders';
import { EMPTY_SNAPSHOT } from '@/lib/widgetSnapshot';

const LATEST_READINGS_ROUTE = `GET /users/${USER_ID}/readings/latest`;

const buildLatestReadings = (value) => ({
	today: '2027-01-11',
	readings: [buildHeartRateReading({ value })],
});

async function renderFollowedTrip() {
	const friend = buildTravellingFriend();
	const { fakes, server } = await renderApp({ friends: [friend] });
	await waitFor(() => expect(fakes.widgets.listLiveTrips()).toHaveLength(1));
	return { friend, server, widgets: fakes.widgets };
}

test('a followed trip appears in the widget and on the lock screen', async () => {
	const { widgets } = await renderFollowedTrip();

	expect(widgets.readText('Trip')).toContain('to Union Station');
	expect(widgets.listLiveTrips()).toMatchObject([{ destination: 'Union Station' }]);
});

test.each([
	['trip:update', ({ trip }) => ({ trip: { ...trip, state: 'arrived' } })],
	['policy:changed', () => ({ access: NOTHING_SHARED })],
	['friend:removed', () => ({})],
])('%s removes the trip and its pin without waiting for the server', async (event, getPayload) => {
	const { friend, server, widgets } = await renderFollowedTrip();
	server.routes['GET /circle'] = () => new Promise(() => {});

	await server.emitEvent(event, { friendId: friend.id, ...getPayload(friend) });

	await waitFor(() => expect(widgets.listLiveTrips()).toEqual([]));
	expect(widgets.readText('Trip')).toContain('Open the app to set up');
	expect(widgets.readText('FriendsMap')).toContain('Open the app to set up');
});

test('sign-out empties the snapshot and the lock screen', async () => {
	const { server, widgets } = await renderFollowedTrip();

	await act(async () => server.revokeSession());

	await waitFor(() => expect(widgets.listLiveTrips()).toEqual([]));
	expect(widgets.store.getState().snapshot).toEqual(EMPTY_SNAPSHOT);
});

test('a background wake-up has updated the heart rate when it finishes', async () => {
	const { fakes, server } = await renderApp({
		routes: { [LATEST_READINGS_ROUTE]: buildLatestReadings(66) },
	});
	await waitFor(() => expect(fakes.widgets.readText('HeartRate')).toContain('66\nbpm'));
	server.routes[LATEST_READINGS_ROUTE] = buildLatestReadings(91);

	await act(fakes.background.triggerWake);

	expect(fakes.widgets.readText('HeartRate')).toContain('91\nbpm');
});
