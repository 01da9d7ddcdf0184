import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { pressButton, typeText } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { JONAS, MAYA } from '@/preview/people';

const PATHS = [
	`/friends/${MAYA.id}`,
	`/friends/${MAYA.id}/sharing`,
	`/chats/${MAYA.id}`,
	`/report?userId=${MAYA.id}&name=Maya`,
	'/map',
	'/start-trip',
	'/chats',
	'/health',
	'/health-data',
	'/routes',
	'/routes/sample-route-0',
	'/more',
	'/add-friend',
	'/status',
	'/edit-profile',
	'/privacy',
	'/devices',
	'/blocked',
	'/your-data',
	'/alerts',
	'/plan',
	'/paywall',
	'/settings',
	'/legal/terms',
];

/** Every adapter but the map and the haptics. */
const UNUSED_ADAPTERS = [
	'background',
	'billing',
	'files',
	'health',
	'location',
	'photoPicker',
	'push',
	'secureStorage',
	'storage',
	'watch',
	'widgets',
];

const openPath = (path) => act(async () => router.navigate(path));

async function pressControl(role, name) {
	const control = await screen.findByRole(role, { name });
	await act(async () => fireEvent.press(control));
}

async function enterPreview() {
	await pressButton('Preview with sample data');
	await screen.findByText('SAMPLE DATA');
}

async function exitPreview() {
	await pressButton(/^Exit preview$/);
	await screen.findByRole('button', { name: 'Continue with email' });
}

async function renderPreview(path) {
	await renderApp({ isSignedIn: false });
	await enterPreview();
	if (path) await openPath(path);
}

/** Returns the array that receives the name of each later call to a function of `fakes[names]`. */
function recordCalls(fakes, names) {
	const calls = [];
	for (const name of names) {
		for (const [key, original] of Object.entries(fakes[name])) {
			if (typeof original !== 'function') continue;
			fakes[name][key] = (...args) => {
				calls.push(`${name}.${key}`);
				return original(...args);
			};
		}
	}
	return calls;
}

describe('Preview mode', () => {
	// Closing the account stops its timers. Inside `describe`, this runs before the app unmounts.
	afterEach(async () => {
		if (screen.queryAllByText('SAMPLE DATA').length > 0) await exitPreview();
	});

	test.each(PATHS)('%s is labelled, and reaches neither the server nor the phone', async (path) => {
		const { fakes, server } = await renderApp({ isSignedIn: false });
		const adapterCalls = recordCalls(fakes, UNUSED_ADAPTERS);

		await enterPreview();
		await openPath(path);
		await screen.findByText('SAMPLE DATA');
		await exitPreview();

		expect(server.requests).toEqual([]);
		expect(adapterCalls).toEqual([]);
	});

	test('shows no Offline banner without a network', async () => {
		const { fakes } = await renderApp({ isSignedIn: false });
		await act(() => fakes.network.setHasNetwork(false));

		await enterPreview();

		expect(await screen.findByText('Maya')).toBeOnTheScreen();
		expect(screen.queryByText(/Offline/)).toBeNull();
	});

	test('a dialog has a banner of its own', async () => {
		await renderPreview('/your-data');

		await pressButton(/^Delete health history/);

		expect(screen.getAllByText('SAMPLE DATA', { includeHiddenElements: true })).toHaveLength(3);
	});

	test('reading a chat clears its unread count without an error', async () => {
		await renderPreview(`/chats/${MAYA.id}`);
		await screen.findByText('Still on for ramen?');

		await act(async () => router.back());

		expect(await screen.findByRole('tab', { name: 'Chats, 1 unread' })).toBeOnTheScreen();
		expect(screen.queryByText(ERROR_MESSAGES.account_required)).toBeNull();
	});

	test('a message is refused, and its text stays in the composer', async () => {
		await renderPreview(`/chats/${MAYA.id}`);
		await typeText('Message', 'On my way');

		await pressButton(/^Send$/);

		expect(await screen.findByText(ERROR_MESSAGES.account_required)).toBeOnTheScreen();
		expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
	});

	test.each([
		['sharing less', `/friends/${JONAS.id}/sharing`, 'switch', 'Heart rate', true],
		['sharing more', `/friends/${JONAS.id}/sharing`, 'switch', 'Vitals', false],
		['pausing', '/privacy', 'switch', 'Pause all sharing', false],
		['stopping route recording', '/settings', 'switch', 'Record my routes', true],
		['turning a health type off', '/health-data', 'switch', 'Steps', true],
		['choosing a theme', '/settings', 'radio', 'Dark', false],
	])('%s is refused and changes nothing', async (_, path, role, name, checked) => {
		await renderPreview(path);

		await pressControl(role, name);

		expect(await screen.findByText(ERROR_MESSAGES.account_required)).toBeOnTheScreen();
		expect(await screen.findByRole(role, { name, checked })).toBeOnTheScreen();
	});

	test('Home is not saved', async () => {
		await renderPreview('/start-trip');
		await pressButton('Set Home');

		await pressButton('Save as Home');

		expect(await screen.findByText(ERROR_MESSAGES.account_required)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Set Home' })).toBeOnTheScreen();
	});

	test('the sample invite code cannot be shared', async () => {
		const share = jest.spyOn(Share, 'share');
		await renderPreview('/add-friend');

		await pressButton('Share');

		expect(await screen.findByText(ERROR_MESSAGES.account_required)).toBeOnTheScreen();
		expect(share).not.toHaveBeenCalled();
	});

	test('Settings offers to exit Preview instead of signing out', async () => {
		await renderPreview('/settings');

		await pressButton(/Sign in to add your own friends/);

		expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
	});

	test('exiting removes the explanation of a refused action', async () => {
		await renderPreview(`/friends/${MAYA.id}`);
		await pressButton('Nudge');
		await screen.findByText(ERROR_MESSAGES.account_required);

		await exitPreview();

		expect(screen.queryByText(ERROR_MESSAGES.account_required)).toBeNull();
	});

	test('a second Preview keeps nothing of the first', async () => {
		await renderPreview(`/chats/${MAYA.id}`);
		await typeText('Message', 'On my way');
		await exitPreview();

		await enterPreview();
		await openPath(`/chats/${MAYA.id}`);

		expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
	});
});
