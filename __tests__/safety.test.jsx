import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFriend } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

const pressSwitch = async (name) => fireEvent.press(await screen.findByRole('switch', { name }));

/** Opens the menu on the page of a friend, whom a block or a removal takes out of the circle. */
async function openMenu() {
	const friend = buildFriend();
	const friends = [friend];
	const message = { id: 'message-1', sequence: 1, senderId: friend.id, kind: 'text', body: 'Hey' };
	const app = await renderApp({
		path: `/friends/${friend.id}`,
		friends,
		routes: {
			[`PUT /blocks/${friend.id}`]: () => friends.pop(),
			[`DELETE /friends/${friend.id}`]: () => friends.pop(),
			'POST /reports': ({ body }) => body.shouldBlock && friends.pop(),
			[`GET /chats/${friend.id}/messages`]: {
				chat: { id: 'chat-1', friend, lastMessage: message, unreadCount: 0, friendReadSequence: 0 },
				messages: [message],
				hasMore: false,
			},
		},
	});
	await pressButton('More options for Maya');
	return { ...app, friend };
}

async function openReport() {
	const app = await openMenu();
	await pressButton('Report');
	fireEvent.press(await screen.findByRole('radio', { name: 'Spam' }));
	const listReports = () => app.server.listRequests('POST /reports').map(({ body }) => body);
	return { ...app, listReports };
}

describe.each([
	['blocking', 'Block', 'Block'],
	['removing', 'Remove friend', 'Remove'],
])('%s a friend', (_, menuLabel, confirmLabel) => {
	test('returns to a Circle without them', async () => {
		await openMenu();

		await pressButton(menuLabel);
		await pressButton(confirmLabel);

		expect(await screen.findByText('Add your first friend')).toBeOnTheScreen();
	});

	test('offline says that it failed', async () => {
		const { fakes } = await openMenu();
		await act(() => fakes.network.setHasNetwork(false));

		await pressButton(menuLabel);
		await pressButton(confirmLabel);

		expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
	});
});

describe('a report', () => {
	test('needs a reason', async () => {
		await openMenu();
		await pressButton('Report');

		await pressButton('Send report');

		expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
	});

	test('attaches no message and blocks nobody by default', async () => {
		const { friend, listReports } = await openReport();
		fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' Sells pills. ');

		await pressButton('Send report');

		await screen.findByText(/A moderator will look/);
		expect(listReports()).toEqual([
			{
				targetId: friend.id,
				reason: 'spam',
				note: 'Sells pills.',
				messageIds: [],
				shouldBlock: false,
			},
		]);
	});

	test('attaches the recent messages on request', async () => {
		const { listReports } = await openReport();

		await pressSwitch('Attach recent messages');
		await pressButton('Send report');

		await waitFor(() => expect(listReports()).toMatchObject([{ messageIds: ['message-1'] }]));
	});

	test('that blocks returns to a Circle without the friend', async () => {
		await openReport();

		await pressSwitch('Also block Maya');
		await pressButton('Send report');

		expect(await screen.findByText('Add your first friend')).toBeOnTheScreen();
	});

	test('over the rate limit still blocks', async () => {
		const { server } = await openReport();
		server.routes['POST /reports'] = () => Promise.reject(createErrorResponse(429, 'rate_limited'));

		await pressSwitch('Also block Maya');
		await pressButton('Send report');

		expect(await screen.findByText(/Maya is blocked, but your report wasn’t/)).toBeOnTheScreen();
	});

	test('that fails keeps the note', async () => {
		const { fakes } = await openReport();
		fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Sells pills.');
		await act(() => fakes.network.setHasNetwork(false));

		await pressButton('Send report');

		await screen.findByText(/Your report wasn’t sent/);
		expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Sells pills.');
	});

	test('is not discarded without a question', async () => {
		await openReport();

		await pressButton('Close');

		expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
	});
});

test('unblocking removes the person from the blocked list', async () => {
	const person = { ...buildFriend(), blockedAt: Date.now() };
	const routes = { 'GET /blocks': { people: [person] }, [`DELETE /blocks/${person.id}`]: {} };
	await renderApp({ path: '/blocked', routes });

	await pressButton('Unblock Maya');
	await pressButton('Unblock');

	expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
