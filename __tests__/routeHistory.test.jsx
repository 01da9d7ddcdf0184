import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { buildProfile } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

const POINTS = [
	{ lat: 43.65, lng: -79.38, recordedAt: 1 },
	{ lat: 43.66, lng: -79.39, recordedAt: 2 },
];

function buildRoute(id, destName) {
	const startedAt = Date.now() - 30 * MINUTE_MS;
	return {
		id,
		startedAt,
		endedAt: startedAt + 26 * MINUTE_MS,
		distanceM: 2100,
		thumbnail: POINTS,
		trip: { destName, destLat: 43.66, destLng: -79.39, mode: 'walk', state: 'arrived' },
	};
}

const PARK_ROUTE = buildRoute('park', 'Riverside Park');
const findRecordingSwitch = (isChecked) =>
	screen.findByRole('switch', { name: 'Record my routes', checked: isChecked });

async function openParkRoute(routes) {
	const app = await renderApp({
		path: '/routes',
		routes: {
			'GET /me/routes': { routes: [PARK_ROUTE], historyDays: 7 },
			'GET /me/routes/park': { ...PARK_ROUTE, points: POINTS },
			...routes,
		},
	});
	await pressButton(/Walk to Riverside Park/);
	return app;
}

test('a route shows its distance and duration', async () => {
	await openParkRoute();

	expect(await screen.findByLabelText('Distance, 1.3 mi')).toBeOnTheScreen();
	expect(screen.getByLabelText('Duration, 26 min')).toBeOnTheScreen();
});

test('a deleted route leaves the list before it is refetched', async () => {
	const { server } = await openParkRoute({ 'DELETE /me/routes/park': null });
	await pressButton('Delete route');
	server.routes['GET /me/routes'] = () => new Promise(() => {});

	await pressButton('Delete');

	expect(await screen.findByText('No routes in the last 7 days')).toBeOnTheScreen();
});

test('a route that the server no longer has is reported as gone', async () => {
	await openParkRoute({
		'GET /me/routes/park': () => {
			throw createErrorResponse(404, 'route_not_found');
		},
	});

	expect(await screen.findByText('This route is gone')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
	const firstPage = { routes: [PARK_ROUTE], historyDays: 7, nextBefore: 5 };
	const lastPage = { routes: [buildRoute('market', 'the Market')], historyDays: 7 };

	await renderApp({
		path: '/routes',
		routes: { 'GET /me/routes': ({ params }) => (params.before === 5 ? lastPage : firstPage) },
	});

	expect(await screen.findByText('Walk to the Market')).toBeOnTheScreen();
});

test('getting Plus extends the history', async () => {
	const { server } = await renderApp({ path: '/routes' });
	await screen.findByText('No routes in the last 7 days');
	server.routes['GET /me'] = buildProfile({ plan: 'plus' });
	server.routes['GET /me/routes'] = { routes: [], historyDays: 90 };

	await server.emitEvent('profile:changed', {});

	expect(await screen.findByText('No routes in the last 90 days')).toBeOnTheScreen();
});

test('turning recording on asks for the permission and uploads a first point', async () => {
	const { server } = await renderApp({
		path: '/routes',
		routes: { 'PUT /me/location-settings': ({ body }) => body },
	});

	fireEvent.press(await findRecordingSwitch(false));

	await waitFor(() => expect(server.listRequests('POST /locations')).toHaveLength(1));
});

test('turning recording off while offline stops the updates at once', async () => {
	const { fakes } = await renderApp({
		path: '/routes',
		routes: { 'GET /me/location-settings': { isRecordingRoutes: true } },
		beforeLaunch: ({ location }) => location.setPermission('always'),
	});
	const recordingSwitch = await findRecordingSwitch(true);
	await act(() => fakes.network.setHasNetwork(false));

	fireEvent.press(recordingSwitch);

	expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
	await waitFor(() => expect(fakes.location.store.getState().updateMode).toBeNull());
});
