import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { buildFriend } from '@/jest/builders';
import { renderApp } from '@/jest/renderApp';
import { buildLocation, buildTraveller } from '@/jest/tripBuilders';

function buildLocatedFriend({ location, ...fields } = {}) {
	const access = { location: true, heartRate: true };
	return buildFriend({ access, location: buildLocation(location), ...fields });
}

const renderMap = (friends, options) => renderApp({ path: '/map', friends, ...options });

test('a pin shows the heart rate with its age', async () => {
	const heartRate = { value: 72, measuredAt: Date.now() - 14 * MINUTE_MS };

	await renderMap([buildLocatedFriend({ heartRate })]);

	expect(await screen.findByLabelText('Maya on the map, 72 · 14 min ago')).toBeOnTheScreen();
});

test('a stale pin shows its age', async () => {
	await renderMap([buildLocatedFriend({ location: { recordedAt: Date.now() - 3 * HOUR_MS } })]);

	expect(await screen.findByLabelText('Maya on the map, 3 h ago')).toBeOnTheScreen();
});

test('an approximate location is drawn as a disc', async () => {
	await renderMap([buildLocatedFriend({ location: { isApproximate: true, accuracyM: 1500 } })]);

	expect(await screen.findByTestId('disc', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an approximate friend beneath another pin keeps their disc', async () => {
	const location = { isApproximate: true, accuracyM: 1500 };

	await renderMap([buildLocatedFriend({ displayName: 'Jonas' }), buildLocatedFriend({ location })]);

	await screen.findByLabelText('Jonas and 1 more on the map');
	expect(screen.getByTestId('disc', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a traveller’s pin shows the time left', async () => {
	await renderMap([buildTraveller()]);

	expect(await screen.findByLabelText('Maya on the map, 12 min')).toBeOnTheScreen();
});

test('the travelled path of a trip is drawn once it has loaded', async () => {
	const friend = buildTraveller();
	const points = [buildLocation({ lat: 43.66 })];

	await renderMap([friend], { routes: { [`GET /trips/${friend.trip.id}/path`]: { points } } });

	expect(
		await screen.findByTestId('solid-line', { includeHiddenElements: true }),
	).toBeOnTheScreen();
});

test('without permission the map shows friends but not the user', async () => {
	await renderMap([buildLocatedFriend()]);

	expect(await screen.findByLabelText('Maya on the map')).toBeOnTheScreen();
	expect(screen.queryByLabelText('Your location')).toBeNull();
});

test('the location banner puts the user on the map', async () => {
	await renderMap([]);

	fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

	expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
	expect(screen.queryByText('Location is off')).toBeNull();
});

test('a link with friendId selects that friend', async () => {
	const jonas = buildLocatedFriend({ displayName: 'Jonas', location: { lat: 48.85, lng: 2.35 } });

	await renderMap([buildLocatedFriend(), jonas], { path: `/map?friendId=${jonas.id}` });

	expect(await screen.findByLabelText('Jonas on the map')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Profile' })).toBeOnTheScreen();
	expect(screen.queryByLabelText('Maya on the map')).toBeNull();
});

if (Platform.OS === 'android') {
	test('Back leaves a selected friend for the list', async () => {
		const friend = buildLocatedFriend();
		await renderMap([friend], { path: `/map?friendId=${friend.id}` });
		await screen.findByRole('button', { name: 'Profile' });

		await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

		expect(screen.getByRole('button', { name: 'Friends' })).toBeOnTheScreen();
	});
}

test('pressing the pin of friends in one spot selects each in turn', async () => {
	await renderMap([buildLocatedFriend({ displayName: 'Jonas' }), buildLocatedFriend()]);

	fireEvent.press(await screen.findByLabelText('Jonas and 1 more on the map'));
	fireEvent.press(screen.getByLabelText('Jonas and 1 more on the map'));

	expect(screen.getByLabelText('Maya and 1 more on the map')).toBeOnTheScreen();
});

test('a removed friend’s pin disappears', async () => {
	const friend = buildLocatedFriend();
	const { server } = await renderMap([friend]);
	await screen.findByLabelText('Maya on the map');
	server.routes['GET /circle'] = { friends: [] };

	await server.emitEvent('friend:removed', { friendId: friend.id });

	await waitFor(() => expect(screen.queryByLabelText('Maya on the map')).toBeNull());
});
