import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFriend, buildProfile, TOKENS, USER_ID } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { buildTrip } from '@/jest/tripBuilders';

const PAUSE_ROUTE = 'PUT /me/sharing-pause';
const PAUSE_ROUTES = {
	[PAUSE_ROUTE]: ({ body }) => buildProfile({ isSharingPaused: body.isPaused }),
};

const findSwitch = (name) => screen.findByRole('switch', { name });
const listBodies = (server, route) => server.listRequests(route).map(({ body }) => body);

describe('the matrix', () => {
	test('changes one type for one friend', async () => {
		const friends = [
			buildFriend(),
			buildFriend({ displayName: 'Jonas', policy: { vitals: true } }),
		];
		const route = `PATCH /friends/${friends[1].id}/sharing`;
		const routes = { [route]: { ...friends[1].policy, vitals: false, updatedAt: 2 } };
		const { server } = await renderApp({ path: '/privacy', friends, routes });

		fireEvent.press(await findSwitch('Vitals for Jonas'));

		await waitFor(() => expect(listBodies(server, route)).toEqual([{ vitals: false }]));
	});

	test('renders only the rows near the screen', async () => {
		const friends = Array.from({ length: 200 }, (_, index) =>
			buildFriend({ displayName: `Friend ${index}` }),
		);

		await renderApp({ path: '/privacy', friends });

		expect((await screen.findAllByLabelText(/^Trips for/)).length).toBeLessThan(40);
	});
});

describe('pausing', () => {
	async function pauseOffline() {
		const app = await renderApp({ path: '/privacy', routes: PAUSE_ROUTES });
		await act(() => app.fakes.background.triggerWake());
		await act(() => app.fakes.network.setHasNetwork(false));
		fireEvent.press(await findSwitch('Pause all sharing'));
		await screen.findByText('Not saved yet');
		return app;
	}

	test('offline shows at once', async () => {
		await pauseOffline();

		await waitFor(() => expect(screen.getByLabelText('Pause all sharing')).toBeChecked());
	});

	test('offline is sent after reconnecting', async () => {
		const { fakes, server } = await pauseOffline();

		await act(() => fakes.network.setHasNetwork(true));

		await waitFor(() => expect(listBodies(server, PAUSE_ROUTE)).toEqual([{ isPaused: true }]));
	});

	test('survives a relaunch and a profile fetch until it is sent', async () => {
		const { relaunch } = await pauseOffline();

		await relaunch({
			path: undefined,
			routes: { [PAUSE_ROUTE]: () => new Promise(() => {}) },
			beforeLaunch: ({ network }) => network.setHasNetwork(true),
		});

		expect(await screen.findByText(/Sharing is paused\s+Not saved yet/)).toBeOnTheScreen();
	});

	test('ends an active trip after a confirmation', async () => {
		const trip = buildTrip({ followerIds: [] });
		const endRoute = `POST /trips/${trip.id}/end`;
		const routes = { ...PAUSE_ROUTES, 'GET /me/trip': { trip }, [endRoute]: {} };
		const { fakes, server } = await renderApp({ path: '/privacy', routes });
		await act(() => fakes.background.triggerWake());

		fireEvent.press(await findSwitch('Pause all sharing'));
		await pressButton('Pause and end trip');

		await waitFor(() => expect(server.listRequests(endRoute)).toHaveLength(1));
	});
});

describe('resuming', () => {
	const options = { profile: { isSharingPaused: true }, routes: PAUSE_ROUTES };

	test('removes the banner from the Circle', async () => {
		await renderApp(options);

		await pressButton('Resume');

		await waitFor(() => expect(screen.queryByText('Sharing is paused')).toBeNull());
	});

	test('offline is refused', async () => {
		const { fakes } = await renderApp(options);
		await act(() => fakes.network.setHasNetwork(false));

		await pressButton('Resume');

		expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
		expect(screen.getByText('Sharing is paused')).toBeOnTheScreen();
	});
});

test('a new invite code is shown after a confirmation', async () => {
	const routes = { 'POST /me/invite-code': buildProfile({ inviteCode: 'WXYZ6789' }) };
	await renderApp({ path: '/privacy', routes });

	await pressButton('New code');
	await pressButton('Replace my code');

	expect(await screen.findByText(/Your new code is WXYZ.6789/)).toBeOnTheScreen();
});

