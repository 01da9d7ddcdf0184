import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { buildFriend, buildProfile, TOKENS } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton, skipPermissionSteps, typeText } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const MAYA = buildFriend();
const PERSON = { id: MAYA.id, displayName: MAYA.displayName };
const NO_REQUESTS = { incoming: [], outgoing: [] };
const ACCEPT_ROUTE = `POST /friend-requests/${MAYA.id}/accept`;

const refuseWith = (status, code) => () => Promise.reject(createErrorResponse(status, code));

function renderSheet(requests, routes) {
	return renderApp({
		path: '/add-friend',
		routes: { 'GET /friend-requests': { ...NO_REQUESTS, ...requests }, ...routes },
	});
}

async function sendCode(text) {
	await typeText('Friend’s code', text);
	await pressButton('Send request');
}

describe('own code', () => {
	test('Copy puts the code on the clipboard', async () => {
		await renderSheet();

		await pressButton('Copy');

		expect(setStringAsync).toHaveBeenLastCalledWith('ABCD2345');
	});

	test('Share offers the invite link', async () => {
		const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
		await renderSheet();

		await pressButton('Share');

		expect(share.mock.lastCall[0].message).toContain('nearbeat://invite/ABCD2345');
	});

	test('a new code replaces it after a confirmation', async () => {
		await renderSheet({}, { 'POST /me/invite-code': buildProfile({ inviteCode: 'WXYZ6789' }) });

		await pressButton('Get a new code');
		await pressButton('Replace my code');

		expect(await screen.findByText('WXYZ 6789')).toBeOnTheScreen();
	});
});

describe('entering a code', () => {
	test('it sends a request with the normalized code', async () => {
		const { server } = await renderSheet(
			{},
			{ 'POST /friend-requests': { person: PERSON, state: 'pending' } },
		);

		await sendCode('wxyz-6789');

		await screen.findByText('Request sent to Maya.');
		expect(server.listRequests('POST /friend-requests')[0].body).toEqual({
			inviteCode: 'WXYZ6789',
		});
	});

	test('an unknown code stays in the field with its error', async () => {
		await renderSheet({}, { 'POST /friend-requests': refuseWith(404, 'invite_code_unknown') });

		await sendCode('WXYZ6789');

		await screen.findByText(/We couldn’t find that code/);
		expect(screen.getByLabelText('Friend’s code')).toHaveDisplayValue('WXYZ6789');
	});

	test('closing the sheet asks before discarding a typed code', async () => {
		await renderSheet();
		await typeText('Friend’s code', 'WXYZ');

		await pressButton('Close');
		await pressButton('Keep editing');

		expect(screen.getByLabelText('Friend’s code')).toHaveDisplayValue('WXYZ');
	});

	test('"Discard" closes the sheet', async () => {
		await renderSheet();
		await typeText('Friend’s code', 'WXYZ');

		await pressButton('Close');
		await pressButton('Discard');

		await waitFor(() => expect(screen.queryByLabelText('Friend’s code')).toBeNull());
	});

	test('a request that crosses theirs opens the sharing controls', async () => {
		const { server } = await renderSheet(
			{},
			{ 'POST /friend-requests': { person: PERSON, state: 'active' } },
		);
		server.routes['GET /circle'] = { friends: [MAYA] };

		await sendCode('WXYZ6789');

		expect(await screen.findByText('Sharing with Maya')).toBeOnTheScreen();
	});

	test('the free limit opens the paywall', async () => {
		const push = jest.spyOn(router, 'push');
		await renderSheet({}, { 'POST /friend-requests': refuseWith(403, 'friend_limit_reached') });

		await sendCode('WXYZ6789');

		await waitFor(() => expect(push).toHaveBeenLastCalledWith('/paywall?reason=friends'));
	});
});

describe('requests', () => {
	test('accepting opens the sharing controls', async () => {
		const { server } = await renderSheet({ incoming: [PERSON] }, { [ACCEPT_ROUTE]: {} });
		await screen.findByText('Wants to join your circle');
		server.routes['GET /friend-requests'] = NO_REQUESTS;
		server.routes['GET /circle'] = { friends: [MAYA] };

		await pressButton('Accept Maya');

		expect(await screen.findByText('Sharing with Maya')).toBeOnTheScreen();
	});

	test('accepting at the free limit opens the paywall', async () => {
		const push = jest.spyOn(router, 'push');
		await renderSheet(
			{ incoming: [PERSON] },
			{ [ACCEPT_ROUTE]: refuseWith(403, 'friend_limit_reached') },
		);

		await pressButton('Accept Maya');

		await waitFor(() => expect(push).toHaveBeenLastCalledWith('/paywall?reason=friends'));
	});

	test.each([
		['Decline Maya', { incoming: [PERSON] }],
		['Cancel request to Maya', { outgoing: [PERSON] }],
	])('"%s" removes the request', async (label, requests) => {
		const { server } = await renderSheet(requests);
		server.routes[`DELETE /friend-requests/${MAYA.id}`] = () => {
			server.routes['GET /friend-requests'] = NO_REQUESTS;
		};

		await pressButton(label);

		await waitFor(() => expect(screen.queryByText('Maya')).toBeNull());
	});

	test('a new request appears while the sheet is open', async () => {
		const { server } = await renderSheet();
		server.routes['GET /friend-requests'] = { ...NO_REQUESTS, incoming: [PERSON] };

		await server.emitEvent('requests:changed', { friendId: MAYA.id });

		expect(await screen.findByRole('button', { name: 'Accept Maya' })).toBeOnTheScreen();
	});
});

describe('invite link', () => {
	const path = '/invite/WXYZ6789';

	test('it fills the code without sending a request', async () => {
		const { server } = await renderApp({ path });

		expect(await screen.findByLabelText('Friend’s code')).toHaveDisplayValue('WXYZ6789');
		expect(server.listRequests('POST /friend-requests')).toEqual([]);
	});

	test('it waits for sign-in and onboarding', async () => {
		await renderApp({
			path,
			isSignedIn: false,
			routes: { 'POST /sign-in-codes': {}, 'POST /sessions': TOKENS },
		});
		await screen.findByText('You’re invited');

		await pressButton('Continue with email');
		await typeText('Email', 'alex@example.com');
		await pressButton('Send my code');
		await typeText('6-digit code', '123456');
		await skipPermissionSteps();

		expect(await screen.findByLabelText('Friend’s code')).toHaveDisplayValue('WXYZ6789');
	});

	test('it does not interrupt onboarding', async () => {
		await renderApp({ path, profile: { isOnboarded: false } });

		expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
	});
});
