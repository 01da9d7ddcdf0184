import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import * as personSummary from '@/components/circle/PersonSummary';
import { HOUR_MS } from '@/constants/time';
import { buildFriend, buildProfile, NOTHING_SHARED, USER_ID } from '@/jest/builders';
import { buildHistory, buildPoint, buildReading, TODAY } from '@/jest/readingBuilders';
import { renderApp } from '@/jest/renderApp';
import { answerHistory, renderFriendPage } from '@/jest/renderFriendPage';

afterEach(() => jest.restoreAllMocks());

function emitReading({ server, friend }, ...fields) {
	return server.emitEvent('reading:new', { friendId: friend.id, ...buildReading(...fields) });
}

async function readStoredCache({ fakes, storage }) {
	await act(() => fakes.background.triggerWake());
	const keys = await storage.getAllKeys();
	return storage.getItem(keys.find((key) => key.endsWith('cache')));
}

async function revokeAccess({ server, friend }, access) {
	server.routes['GET /circle'] = { friends: [buildFriend({ id: friend.id, access })] };
	await server.emitEvent('policy:changed', {
		friendId: friend.id,
		access: { ...NOTHING_SHARED, ...access },
	});
}

describe('with 200 friends, one new reading', () => {
	async function renderLargeCircle() {
		const friends = Array.from({ length: 200 }, (_, index) =>
			buildFriend({ displayName: `Friend ${100 + index}`, access: { heartRate: true } }),
		);
		const { fakes, server } = await renderApp({ friends });
		await screen.findByText('Friend 102');
		await act(() => fakes.background.triggerWake());
		return { server, friend: friends[2] };
	}

	test('re-renders one card', async () => {
		const renderSummary = jest.spyOn(personSummary, 'PersonSummary');
		const app = await renderLargeCircle();
		renderSummary.mockClear();

		await emitReading(app, 'hr', 88);

		await screen.findByLabelText(/^88 bpm/);
		expect(renderSummary.mock.calls.map(([{ person }]) => person.id)).toEqual([app.friend.id]);
	});

	test('sends no request', async () => {
		const app = await renderLargeCircle();
		const requestCount = app.server.requests.length;

		await emitReading(app, 'hr', 88);

		await screen.findByLabelText(/^88 bpm/);
		expect(app.server.requests.slice(requestCount)).toEqual([]);
	});
});

test('an older heart rate does not replace the latest', async () => {
	const app = await renderFriendPage();
	await screen.findByText('8,412 today');

	await emitReading(app, 'hr', 99, { measuredAt: Date.now() - HOUR_MS });
	await emitReading(app, 'steps', 9000);

	await screen.findByText('9,000 today');
	expect(screen.getByText('72 bpm')).toBeOnTheScreen();
});

test('a reading survives an older response that was in flight', async () => {
	let resolveResponse;
	const response = new Promise((resolve) => (resolveResponse = resolve));
	const app = await renderFriendPage({ answerLatest: () => response });
	await screen.findByText('72 bpm');

	await emitReading(app, 'steps', 9000);
	await act(async () => resolveResponse({ today: TODAY, readings: [] }));

	expect(await screen.findByText('9,000 today')).toBeOnTheScreen();
});

test('a new reading refetches the chart on screen', async () => {
	const app = await renderFriendPage();
	await screen.findByLabelText(/52 to 148 bpm/);
	app.server.routes[app.historyRoute] = buildHistory(7, [buildPoint(TODAY, 52, 160)]);

	await emitReading(app, 'hr', 160);

	expect(await screen.findByLabelText(/52 to 160 bpm/)).toBeOnTheScreen();
});

test('a deleted latest reading disappears', async () => {
	const { server, friend, latestRoute } = await renderFriendPage();
	await screen.findByText('8,412 today');
	server.routes[latestRoute] = { today: TODAY, readings: [] };

	await server.emitEvent('readings:changed', {
		friendId: friend.id,
		types: ['steps'],
		isLatestStale: true,
	});

	await waitFor(() => expect(screen.queryByText('8,412 today')).toBeNull());
});

test('a late event does not restore revoked vitals', async () => {
	const app = await renderFriendPage();
	await screen.findByText('8,412 today');
	await revokeAccess(app, { heartRate: true });

	await emitReading(app, 'steps', 9000);

	expect(await readStoredCache(app)).not.toContain('"type":"steps"');
});

test('a late event does not restore a revoked heart rate', async () => {
	const app = await renderFriendPage({ readings: [buildReading('hr', 72)] });
	await screen.findByLabelText(/^Heart rate chart/);
	await revokeAccess(app, { vitals: true });

	await emitReading(app, 'hr', 99, { measuredAt: Date.now() });

	expect(await readStoredCache(app)).not.toMatch(/"hr"|"value":(72|99)/);
});

test('a cached 90-day chart is deleted when the window shrinks', async () => {
	const app = await renderFriendPage({ historyDays: 90 });
	await userEvent.press(await screen.findByRole('radio', { name: '90 days' }));
	await screen.findByLabelText(/90-day range/);
	app.server.routes['GET /circle'] = { friends: [{ ...app.friend, historyDays: 7 }] };

	await app.server.emitEvent('friend:changed', { friendId: app.friend.id });

	await screen.findByLabelText(/7-day range/);
	expect(await readStoredCache(app)).not.toContain('quarter');
});

test('the own 90-day chart is deleted when Plus ends', async () => {
	const app = await renderApp({
		path: '/health',
		profile: { plan: 'plus' },
		routes: {
			[`GET /users/${USER_ID}/readings/latest`]: {
				today: TODAY,
				readings: [buildReading('hr', 66)],
			},
			[`GET /users/${USER_ID}/history`]: answerHistory,
		},
	});
	await userEvent.press(await screen.findByRole('radio', { name: '90 days' }));
	await screen.findByLabelText(/90-day range/);
	app.server.routes['GET /me'] = buildProfile({ plan: 'free' });

	await app.server.emitEvent('profile:changed', {});

	await screen.findByLabelText(/7-day range/);
	expect(await readStoredCache(app)).not.toContain('quarter');
});