test('another device leaves the list once it is signed out', async () => {
	const sessions = [
		{ id: 'current', deviceName: 'iPhone 17', lastSeenAt: Date.now(), isCurrent: true },
		{ id: 'other', deviceName: 'Pixel 9', lastSeenAt: Date.now(), isCurrent: false },
	];
	const routes = { 'GET /sessions': { sessions }, 'DELETE /sessions/other': () => sessions.pop() };
	await renderApp({ path: '/devices', routes });

	await pressButton('Sign out Pixel 9');
	await pressButton('Sign out device');

	await waitFor(() => expect(screen.queryByText('Pixel 9')).toBeNull());
});

describe('the export', () => {
	const EXPORT_ROUTE = 'GET http://127.0.0.1/api/me/export';

	async function exportData(routes) {
		const app = await renderApp({ path: '/your-data', routes });
		await pressButton('Export my data');
		return app;
	}

	test('is deleted from the phone once it has been shared', async () => {
		const { files } = (await exportData({ [EXPORT_ROUTE]: 'zip' })).fakes;

		await waitFor(() => expect(files.listSharedFileNames()).toHaveLength(1));
		await waitFor(() => expect(files.countDownloads()).toBe(0));
	});

	test('is repeated with a new access token after a 401', async () => {
		const { fakes } = await exportData({
			'POST /sessions/refresh': { ...TOKENS, accessToken: 'access-2' },
			[EXPORT_ROUTE]: ({ headers }) =>
				headers.Authorization === 'Bearer access-2'
					? 'zip'
					: Promise.reject(createErrorResponse(401, 'unauthorized')),
		});

		await waitFor(() => expect(fakes.files.listSharedFileNames()).toHaveLength(1));
	});

	test('does not read as offline when the disk is full', async () => {
		await exportData({ [EXPORT_ROUTE]: () => Promise.reject(new Error('No space left')) });

		expect(await screen.findByText(/Check your connection and free space/)).toBeOnTheScreen();
	});

	test('explains the rate limit', async () => {
		await exportData({
			[EXPORT_ROUTE]: () => Promise.reject(createErrorResponse(429, 'rate_limited')),
		});

		expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
	});
});

describe.each([
	['health', 'readings', '/readings', { readings: [] }],
	['location', 'locations', '/locations', { points: [], isRoute: true }],
])('deleting the %s history', (subject, kind, uploadPath, payload) => {
	async function deleteHistory(answerDeletion) {
		const key = `account:${USER_ID}:outbox:1`;
		const { storage } = await renderApp({
			path: '/your-data',
			routes: {
				[`POST ${uploadPath}`]: () => new Promise(() => {}),
				[`DELETE /me${uploadPath}`]: answerDeletion,
			},
			beforeLaunch: (fakes) =>
				fakes.storage.setItem(key, JSON.stringify({ sequence: 1, kind, payload })),
		});
		await pressButton(new RegExp(`Delete ${subject} history`));
		await pressButton('Delete');
		return { getQueuedUpload: () => storage.getItem(key) };
	}

	test('drops the queued uploads', async () => {
		const { getQueuedUpload } = await deleteHistory({});

		await screen.findByText(`Your ${subject} history was deleted`);
		expect(await getQueuedUpload()).toBeNull();
	});

	test('keeps the queued uploads when it fails', async () => {
		const { getQueuedUpload } = await deleteHistory(() =>
			Promise.reject(createErrorResponse(500, 'internal_error')),
		);

		await screen.findByText(/Something went wrong/);
		expect(await getQueuedUpload()).not.toBeNull();
	});
});

test('deleting the location history forgets the recent destinations', async () => {
	const key = `account:${USER_ID}:trips`;
	const state = { recentDestinations: [{ name: 'Clinic', lat: 43.6, lng: -79.4, kind: 'pin' }] };
	const { storage } = await renderApp({
		path: '/your-data',
		routes: { 'DELETE /me/locations': {} },
		beforeLaunch: (fakes) => fakes.storage.setItem(key, JSON.stringify({ state, version: 1 })),
	});

	await pressButton(/Delete location history/);
	await pressButton('Delete');

	await screen.findByText('Your location history was deleted');
	expect(await storage.getItem(key)).not.toContain('Clinic');
});
