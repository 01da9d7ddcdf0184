import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Animated } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createErrorResponse } from '@/jest/fakeServer';
import { buildHistory } from '@/jest/readingBuilders';
import { renderFriendPage } from '@/jest/renderFriendPage';

const CHART_WIDTH = 314;
// The centres of columns in a week of that width.
const FRIDAY_X = 142;
const SATURDAY_X = 182;

// The chart library starts an animation on mount and does not stop it on unmount.
beforeEach(() => jest.spyOn(Animated, 'timing').mockReturnValue({ start() {}, stop() {} }));
afterEach(() => jest.restoreAllMocks());

async function renderChart(options) {
	const app = await renderFriendPage(options);
	const chart = await screen.findByLabelText(/^Heart rate chart/);
	fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
	return { ...app, chart };
}

async function fireGesture(testId, events) {
	// A gesture receives the callbacks of the latest render in a `setImmediate`.
	await act(() => new Promise((resolve) => setImmediate(resolve)));
	act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

const tapChart = (x) => fireGesture('chart-tap', [{ state: State.ACTIVE, x }]);

function selectRange(name) {
	return userEvent.press(screen.getByRole('radio', { name }));
}

test('the value axis encloses the readings', async () => {
	await renderChart();

	const ticks = screen.getAllByText(/^(50|100|150)$/, { includeHiddenElements: true });
	expect(new Set(ticks.map((tick) => tick.props.children))).toEqual(new Set(['50', '100', '150']));
});

test('tapping a day shows its values', async () => {
	await renderChart();

	await tapChart(SATURDAY_X);

	expect(screen.getByText('Sat, Jan 9 · average 100')).toBeOnTheScreen();
});

test('tapping a gap says that it has no readings', async () => {
	const { chart } = await renderChart();

	await tapChart(FRIDAY_X);

	expect(chart).toHaveAccessibilityValue({ text: 'No readings, Fri, Jan 8' });
});

test('tapping the selected day returns to the latest reading', async () => {
	await renderChart();
	await tapChart(SATURDAY_X);

	await tapChart(SATURDAY_X);

	expect(screen.getByText('measured 14 min ago')).toBeOnTheScreen();
});

test('dragging past the end selects today', async () => {
	await renderChart();

	await fireGesture('chart-pan', [
		{ state: State.ACTIVE, x: FRIDAY_X },
		{ state: State.ACTIVE, x: CHART_WIDTH + 50 },
	]);

	expect(screen.getByText('Mon, Jan 11 · average 80')).toBeOnTheScreen();
});

test('a screen reader steps through the days from today', async () => {
	const { chart } = await renderChart();

	fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

	expect(chart).toHaveAccessibilityValue({ text: '61–99 bpm, Mon, Jan 11 · average 80' });
});

test('pressing a tile shows its chart', async () => {
	await renderFriendPage();

	await userEvent.press(await screen.findByRole('button', { name: /^Steps,/ }));

	expect(await screen.findByLabelText(/^Steps chart\. Daily average/)).toBeOnTheScreen();
});

test('a daily total falls back from "Day" to 7 days', async () => {
	await renderChart();
	await selectRange('Day');

	await userEvent.press(await screen.findByRole('button', { name: /^Steps,/ }));

	expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
});

test('90 days opens the paywall in a free pair', async () => {
	await renderChart();
	const push = jest.spyOn(router, 'push').mockImplementation();

	await selectRange('90 days, needs Plus');

	expect(push).toHaveBeenCalledWith('/paywall?reason=history');
});

test('90 days is available in a pair with Plus', async () => {
	await renderChart({ historyDays: 90 });

	await selectRange('90 days');

	expect(await screen.findByLabelText(/90-day range: 47 to 171 bpm/)).toBeOnTheScreen();
});

test('90 days locks when the server says that Plus has expired', async () => {
	const { friend, server, historyRoute } = await renderChart({ historyDays: 90 });
	server.routes['GET /circle'] = { friends: [{ ...friend, historyDays: 7 }] };
	server.routes[historyRoute] = () => {
		throw createErrorResponse(403, 'history_locked');
	};

	await selectRange('90 days');

	expect(await screen.findByRole('radio', { name: '90 days, needs Plus' })).not.toBeChecked();
});

test('a range without readings says so', async () => {
	const { server, historyRoute } = await renderChart();
	server.routes[historyRoute] = buildHistory(1, []);

	await selectRange('Day');

	expect(await screen.findByText('No readings yet today')).toBeOnTheScreen();
});

test('a chart that cannot load offers a retry', async () => {
	const { fakes } = await renderChart();
	await act(() => fakes.network.setHasNetwork(false));

	await selectRange('Day');

	expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
