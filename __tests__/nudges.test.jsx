import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Reanimated from 'react-native-reanimated';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { buildFriend, NOTHING_SHARED } from '@/jest/builders';
import { createFakeChat } from '@/jest/chatBuilders';
import { createErrorResponse } from '@/jest/fakeServer';
import { renderApp } from '@/jest/renderApp';

jest.mock('react-native-reanimated', () => {
	const actual = jest.requireActual('react-native-reanimated');
	return {
		__esModule: true,
		...actual,
		useReducedMotion: jest.fn(),
		withSequence: jest.fn(actual.withSequence),
	};
});

const NUDGE = { kind: 'nudge', body: undefined };

beforeEach(() => {
	Reanimated.useReducedMotion.mockReturnValue(false);
	Reanimated.withSequence.mockClear();
});

function buildSharingFriend(age = 2 * MINUTE_MS) {
	const heartRate = { value: 96, measuredAt: Date.now() - age };
	return buildFriend({ access: { heartRate: true }, heartRate });
}

async function renderChat(friend, chat = createFakeChat(friend)) {
	const app = await renderApp({
		path: `/chats/${friend.id}`,
		friends: [friend],
		routes: chat.routes,
	});
	await screen.findByLabelText('Message');
	return {
		...app,
		receiveNudge: () => app.server.emitEvent('nudge', chat.addFriendMessage(NUDGE)),
		listEffects: () => app.fakes.haptics.listPlayedEffects().map(({ effect }) => effect),
	};
}

const pressNudge = () => fireEvent.press(screen.getByRole('button', { name: 'Nudge Maya' }));

describe('sending a nudge', () => {
	test('adds it to the thread, with haptic feedback', async () => {
		const { listEffects } = await renderChat(buildFriend());

		pressNudge();

		expect(await screen.findByText('You nudged Maya')).toBeOnTheScreen();
		expect(listEffects()).toEqual(['success']);
	});

	test('says "Try again later" when the server limits it', async () => {
		const friend = buildFriend();
		const { server } = await renderChat(friend);
		server.routes[`POST /chats/${friend.id}/nudges`] = () => {
			throw createErrorResponse(429, 'nudge_rate_limited');
		};

		pressNudge();

		expect(await screen.findByText('Try again later')).toBeOnTheScreen();
	});

	test('is not queued while offline', async () => {
		const friend = buildFriend();
		const { fakes, server } = await renderChat(friend);
		await act(() => fakes.network.setHasNetwork(false));
		pressNudge();
		await screen.findByText(/You’re offline/);

		await act(() => fakes.network.setHasNetwork(true));
		await act(() => fakes.background.triggerWake());

		expect(server.listRequests(`POST /chats/${friend.id}/nudges`)).toEqual([]);
	});

	test('does not pulse the phone of the sender', async () => {
		const friend = buildFriend();
		const chat = createFakeChat(friend);
		const { server } = await renderChat(friend, chat);

		await server.emitEvent('nudge', { friendId: friend.id, message: chat.addMessage(NUDGE) });

		await screen.findByText('You nudged Maya');
		expect(screen.queryByLabelText('Dismiss')).toBeNull();
	});
});

describe('receiving a nudge', () => {
	test('shows the shared heart rate with its measurement time', async () => {
		const { receiveNudge } = await renderChat(buildSharingFriend());

		await receiveNudge();

		expect(await screen.findByText('96 bpm')).toBeOnTheScreen();
		expect(screen.getByText('measured 2 min ago')).toBeOnTheScreen();
	});

	test('marks a reading from days ago as the last one', async () => {
		const { receiveNudge } = await renderChat(buildSharingFriend(3 * DAY_MS));

		await receiveNudge();

		expect(await screen.findByText('last reading · 3 days ago')).toBeOnTheScreen();
	});

	test('pulses without a value when heart rate is not shared', async () => {
		const { listEffects, receiveNudge } = await renderChat(buildFriend());

		await receiveNudge();

		await waitFor(() => expect(listEffects()).toEqual(['pulse', 'pulse']));
		expect(screen.queryByText(/bpm/)).toBeNull();
	});

	test('hides the value as soon as sharing stops', async () => {
		const friend = buildSharingFriend();
		const { receiveNudge, server } = await renderChat(friend);
		await receiveNudge();
		await screen.findByText('96 bpm');
		server.routes['GET /circle'] = () => new Promise(() => {});

		await server.emitEvent('policy:changed', { friendId: friend.id, access: NOTHING_SHARED });

		await waitFor(() => expect(screen.queryByText(/bpm/)).toBeNull());
	});

	test('plays when its chat is opened later', async () => {
		const friend = buildSharingFriend();
		const chat = createFakeChat(friend);
		chat.addFriendMessage(NUDGE);

		await renderChat(friend, chat);

		expect(await screen.findByText('Maya sent a heartbeat')).toBeOnTheScreen();
	});

	test.each([
		{ isMotionReduced: false, isAnimated: true },
		{ isMotionReduced: true, isAnimated: false },
	])(
		'with reduced motion $isMotionReduced, animation is $isAnimated',
		async ({ isMotionReduced, isAnimated }) => {
			Reanimated.useReducedMotion.mockReturnValue(isMotionReduced);
			const { listEffects, receiveNudge } = await renderChat(buildSharingFriend());

			await receiveNudge();

			await waitFor(() => expect(listEffects()).toContain('pulse'));
			expect(Reanimated.withSequence.mock.calls.length > 0).toBe(isAnimated);
		},
	);
});
