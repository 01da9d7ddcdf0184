import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildFriend } from '@/jest/builders';
import { buildNotification, createFakeChat } from '@/jest/chatBuilders';
import { renderApp } from '@/jest/renderApp';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledgements';

let friend;
let notification;

beforeEach(() => {
	AppState.currentState = 'active';
	friend = buildFriend();
	notification = buildNotification(friend);
});

function renderPhone(options) {
	const routes = {
		...createFakeChat(friend).routes,
		[ACKNOWLEDGE_ROUTE]: {},
		'PUT /me/device': {},
	};
	return renderApp({ friends: [friend], routes, ...options });
}

const triggerWake = (fakes) => act(() => fakes.background.triggerWake());

async function renderWithNotification() {
	const app = await renderPhone();
	await triggerWake(app.fakes);
	await app.server.emitEvent('notification:new', notification);
	await waitFor(() => expect(app.fakes.push.listPresented()).toEqual([notification]));
	return app;
}

test('the installation is registered with its platform', async () => {
	const { fakes, server } = await renderPhone();

	await triggerWake(fakes);

	expect(server.listRequests('PUT /me/device')[0].body).toEqual({
		pushToken: expect.any(String),
		platform: fakes.push.platform,
	});
});

test('a pending notification is presented at a wake-up', async () => {
	const { fakes, server } = await renderPhone();
	server.routes['GET /notifications'] = { notifications: [notification] };

	await triggerWake(fakes);

	expect(fakes.push.listPresented()).toEqual([notification]);
});

test('a newer message replaces the notification of the same chat', async () => {
	const { fakes, server } = await renderWithNotification();
	const newerNotification = buildNotification(friend);

	await server.emitEvent('notification:new', newerNotification);

	await waitFor(() => expect(fakes.push.listPresented()).toEqual([newerNotification]));
});

test('a notification of the open chat is acknowledged but not presented', async () => {
	const { fakes, server } = await renderPhone({ path: `/chats/${friend.id}` });
	await screen.findByLabelText('Message');

	await server.emitEvent('notification:new', notification);

	await waitFor(() => expect(server.listRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1));
	expect(fakes.push.listPresented()).toEqual([]);
});

test('a notification of the open chat is presented while the app is in the background', async () => {
	AppState.currentState = 'background';
	const { fakes, server } = await renderPhone({ path: `/chats/${friend.id}` });
	await screen.findByLabelText('Message');

	await server.emitEvent('notification:new', notification);

	await waitFor(() => expect(fakes.push.listPresented()).toEqual([notification]));
});

test('a trip of the friend in the open chat is presented', async () => {
	const { fakes, server } = await renderPhone({ path: `/chats/${friend.id}` });
	await screen.findByLabelText('Message');

	await server.emitEvent('notification:new', buildNotification(friend, { kind: 'tripStarted' }));

	await waitFor(() => expect(fakes.push.listPresented()).toHaveLength(1));
});

test('a tap opens the chat', async () => {
	const { fakes } = await renderWithNotification();

	await act(() => fakes.push.tapNotification(notification.id));

	expect(await screen.findByLabelText('Nudge Maya')).toBeOnTheScreen();
});

test('a tap that launches the app opens the chat', async () => {
	const { relaunch } = await renderWithNotification();

	await relaunch({ beforeLaunch: ({ push }) => push.tapNotification(notification.id) });

	expect(await screen.findByLabelText('Nudge Maya')).toBeOnTheScreen();
});

test('onboarding requests the permission and moves on', async () => {
	const { fakes } = await renderPhone({
		profile: { isOnboarded: false },
		beforeLaunch: ({ push }) => push.setPermission('undetermined'),
	});
	for (const stepNumber of [1, 2, 3]) {
		await screen.findByLabelText(`Step ${stepNumber} of 5`);
		fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
	}

	fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));

	await screen.findByLabelText('Step 5 of 5');
	expect(await fakes.push.getPermission()).toBe('granted');
});

describe('a presented notification is dismissed', () => {
	test('when another device reads the chat', async () => {
		const { fakes, server } = await renderWithNotification();

		await server.emitEvent('message:read', { friendId: friend.id, unreadCount: 0, sequence: 1 });

		await waitFor(() => expect(fakes.push.listPresented()).toEqual([]));
	});

	test('when its person has left the circle, also without an event', async () => {
		const { fakes, server } = await renderWithNotification();
		server.routes['GET /circle'] = { friends: [] };

		await triggerWake(fakes);

		await waitFor(() => expect(fakes.push.listPresented()).toEqual([]));
	});

	test('at sign-out', async () => {
		const { fakes, server } = await renderWithNotification();

		await act(async () => server.revokeSession());

		await waitFor(() => expect(fakes.push.listPresented()).toEqual([]));
	});
});

describe('when a friend stops sharing', () => {
	async function revokeAfterNotification(type, kind) {
		friend.access = { ...friend.access, heartRate: true, trips: true };
		notification = buildNotification(friend, { kind });
		const { fakes, server } = await renderWithNotification();
		const access = { ...friend.access, [type]: false };
		server.routes['GET /circle'] = { friends: [{ ...friend, access }] };
		await server.emitEvent('policy:changed', { friendId: friend.id, access });
		await triggerWake(fakes);
		return fakes.push;
	}

	test.each([
		['trips', 'tripStarted'],
		['heartRate', 'hrHigh'],
	])('%s, a presented %s notification is dismissed', async (type, kind) => {
		const push = await revokeAfterNotification(type, kind);

		await waitFor(() => expect(push.listPresented()).toEqual([]));
	});

	test.each([
		['trips', 'hrHigh'],
		['trips', 'tripEnded'],
		['heartRate', 'message'],
	])('%s, a presented %s notification remains', async (type, kind) => {
		const push = await revokeAfterNotification(type, kind);

		expect(push.listPresented()).toEqual([notification]);
	});
});

test('a response in flight leaves no notification of a person who was just blocked', async () => {
	const { fakes, server } = await renderPhone();
	await triggerWake(fakes);
	server.routes['GET /notifications'] = async () => {
		await server.emitEvent('friend:removed', { friendId: friend.id });
		return { notifications: [notification] };
	};

	await triggerWake(fakes);

	await waitFor(() => expect(fakes.push.listPresented()).toEqual([]));
});

test('a notification that is being presented at sign-out is dismissed', async () => {
	const { fakes, server } = await renderPhone();
	await triggerWake(fakes);
	const { present } = fakes.push;
	let finishPresenting;
	fakes.push.present = () =>
		new Promise((resolve) => {
			finishPresenting = () => resolve(present(notification));
		});
	await server.emitEvent('notification:new', notification);
	await act(async () => server.revokeSession());

	await act(async () => finishPresenting());

	await waitFor(() => expect(fakes.push.listPresented()).toEqual([]));
});

test('six overlapping wake-ups share the request for pending notifications', async () => {
	const { fakes, server } = await renderPhone();
	await triggerWake(fakes);
	server.routes['GET /notifications'] = jest.fn(() => ({ notifications: [] }));

	await act(() => Promise.all(Array.from({ length: 6 }, fakes.background.triggerWake)));

	expect(server.routes['GET /notifications']).toHaveBeenCalledTimes(1);
});
