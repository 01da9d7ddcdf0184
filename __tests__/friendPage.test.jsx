import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/constants/time';
import { createErrorResponse } from '@/jest/fakeServer';
import { buildReading, TODAY } from '@/jest/readingBuilders';
import { renderFriendPage } from '@/jest/renderFriendPage';

afterEach(() => jest.restoreAllMocks());

function failRequest() {
	throw createErrorResponse(500, 'internal_error');
}

test('the heart rate shows its measurement time', async () => {
	await renderFriendPage();

	expect(await screen.findByText('measured 14 min ago')).toBeOnTheScreen();
});

test.each([
	['restingHr', 58, 'Resting heart rate, 58 bpm'],
	['steps', 8412, 'Steps, 8,412 today'],
	['sleepMin', 432, 'Sleep, 7 h 12 min'],
	['spo2', 98, 'Blood oxygen, 98 %'],
])('the tile of %s shows its value and measurement time', async (type, value, expectedText) => {
	await renderFriendPage({ readings: [buildReading(type, value)] });

	const name = `${expectedText}, measured 20 min ago`;
	expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the steps of the previous day are captioned "yesterday"', async () => {
	await renderFriendPage({
		readings: [buildReading('steps', 12_405, { localDate: '2027-01-10' })],
	});

	expect(await screen.findByRole('button', { name: /^Steps/ })).toHaveTextContent(
		/12,405 stepsyesterday$/,
	);
});

test('the header shows the name once the heading has scrolled away', async () => {
	await renderFriendPage();
	const heading = await screen.findByRole('heading', { name: 'Maya' });

	fireEvent.scroll(heading, { nativeEvent: { contentOffset: { y: 200 } } });

	expect(screen.getAllByRole('heading', { name: 'Maya' })).toHaveLength(2);
});

test('a reading over 24 hours old is the last reading', async () => {
	const measuredAt = Date.now() - 2 * DAY_MS;
	await renderFriendPage({ readings: [buildReading('spo2', 98, { measuredAt })] });

	expect(await screen.findByText('last reading 2 days ago')).toBeOnTheScreen();
});

test('each shared type without data says "No recent reading"', async () => {
	await renderFriendPage({ readings: [buildReading('steps', 8412)] });

	expect(await screen.findAllByText('No recent reading')).toHaveLength(4);
});

test('vitals that are not shared are not requested', async () => {
	const { server, latestRoute } = await renderFriendPage({ access: { heartRate: true } });
	await screen.findByLabelText(/^Heart rate chart/);

	expect(server.listRequests(latestRoute)).toEqual([]);
});

test('without the heart rate, the first vital has the chart', async () => {
	await renderFriendPage({ access: { vitals: true } });

	expect(await screen.findByLabelText(/^Steps chart/)).toBeOnTheScreen();
	expect(screen.queryByText('Heart rate')).toBeNull();
});

test('a friend who shares nothing has an explanation instead of readings', async () => {
	await renderFriendPage({ access: {} });

	expect(await screen.findByText('No readings shared')).toBeOnTheScreen();
});

test('the heart rate stays when the vitals fail to load', async () => {
	await renderFriendPage({ answerLatest: failRequest });

	expect(await screen.findByText('Couldn’t load vitals')).toBeOnTheScreen();
	expect(screen.getByText('measured 14 min ago')).toBeOnTheScreen();
});

test('vitals that failed to load can be retried', async () => {
	const { server, latestRoute } = await renderFriendPage({ answerLatest: failRequest });
	const retryButton = await screen.findByRole('button', { name: 'Try again' });
	server.routes[latestRoute] = { today: TODAY, readings: [buildReading('steps', 8412)] };

	await userEvent.press(retryButton);

	expect(await screen.findByText('8,412 today')).toBeOnTheScreen();
});

test('the sharing row lists what the user shares', async () => {
	await renderFriendPage({ policy: { heartRate: true, trips: true } });

	expect(await screen.findByText('Heart rate, trips')).toBeOnTheScreen();
});

test('the sharing row says when sharing is paused', async () => {
	await renderFriendPage({ policy: { heartRate: true }, profile: { isSharingPaused: true } });

	const row = await screen.findByRole('button', { name: /What you share with Maya/ });
	expect(row).toHaveTextContent(/Sharing is paused/);
});

test('the sharing row opens the sharing controls', async () => {
	await renderFriendPage();

	await userEvent.press(await screen.findByRole('button', { name: /What you share with Maya/ }));

	expect(await screen.findByText('Sharing with Maya')).toBeOnTheScreen();
});

test('"Share trip" starts a trip for this friend', async () => {
	const { friend } = await renderFriendPage();
	const push = jest.spyOn(router, 'push').mockImplementation();

	await userEvent.press(await screen.findByRole('button', { name: 'Share trip' }));

	expect(push).toHaveBeenCalledWith(`/start-trip?friendId=${friend.id}`);
});
