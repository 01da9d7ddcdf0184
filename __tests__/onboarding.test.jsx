import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { BackHandler } from 'react-native';

import { buildProfile, TOKENS } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton, skipPermissionSteps, typeText } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

afterEach(() => jest.restoreAllMocks());

function renderNewAccount() {
	let profile = buildProfile({ displayName: 'New member', isOnboarded: false });
	return renderApp({
		routes: {
			'GET /me': () => profile,
			'PATCH /me': ({ body }) => (profile = { ...profile, ...body }),
		},
	});
}

async function skipToDisclaimer() {
	await pressButton('Not now');
	await skipPermissionSteps();
	await screen.findByText('Not a medical device');
}

async function signInAgain() {
	const app = await renderApp({
		isSignedIn: false,
		routes: { 'POST /sign-in-codes': {}, 'POST /sessions': TOKENS },
	});
	await pressButton('Continue with email');
	await typeText('Email', 'alex@example.com');
	await pressButton('Send my code');
	await typeText('6-digit code', '123456');
	await screen.findByLabelText('Step 1 of 3');
	return app;
}

test('the name step leaves the server’s default name out of the field', async () => {
	const userModel = readFileSync('server/nearbeat/models/users.py', 'utf8');
	const [, displayName] = userModel.match(/display_name:.*default="(.+)"/);

	await renderApp({ profile: { displayName, isOnboarded: false } });

	expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('the name step saves the trimmed name and moves on', async () => {
	const { server } = await renderNewAccount();

	await typeText('Name', '  Sam ');
	await pressButton('Continue');

	await screen.findByLabelText('Step 2 of 5');
	expect(server.listRequests('PATCH /me')[0].body).toEqual({ displayName: 'Sam' });
});

test('a blank name is refused beside the field', async () => {
	await renderNewAccount();

	await pressButton('Continue');

	expect(await screen.findByText('Enter a name your friends know.')).toBeOnTheScreen();
});

test('a typed name cannot be skipped by accident', async () => {
	await renderNewAccount();

	fireEvent.changeText(await screen.findByLabelText('Name'), 'Sam');

	await waitFor(() => expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull());
});

test('going back to the name step shows the saved name', async () => {
	await renderNewAccount();
	await typeText('Name', 'Sam');
	await pressButton('Continue');

	await pressButton('Back');

	expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sam');
});

test('the Android back button returns to the previous step', async () => {
	await renderNewAccount();
	const addListener = jest.spyOn(BackHandler, 'addEventListener');
	await pressButton('Not now');
	const [, handleBackPress] = addListener.mock.lastCall;

	await act(async () => handleBackPress());

	expect(screen.getByLabelText('Step 1 of 5')).toBeOnTheScreen();
});

test('skipping every step and confirming the disclaimer opens the circle', async () => {
	const { server } = await renderNewAccount();
	await skipToDisclaimer();

	await pressButton('I understand');

	expect(await screen.findByText('Add your first friend')).toBeOnTheScreen();
	expect(server.listRequests('PATCH /me').map(({ body }) => body)).toEqual([{ isOnboarded: true }]);
});

test('the disclaimer stays when finishing fails', async () => {
	const { server } = await renderNewAccount();
	await skipToDisclaimer();
	server.routes['PATCH /me'] = () => Promise.reject(createErrorResponse(500, 'internal_error'));

	await pressButton('I understand');

	await screen.findByText('Something went wrong. Please try again.');
	expect(screen.getByRole('button', { name: 'I understand' })).toBeEnabled();
});

test('an existing account on a new phone is asked only for its permissions', async () => {
	await signInAgain();

	await skipPermissionSteps();

	expect(await screen.findByText('Add your first friend')).toBeOnTheScreen();
});

test('unfinished permission steps return after a relaunch', async () => {
	const { relaunch } = await signInAgain();

	await relaunch();

	expect(await screen.findByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test('finished permission steps do not return after a relaunch', async () => {
	const { relaunch } = await signInAgain();
	await skipPermissionSteps();
	await screen.findByText('Add your first friend');

	await relaunch();

	expect(await screen.findByText('Add your first friend')).toBeOnTheScreen();
});
