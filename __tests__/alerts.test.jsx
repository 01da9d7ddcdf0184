import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFriend } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { buildAlertSettings } from '@/jest/plusBuilders';
import { renderApp } from '@/jest/renderApp';

const GET_ROUTE = 'GET /alert-settings';
const UPDATE_ROUTE = 'PATCH /alert-settings';
const RAISE_LABEL = 'Raise the level for high heart rate';

function renderAlerts(fields, options) {
	const settings = buildAlertSettings(fields);
	function updateSettings({ body }) {
		for (const [kind, change] of Object.entries(body)) Object.assign(settings[kind], change);
		return settings;
	}
	const routes = { [GET_ROUTE]: settings, [UPDATE_ROUTE]: updateSettings };
	return renderApp({ path: '/alerts', routes, ...options });
}

const findSwitch = (name) => screen.findByRole('switch', { name });
const listUpdates = (server) => server.listRequests(UPDATE_ROUTE).map(({ body }) => body);

test('a free member can turn departures and arrivals off', async () => {
	const { server } = await renderAlerts({ hasPlusAlerts: false });

	fireEvent.press(await findSwitch('Departures and arrivals'));

	await waitFor(() => expect(listUpdates(server)).toEqual([{ tripUpdates: { enabled: false } }]));
});

test.each([
	['Trip running late', 'tripLate'],
	['High heart rate', 'hrHigh'],
	['Low heart rate', 'hrLow'],
	['Resumed sharing', 'resumedSharing'],
])('the switch "%s" sends only %s', async (name, kind) => {
	const { server } = await renderAlerts();

	fireEvent.press(await findSwitch(name));

	await waitFor(() => expect(listUpdates(server)).toEqual([{ [kind]: { enabled: true } }]));
});

test('a locked alert opens the paywall', async () => {
	await renderAlerts({ hasPlusAlerts: false });

	await pressButton('High heart rate, comes with Plus');

	expect(await screen.findByText('That alert comes with Plus.')).toBeVisible();
});

test('threshold steps accumulate while a request is pending', async () => {
	const { server } = await renderAlerts({ hrHigh: { enabled: true, threshold: 120 } });
	server.routes[UPDATE_ROUTE] = () => new Promise(() => {});
	await pressButton(RAISE_LABEL);
	await screen.findByText('125 bpm');

	await pressButton(RAISE_LABEL);

	expect(await screen.findByText('130 bpm')).toBeVisible();
});

test("a threshold stops at the server's limit", async () => {
	await renderAlerts({ hrHigh: { enabled: true, threshold: 220 } });

	expect(await screen.findByRole('button', { name: RAISE_LABEL })).toBeDisabled();
});

test('an offline change is reported and reverted', async () => {
	const { fakes } = await renderAlerts();
	const lateSwitch = await findSwitch('Trip running late');
	await act(() => fakes.network.setHasNetwork(false));

	fireEvent.press(lateSwitch);

	expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
	await waitFor(() => expect(lateSwitch).not.toBeChecked());
});

test('the alerts lock when the server says that Plus has ended', async () => {
	const { server } = await renderAlerts();
	const lateSwitch = await findSwitch('Trip running late');
	server.routes[GET_ROUTE] = buildAlertSettings({ hasPlusAlerts: false });
	server.routes[UPDATE_ROUTE] = () => Promise.reject(createErrorResponse(403, 'plus_required'));

	fireEvent.press(lateSwitch);

	expect(await screen.findByLabelText('Trip running late, comes with Plus')).toBeVisible();
});

test("a friend's purchase shows whose Plus applies", async () => {
	const friend = buildFriend();
	const { server } = await renderAlerts({ hasPlusAlerts: false });
	await findSwitch('Departures and arrivals');
	server.routes[GET_ROUTE] = buildAlertSettings({ plusFriends: [friend] });

	await server.emitEvent('friend:changed', { friendId: friend.id });

	expect(await screen.findByText('Plus through Maya')).toBeVisible();
});

test('the screen says that readings can be late and have no medical meaning', async () => {
	await renderAlerts();

	expect(await screen.findByText(/can arrive late.*no medical meaning/)).toBeVisible();
});

test('the screen warns when notifications are off', async () => {
	await renderAlerts({}, { beforeLaunch: ({ push }) => push.setPermission('denied') });

	expect(await screen.findByText('Notifications are off')).toBeVisible();
});
