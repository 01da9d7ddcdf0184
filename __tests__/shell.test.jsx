import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { showToast } from '@/lib/toast';

test('no modal overlay hides the app from VoiceOver', async () => {
	await renderApp();

	const overlays = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSFullWindowOverlay');

	expect(overlays.filter(({ props }) => props.accessibilityContainerViewIsModal !== false)).toEqual(
		[],
	);
});

test('a toast is announced to a screen reader', async () => {
	await renderApp();

	act(() => showToast('Code copied.'));

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Code copied.');
});

test('a dismissed toast is hidden from a screen reader', async () => {
	await renderApp();
	act(() => showToast('Code copied.'));

	act(() => Toast.hide());

	expect(screen.queryByText('Code copied.')).toBeNull();
});

test('a field error is announced to a screen reader', async () => {
	await renderApp({ profile: { displayName: 'New member', isOnboarded: false } });

	await pressButton('Continue');

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
		'Enter a name your friends know.',
	);
});

test('a dialog dismisses the keyboard', async () => {
	await renderApp({ path: '/add-friend' });
	const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

	await pressButton('Get a new code');

	expect(dismissKeyboard).toHaveBeenCalled();
});

test('an account that cannot be loaded offers to sign out', async () => {
	const rejectRequest = () => Promise.reject(createErrorResponse(500, 'internal_error'));
	await renderApp({ routes: { 'GET /me': rejectRequest } });

	await pressButton('Sign out');

	expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});
