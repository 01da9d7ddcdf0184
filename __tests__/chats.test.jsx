import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/constants/time';
import { buildFriend } from '@/jest/builders';
import { createFakeChat } from '@/jest/chatBuilders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton, typeText } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

let friend;
let chat;
let sendRoute;

beforeEach(() => {
	friend = buildFriend();
	chat = createFakeChat(friend);
	sendRoute = `POST /chats/${friend.id}/messages`;
});

const renderChats = (options) =>
	renderApp({ path: '/chats', friends: [friend], routes: chat.routes, ...options });
const renderThread = (options) => renderChats({ path: `/chats/${friend.id}`, ...options });
const goOffline = ({ network }) => network.setHasNetwork(false);

async function sendText(text) {
	await typeText('Message', text);
	await pressButton('Send');
}

function refuseWith(status, code) {
	return () => {
		throw createErrorResponse(status, code);
	};
}

async function readStoredText(storage) {
	const keys = await storage.getAllKeys();
	return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

describe('the Chats tab', () => {
	test('shows the last message and the unread count', async () => {
		chat.addFriendMessage({ body: 'Two exams down' });
		chat.addFriendMessage({ body: 'Climbing?' });

		await renderChats();

		expect(await screen.findByLabelText(/^Maya, 2 unread, Climbing\?/)).toBeOnTheScreen();
	});

	test('counts a new message on the tab', async () => {
		const { server } = await renderChats({ path: undefined });

		await server.emitEvent('message:new', chat.addFriendMessage());

		expect(await screen.findByLabelText('Chats, 1 unread')).toBeOnTheScreen();
	});

	test('clears the unread count when another device reads the chat', async () => {
		const event = chat.addFriendMessage();
		const { server } = await renderChats();
		await screen.findByLabelText('Chats, 1 unread');

		await server.emitEvent('message:read', { ...event, unreadCount: 0, sequence: 1, readAt: 1 });

		expect(await screen.findByLabelText(/^Maya, Hello/)).toBeOnTheScreen();
	});

	test('shows a draft in place of the last message', async () => {
		await renderThread();
		await typeText('Message', 'About Sunday');

		await act(async () => router.replace('/chats'));

		expect(await screen.findByLabelText('Maya, Draft, About Sunday')).toBeOnTheScreen();
	});

	test('offers to add a friend when there is no chat', async () => {
		await renderApp({ path: '/chats' });

		expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
	});
});

describe('a thread', () => {
	test('separates days', async () => {
		chat.addMessage({ createdAt: Date.now() - 30 * DAY_MS });
		chat.addMessage();

		await renderThread();

		expect(await screen.findAllByText(/\d:\d\d/)).toHaveLength(2);
	});

	test('sends a receipt for the messages it shows', async () => {
		chat.addFriendMessage();

		await renderThread();

		await waitFor(() => expect(chat.messages[0].readAt).toBeDefined());
	});

	test('shows when the friend reads a message', async () => {
		chat.addMessage();
		const { server } = await renderThread();
		await screen.findByText('Delivered');
		chat.messages[0].readAt = Date.now();

		await server.emitEvent('message:read', {
			friendId: friend.id,
			readerId: friend.id,
			sequence: 1,
			readAt: Date.now(),
			unreadCount: 0,
		});

		expect(await screen.findByText(/^Read /)).toBeOnTheScreen();
	});

	test('fetches a message whose event was missed', async () => {
		const { server } = await renderThread();
		await screen.findByText('Say hello');
		chat.addFriendMessage({ body: 'Missed' });

		await server.emitEvent('message:new', chat.addFriendMessage());

		expect(await screen.findByText('Missed')).toBeOnTheScreen();
	});

	test('keeps a message that arrives during an older request', async () => {
		const threadRoute = `GET /chats/${friend.id}/messages`;
		const emptyPage = chat.routes[threadRoute]({ params: {} });
		const { server } = await renderChats();
		await screen.findByText('Say hello');
		let sendResponse;
		server.routes[threadRoute] = () => new Promise((resolve) => (sendResponse = resolve));
		await act(async () => router.push(`/chats/${friend.id}`));

		await server.emitEvent('message:new', chat.addFriendMessage({ body: 'Just now' }));
		await act(async () => sendResponse(emptyPage));

		expect(await screen.findByText('Just now')).toBeOnTheScreen();
	});

	test('opens offline although it was never opened before', async () => {
		chat.addFriendMessage({ body: 'See you there' });
		const { fakes, relaunch } = await renderChats();
		await act(() => fakes.background.triggerWake());

		await relaunch({ path: `/chats/${friend.id}`, beforeLaunch: goOffline });

		expect(await screen.findByText('See you there')).toBeOnTheScreen();
	});

	test('is replaced after a new friendship with the same person', async () => {
		chat.addMessage({ body: 'From before' });
		const { fakes, server, storage } = await renderChats();
		await act(() => fakes.background.triggerWake());
		Object.assign(server.routes, createFakeChat(friend).routes);

		await act(() => fakes.background.triggerWake());

		expect(await readStoredText(storage)).not.toContain('From before');
	});
});

describe('the composer', () => {
	test('sends trimmed text', async () => {
		await renderThread();

		await sendText('  On my way \n');

		await screen.findByText('Delivered');
		expect(chat.messages).toMatchObject([{ kind: 'text', body: 'On my way' }]);
	});

	test('sends a reaction', async () => {
		await renderThread();

		await pressButton('Send a thumbs up');

		await waitFor(() => expect(chat.messages).toMatchObject([{ kind: 'reaction', body: '👍' }]));
	});

	test('does not send whitespace', async () => {
		await renderThread();

		await typeText('Message', ' \n\u200b');

		expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
	});

	test('counts a family emoji as one of the 1,000 characters', async () => {
		await renderThread();

		await typeText('Message', '👨‍👩‍👧‍👦'.repeat(1000));

		expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
	});

	test('says by how much a message is too long', async () => {
		await renderThread();

		await typeText('Message', 'a'.repeat(1002));

		expect(screen.getByText('Too long by 2 characters')).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
	});

	test('keeps its draft across a relaunch', async () => {
		const { relaunch } = await renderThread();
		await typeText('Message', 'Half a thought');

		await relaunch();

		expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
	});
});

describe('an unsent message', () => {
	test('is delivered in order after a relaunch', async () => {
		const { fakes, relaunch } = await renderThread();
		await act(() => goOffline(fakes));
		await sendText('First');
		await sendText('Second');
		await waitFor(() => expect(screen.getAllByText('Queued')).toHaveLength(2));
		chat = createFakeChat(friend);

		const relaunchedApp = await relaunch({ routes: chat.routes });
		await act(() => relaunchedApp.fakes.network.setHasNetwork(true));

		await waitFor(() => expect(chat.messages.map(({ body }) => body)).toEqual(['First', 'Second']));
	});

	test('can be sent again after a refusal', async () => {
		const { server } = await renderThread();
		server.routes[sendRoute] = refuseWith(409, 'message_id_conflict');
		await sendText('Once more');
		await screen.findByText('Not sent');
		server.routes[sendRoute] = chat.routes[sendRoute];

		await pressButton('Try again');

		await screen.findByText('Delivered');
		expect(screen.getAllByText('Once more')).toHaveLength(1);
	});

	test('can be deleted after a refusal', async () => {
		const { server } = await renderThread();
		server.routes[sendRoute] = refuseWith(422, 'validation_failed');
		await sendText('Refused');

		await pressButton('Delete');

		await waitFor(() => expect(screen.queryByText('Refused')).toBeNull());
	});

	test('fails visibly after a block', async () => {
		const { server } = await renderThread();
		server.routes[sendRoute] = refuseWith(404, 'friend_not_found');

		await sendText('Too late');

		expect(await screen.findByText(/Your message wasn’t sent/)).toBeOnTheScreen();
	});
});

describe('the Friend page', () => {
	const renderFriendPage = () => renderChats({ path: `/friends/${friend.id}` });

	test('opens the chat', async () => {
		await renderFriendPage();

		await pressButton('Message');

		expect(await screen.findByLabelText('Nudge Maya')).toBeOnTheScreen();
	});

	test('sends a reaction', async () => {
		await renderFriendPage();

		await pressButton('React');
		await pressButton('Send a heart');

		await waitFor(() => expect(chat.messages).toMatchObject([{ kind: 'reaction', body: '❤️' }]));
	});

	test('sends a nudge', async () => {
		await renderFriendPage();

		await pressButton('Nudge');

		expect(await screen.findByText('You nudged Maya')).toBeOnTheScreen();
	});
});

describe('after a removal', () => {
	async function removeFriend(server) {
		server.routes['GET /circle'] = { friends: [] };
		server.routes['GET /chats'] = refuseWith(500, 'internal_error');
		await server.emitEvent('friend:removed', { friendId: friend.id });
	}

	test('storage has no message, draft or queued text', async () => {
		chat.addFriendMessage({ body: 'Received secret' });
		const { fakes, server, storage } = await renderThread();
		server.routes[sendRoute] = refuseWith(500, 'internal_error');
		await sendText('Queued secret');
		await typeText('Message', 'Draft secret');
		await act(() => fakes.background.triggerWake());

		await removeFriend(server);
		await act(() => fakes.background.triggerWake());

		expect(await readStoredText(storage)).not.toContain('secret');
	});

	test('a late event does not bring the chat back', async () => {
		const { server } = await renderChats();
		await screen.findByText('Say hello');
		await removeFriend(server);

		await server.emitEvent('message:new', chat.addFriendMessage());

		expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
	});
});
