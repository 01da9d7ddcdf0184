import { act, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { buildFriend, NOTHING_SHARED } from '@/jest/builders';
import { renderApp } from '@/jest/renderApp';

function buildSharingFriend() {
	const heartRate = { value: 72, measuredAt: Date.now() - 14 * MINUTE_MS };
	return buildFriend({ access: { heartRate: true }, heartRate });
}

test('a card shows the heart rate with its age', async () => {
	await renderApp({ friends: [buildSharingFriend()] });

	expect(await screen.findByLabelText('72 bpm · 14 min ago')).toBeOnTheScreen();
});

test('a revoked heart rate disappears before the circle is refetched', async () => {
	const friend = buildSharingFriend();
	const { server } = await renderApp({ friends: [friend] });
	await screen.findByLabelText(/72 bpm/);
	server.routes['GET /circle'] = () => new Promise(() => {});

	await server.emitEvent('policy:changed', { friendId: friend.id, access: NOTHING_SHARED });

	await waitFor(() => expect(screen.queryByLabelText(/72 bpm/)).toBeNull());
});

test('the circle opens from the cache without a network', async () => {
	const { fakes, relaunch } = await renderApp({ friends: [buildSharingFriend()] });
	await act(() => fakes.background.triggerWake());

	await relaunch({ beforeLaunch: ({ network }) => network.setHasNetwork(false) });

	expect(await screen.findByLabelText(/72 bpm/)).toBeOnTheScreen();
	expect(screen.getByText('Offline')).toBeOnTheScreen();
});
