import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { buildFriend, USER_ID } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { applyPolicyChange } from '@/lib/sharing';

async function openSharing(friendFields, options) {
	const friend = buildFriend(friendFields);
	const route = `PATCH /friends/${friend.id}/sharing`;
	const heartRate = { type: 'hr', value: 66, measuredAt: Date.now() - 5 * MINUTE_MS };
	const app = await renderApp({
		path: `/friends/${friend.id}/sharing`,
		friends: [friend],
		routes: {
			[`GET /users/${USER_ID}/readings/latest`]: { today: '2026-03-03', readings: [heartRate] },
			[route]({ body: { expectedUpdatedAt, ...change } }) {
				const updatedAt = friend.policy.updatedAt + 1;
				friend.policy = { ...applyPolicyChange(friend.policy, change), updatedAt };
				return friend.policy;
			},
		},
		...options,
	});
	await screen.findByText('What Maya sees right now');
	const listChanges = () => app.server.listRequests(route).map(({ body }) => body);
	return { ...app, friend, listChanges, route };
}

const getSwitch = (name) => screen.getByRole('switch', { name });

test('one tap turns a type on without an end time', async () => {
	const { listChanges } = await openSharing();

	fireEvent.press(getSwitch('Vitals'));

	await waitFor(() => expect(listChanges()).toEqual([{ vitals: true, expectedUpdatedAt: 1 }]));
	expect(getSwitch('Vitals')).toBeChecked();
});

test('the card shows the heart rate that the friend sees', async () => {
	await openSharing({ policy: { heartRate: true } });

	expect(await screen.findByLabelText('66 bpm · 5 min ago')).toBeOnTheScreen();
});

test('the card does not deny a heart rate that only a friend with Plus can see', async () => {
	await openSharing(
		{ policy: { heartRate: true }, historyDays: 90 },
		{
			routes: { [`GET /users/${USER_ID}/readings/latest`]: { today: '2026-03-03', readings: [] } },
		},
	);

	expect(await screen.findByText('Latest heart rate')).toBeOnTheScreen();
});

test('a change on another device shows without a refetch', async () => {
	const { friend, server } = await openSharing();
	server.routes['GET /circle'] = () => new Promise(() => {});
	const policy = { ...friend.policy, vitals: true, updatedAt: 2 };

	await server.emitEvent('sharing:changed', { friendId: friend.id, policy });

	await waitFor(() => expect(getSwitch('Vitals')).toBeChecked());
});

test('a queued restriction is still sent after the friend is suspended', async () => {
	const { fakes, friend, route, server } = await openSharing({ policy: { vitals: true } });
	server.routes[route] = () => Promise.reject(createErrorResponse(503, 'unavailable'));
	fireEvent.press(getSwitch('Vitals'));
	await screen.findByText('Not saved yet');
	await server.emitEvent('friend:removed', { friendId: friend.id });
	server.routes[route] = jest.fn(() => friend.policy);

	await act(() => fakes.background.triggerWake());

	expect(server.routes[route]).toHaveBeenCalledTimes(1);
});

test('the card hides a shared type while sharing is paused', async () => {
	await openSharing({ policy: { location: true } }, { profile: { isSharingPaused: true } });

	expect(screen.getByText('No location')).toBeOnTheScreen();
});

test('the card keeps showing a type until the server has turned it off', async () => {
	const { fakes } = await openSharing({ policy: { location: true } });
	await act(() => fakes.network.setHasNetwork(false));

	fireEvent.press(getSwitch('Location'));

	await screen.findByText('Not saved yet');
	expect(screen.getByText('Precise location')).toBeOnTheScreen();
});

test('a change that the server fails to save is marked', async () => {
	const { route, server } = await openSharing({ policy: { vitals: true } });
	server.routes[route] = () => Promise.reject(createErrorResponse(500, 'internal_error'));

	fireEvent.press(getSwitch('Vitals'));

	expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
});

test('turning on offline is refused', async () => {
	const { fakes } = await openSharing();
	await act(() => fakes.network.setHasNetwork(false));

	fireEvent.press(getSwitch('Heart rate'));

	expect(await screen.findByText(/Turning sharing on needs a connection/)).toBeOnTheScreen();
	expect(getSwitch('Heart rate')).not.toBeChecked();
});

test('turning on is refused after a change on another device', async () => {
	const { route, server } = await openSharing();
	server.routes[route] = () => Promise.reject(createErrorResponse(409, 'policy_changed'));

	fireEvent.press(getSwitch('Trips'));

	expect(await screen.findByText(/changed on another device/)).toBeOnTheScreen();
	expect(getSwitch('Trips')).not.toBeChecked();
});

test('a switch shows off when tapped again while its request is in flight', async () => {
	const { route, server } = await openSharing();
	server.routes[route] = () => new Promise(() => {});
	fireEvent.press(getSwitch('Vitals'));
	await waitFor(() => expect(getSwitch('Vitals')).toBeChecked());

	fireEvent.press(getSwitch('Vitals'));

	await waitFor(() => expect(getSwitch('Vitals')).not.toBeChecked());
});

test('choosing an hour sends the end time', async () => {
	const { listChanges } = await openSharing({ policy: { heartRate: true } });
	const earliestEnd = Date.now() + HOUR_MS;

	await pressButton('Heart rate time limit: Until turned off');
	await pressButton('For an hour');

	await waitFor(() => expect(listChanges()).toHaveLength(1));
	expect(listChanges()[0].endsAt).toBeGreaterThanOrEqual(earliestEnd);
	expect(listChanges()[0].endsAt).toBeLessThanOrEqual(Date.now() + HOUR_MS);
});

test('approximate can be chosen before location is on', async () => {
	const { listChanges } = await openSharing();

	await pressButton('Location precision: Precise');
	await pressButton('Approximate');

	await waitFor(() => expect(listChanges()).toEqual([{ isLocationApproximate: true }]));
});

test('"Stop sharing everything" turns all four types off', async () => {
	const { listChanges } = await openSharing({ policy: { heartRate: true, trips: true } });

	await pressButton('Stop sharing everything');

	await waitFor(() =>
		expect(listChanges()).toEqual([
			{ heartRate: false, vitals: false, location: false, trips: false },
		]),
	);
});

test.each([
	[7, /look back 7 days, or 90 if either of you has Plus\./],
	[90, /look back 90 days\./],
])('the note states a history window of %i days', async (historyDays, expected) => {
	await openSharing({ historyDays });

	expect(screen.getByText(expected)).toBeOnTheScreen();
});
