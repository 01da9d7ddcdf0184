import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Appearance, Linking } from 'react-native';

import { buildFriend } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { TOKENS_KEY } from '@/stores/session';

const SIGN_OUT_ROUTE = 'DELETE /sessions/current';
const MAYA = buildFriend({ policy: { heartRate: true } });
const SHARING_ROUTE = `PATCH /friends/${MAYA.id}/sharing`;

const failRequest = () => Promise.reject(createErrorResponse(503, 'unavailable'));
const findWelcomeScreen = () => screen.findByText('Continue with email');

function renderSettings(routes) {
	return renderApp({
		path: '/settings',
		friends: [MAYA],
		routes: { [SIGN_OUT_ROUTE]: {}, ...routes },
	});
}

async function renderWithUnsentChange() {
	const app = await renderSettings({ [SHARING_ROUTE]: failRequest });
	await act(async () => router.push(`/friends/${MAYA.id}/sharing`));
	fireEvent.press(await screen.findByRole('switch', { name: 'Heart rate' }));
	await waitFor(() => expect(app.server.listRequests(SHARING_ROUTE)).not.toEqual([]));
	await pressButton('Back');
	return app;
}

async function confirmSignOut() {
	await pressButton('Sign out');
	await screen.findByText('Sign out?');
	await pressButton('Sign out');
}

test('the chosen theme is kept across a relaunch', async () => {
	const { relaunch } = await renderSettings();
	const option = await screen.findByRole('radio', { name: 'Dark' });
	await act(async () => fireEvent.press(option));

	await relaunch();

	expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the chosen theme also applies to native views', async () => {
	const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
	await renderSettings();

	fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

	await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

test('the medical disclaimer tells the user to seek professional advice', async () => {
	await renderSettings();

	await pressButton('Medical disclaimer');

	expect(await screen.findByText(/seek professional medical advice/)).toBeOnTheScreen();
});

test('"Contact us" opens the mail app', async () => {
	const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
	await renderSettings();

	await pressButton(/Contact us/);

	expect(openUrl).toHaveBeenCalledWith('mailto:hello@nearbeat.app');
});

describe('permissions', () => {
	test('one that was skipped is requested from its row', async () => {
		await renderApp({
			path: '/settings',
			beforeLaunch: ({ location }) => location.setPermission('undetermined'),
		});

		await pressButton(/^Location/);

		expect(await screen.findByText('While using the app')).toBeOnTheScreen();
	});

	test('one that was denied opens the system settings', async () => {
		const { fakes } = await renderApp({
			path: '/settings',
			beforeLaunch: ({ location }) => location.setPermission('denied'),
		});

		await screen.findByText('Off');

		await pressButton('Location');

		expect(fakes.location.getSettingsOpenCount()).toBe(1);
	});
});

describe('sign-out', () => {
	test('it revokes the session and deletes the tokens', async () => {
		const { fakes, server } = await renderSettings();

		await confirmSignOut();

		await findWelcomeScreen();
		expect(server.listRequests(SIGN_OUT_ROUTE)).toHaveLength(1);
		expect(await fakes.secureStorage.getItem(TOKENS_KEY)).toBeNull();
	});

	test('it deletes what the account has stored', async () => {
		const { fakes, storage } = await renderSettings();
		const listAccountKeys = async () =>
			(await storage.getAllKeys()).filter((key) => key.startsWith('account:'));
		await act(() => fakes.background.triggerWake());
		expect(await listAccountKeys()).not.toEqual([]);

		await confirmSignOut();

		await waitFor(async () => expect(await listAccountKeys()).toEqual([]));
	});

	test('it sends a queued sharing change first', async () => {
		const { server } = await renderWithUnsentChange();
		server.routes[SHARING_ROUTE] = { ...MAYA.policy, heartRate: false, updatedAt: 2 };

		await confirmSignOut();

		await findWelcomeScreen();
		const routes = server.requests.map(({ route }) => route);
		expect(routes.lastIndexOf(SHARING_ROUTE)).toBeLessThan(routes.indexOf(SIGN_OUT_ROUTE));
	});

	test('it warns, and keeps the session, while a change is unsent', async () => {
		const { server } = await renderWithUnsentChange();

		await confirmSignOut();

		await screen.findByText('Some things haven’t been sent');
		expect(server.listRequests(SIGN_OUT_ROUTE)).toEqual([]);
	});

	test('cancelling during the flush keeps the session', async () => {
		const { server } = await renderWithUnsentChange();
		let sendResponse;
		server.routes[SHARING_ROUTE] = () => new Promise((resolve) => (sendResponse = resolve));
		await confirmSignOut();

		await pressButton('Cancel');
		await act(async () => sendResponse({ ...MAYA.policy, heartRate: false, updatedAt: 2 }));

		await pressButton('Terms of use');
		expect(server.listRequests(SIGN_OUT_ROUTE)).toEqual([]);
	});

	test('without the server, it needs a second confirmation', async () => {
		await renderSettings({ [SIGN_OUT_ROUTE]: failRequest });

		await confirmSignOut();
		await screen.findByText('We can’t reach Nearbeat');
		await pressButton('Sign out anyway');

		expect(await findWelcomeScreen()).toBeOnTheScreen();
	});

	test('a session revoked elsewhere returns to Welcome', async () => {
		const { server } = await renderSettings();

		await act(async () => server.revokeSession());

		expect(await findWelcomeScreen()).toBeOnTheScreen();
	});
});

describe('delete account', () => {
	test('the confirmation says that a subscription is cancelled in the store', async () => {
		await renderSettings();

		await pressButton('Delete account');

		expect(await screen.findByText(/until you cancel it in/)).toBeOnTheScreen();
	});

	test('confirming deletes the account and returns to Welcome', async () => {
		const { server } = await renderSettings({ 'DELETE /me': {} });

		await pressButton('Delete account');
		await pressButton('Delete my account');

		await findWelcomeScreen();
		expect(server.listRequests('DELETE /me')).toHaveLength(1);
	});

	test('a failure keeps the user signed in', async () => {
		const { fakes } = await renderSettings({ 'DELETE /me': failRequest });

		await pressButton('Delete account');
		await pressButton('Delete my account');

		await screen.findByText('Something went wrong. Please try again.');
		expect(await fakes.secureStorage.getItem(TOKENS_KEY)).not.toBeNull();
	});
});
