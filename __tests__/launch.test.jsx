import { act, screen, waitFor } from '@testing-library/react-native';

import { SECOND_MS } from '@/constants/time';
import { buildFriend } from '@/jest/builders';
import { buildNotification } from '@/jest/chatBuilders';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

afterEach(() => jest.useRealTimers());

test.each([
	['the keychain', (fakes) => jest.spyOn(fakes.secureStorage, 'getItem')],
	['the storage', (fakes) => jest.spyOn(fakes.storage, 'getAllKeys')],
])('when %s fails at launch, "Try again" opens the account', async (_, spyOnRead) => {
	await renderApp({
		beforeLaunch: (fakes) => void spyOnRead(fakes).mockRejectedValueOnce(new Error('I/O error')),
	});

	await pressButton('Try again');

	expect(await screen.findByText('Add your first friend')).toBeOnTheScreen();
});

test('a first response from before the socket connected is replaced', async () => {
	const getCircle = jest
		.fn(() => ({ friends: [buildFriend()] }))
		.mockReturnValueOnce(new Promise(() => {}));

	await renderApp({ routes: { 'GET /circle': getCircle } });

	expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('"Offline" disappears after one failed request, while the socket stays connected', async () => {
	jest.useFakeTimers({ advanceTimers: true });
	const { fakes, server } = await renderApp();
	await act(() => fakes.background.triggerWake());
	server.routes['POST /notifications/acknowledgements'] = () =>
		Promise.reject(new Error('Network Error'));
	await server.emitEvent('notification:new', buildNotification(buildFriend()));
	await screen.findByText('Offline');

	await act(() => jest.advanceTimersByTimeAsync(10 * SECOND_MS));

	await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});
