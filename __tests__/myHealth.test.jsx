import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { USER_ID } from '@/jest/builders';
import { enableHealthImport } from '@/jest/health';
import { buildReading, TODAY } from '@/jest/readingBuilders';
import { renderApp } from '@/jest/renderApp';
import { answerHistory } from '@/jest/renderFriendPage';

afterEach(() => jest.restoreAllMocks());

function renderMyHealth({ readings = [buildReading('hr', 66)], ...options } = {}) {
	const routes = {
		[`GET /users/${USER_ID}/readings/latest`]: { today: TODAY, readings },
		[`GET /users/${USER_ID}/history`]: answerHistory,
	};
	return renderApp({ path: '/health', routes, ...options });
}

test('each type without a reading is "Not shared from health data"', async () => {
	await renderMyHealth();

	expect(await screen.findAllByText('Not shared from health data')).toHaveLength(5);
});

test.each([
	['some', [buildReading('hr', 66)]],
	['no', []],
])('both causes are explained with %s readings', async (_, readings) => {
	await renderMyHealth({ readings, beforeLaunch: enableHealthImport });

	expect(await screen.findByText(/isn’t allowed to read it, or .* nothing recent/)).toBeVisible();
});

test('a member who has not connected health data gets one invitation to connect', async () => {
	await renderMyHealth({ readings: [] });

	expect(await screen.findAllByRole('button', { name: /Connect health data/ })).toHaveLength(1);
	expect(screen.queryByText('Not shared from health data')).toBeNull();
});

test('the tile of a type without a reading opens the health data settings', async () => {
	await renderMyHealth();
	const push = jest.spyOn(router, 'push').mockImplementation();

	await userEvent.press(await screen.findByRole('button', { name: /Steps.*Open settings/ }));

	expect(push).toHaveBeenCalledWith('/health-data');
});

test.each([
	['free', '90 days, needs Plus'],
	['plus', '90 days'],
])('the %s plan offers "%s"', async (plan, name) => {
	await renderMyHealth({ profile: { plan } });

	expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
});

test('an own new reading replaces the value', async () => {
	const { server } = await renderMyHealth();
	await screen.findByText('66 bpm');

	await server.emitEvent('reading:new', { friendId: USER_ID, ...buildReading('hr', 81) });

	expect(await screen.findByText('81 bpm')).toBeOnTheScreen();
});

test('readings and their chart open from the cache without a network', async () => {
	const { fakes, relaunch } = await renderMyHealth();
	await screen.findByLabelText(/^Heart rate chart/);
	await act(() => fakes.background.triggerWake());

	await relaunch({ beforeLaunch: ({ network }) => network.setHasNetwork(false) });

	expect(await screen.findByLabelText(/7-day range: 52 to 148 bpm/)).toBeOnTheScreen();
});
