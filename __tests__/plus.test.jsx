import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFriend, buildProfile, USER_ID } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton } from '@/jest/interactions';
import { ANNUAL_ID, buildPlusPlan, MONTHLY_ID } from '@/jest/plusBuilders';
import { renderApp } from '@/jest/renderApp';

const PURCHASE_ROUTE = 'POST /purchases';
const SUBSCRIBE_LABEL = 'Subscribe for $29.99 a year';

/** Builds the routes of a server that starts with `initialPlan` and accepts every purchase. */
function buildBillingRoutes(initialPlan = { plan: 'free' }) {
	let current = initialPlan;
	return {
		'GET /me': () =>
			buildProfile({ plan: current.plan, planExpiresAt: current.entitlement?.expiresAt }),
		'GET /me/entitlement': () => current,
		[PURCHASE_ROUTE]() {
			current = buildPlusPlan();
			return current;
		},
	};
}

const renderPaywall = (options) =>
	renderApp({ path: '/paywall', routes: buildBillingRoutes(), ...options });

describe('the paywall', () => {
	test.each([
		['friends', 'Your circle is full at 5 friends.'],
		['history', 'Look back further than 7 days.'],
		['alerts', 'That alert comes with Plus.'],
		['constructor', 'More room for the people you love.'],
	])('explains the reason %s', async (reason, expected) => {
		await renderPaywall({ path: `/paywall?reason=${reason}` });

		expect(await screen.findByText(expected)).toBeVisible();
	});

	test("preselects the annual product, with the store's price and the saving", async () => {
		await renderPaywall();

		const name = 'Annual · save 37%, $29.99 a year';
		expect(await screen.findByRole('radio', { name })).toBeChecked();
	});

	test('buys the selected product', async () => {
		const { server } = await renderPaywall();
		fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));

		await pressButton('Subscribe for $3.99 a month');

		expect(await screen.findByText('You have Plus')).toBeVisible();
		expect(server.listRequests(PURCHASE_ROUTE)[0].body.receipt).toContain(MONTHLY_ID);
	});

	test.each([
		['cancel', /You weren’t charged/],
		['fail', /didn’t go through/],
		['pending', /Waiting for approval/],
	])('submits nothing when the outcome is %s', async (outcome, expected) => {
		const { server } = await renderPaywall({
			beforeLaunch: ({ billing }) => billing.setOutcome(outcome),
		});

		await pressButton(SUBSCRIBE_LABEL);

		expect(await screen.findByText(expected)).toBeVisible();
		expect(server.listRequests(PURCHASE_ROUTE)).toEqual([]);
	});

	test('grants Plus when a pending purchase is approved', async () => {
		const { fakes } = await renderPaywall({
			beforeLaunch: ({ billing }) => billing.setOutcome('pending'),
		});
		await pressButton(SUBSCRIBE_LABEL);
		await screen.findByText(/Waiting for approval/);

		await act(() => fakes.billing.approvePendingPurchase());

		expect(await screen.findByText('You have Plus')).toBeVisible();
	});

	test('keeps the offer when the server refuses the receipt', async () => {
		const { server } = await renderPaywall();
		server.routes[PURCHASE_ROUTE] = () =>
			Promise.reject(createErrorResponse(422, 'receipt_invalid'));

		await pressButton(SUBSCRIBE_LABEL);

		expect(await screen.findByText(/couldn’t confirm that purchase/)).toBeVisible();
		expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
	});

	test('confirms a paid purchase on a retry, without a second charge', async () => {
		const { fakes, server } = await renderPaywall();
		const acceptPurchase = server.routes[PURCHASE_ROUTE];
		server.routes[PURCHASE_ROUTE] = () =>
			Promise.reject(createErrorResponse(503, 'store_unavailable'));
		await pressButton(SUBSCRIBE_LABEL);
		await screen.findByText(/Almost there/);
		server.routes[PURCHASE_ROUTE] = acceptPurchase;

		await pressButton('Try again');

		expect(await screen.findByText('You have Plus')).toBeVisible();
		expect(await fakes.billing.listTransactions()).toHaveLength(1);
	});

	test('loads the prices on a retry after the store was unavailable', async () => {
		const { fakes } = await renderPaywall({
			beforeLaunch: ({ billing }) => billing.setIsAvailable(false),
		});
		await screen.findByText(/couldn’t reach the store/);
		await fakes.billing.setIsAvailable(true);

		await pressButton('Try again');

		expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
	});

	test('cannot subscribe offline', async () => {
		const { fakes } = await renderPaywall();
		await screen.findByText(SUBSCRIBE_LABEL);

		await act(() => fakes.network.setHasNetwork(false));

		expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeDisabled();
	});

	test('says when there is nothing to restore', async () => {
		await renderPaywall();

		await pressButton('Restore purchases');

		expect(await screen.findByText(/Nothing to restore/)).toBeVisible();
	});
});

describe('the Plan screen', () => {
	test('shows the period and the end date', async () => {
		const routes = buildBillingRoutes(buildPlusPlan({ expiresAt: Date.UTC(2099, 5, 15) }));

		await renderApp({ path: '/plan', routes });

		expect(await screen.findByText(/^Annual plan Paid until .*2099/)).toBeVisible();
	});

	test('opens the store that sold the subscription', async () => {
		const routes = buildBillingRoutes(buildPlusPlan({ store: 'google' }));
		const { fakes } = await renderApp({ path: '/plan', routes });
		const openSubscriptions = jest.spyOn(fakes.billing, 'openSubscriptions');

		await pressButton('Manage in Google Play');

		expect(openSubscriptions).toHaveBeenCalledWith('google');
	});

	test('restores a subscription', async () => {
		const { fakes } = await renderApp({ path: '/plan', routes: buildBillingRoutes() });
		await fakes.billing.addUnsyncedPurchase(USER_ID);

		await pressButton('Restore purchases');

		expect(await screen.findByRole('heading', { name: 'Nearbeat Plus' })).toBeVisible();
	});
});

test('a launch submits a purchase that the server has not seen', async () => {
	const { server } = await renderApp({
		routes: buildBillingRoutes(),
		beforeLaunch: ({ billing }) => billing.purchase(ANNUAL_ID, USER_ID),
	});

	await waitFor(() => expect(server.listRequests(PURCHASE_ROUTE)).not.toEqual([]));
});

describe('"Plus through Maya"', () => {
	async function renderFriend(historyDays, plan) {
		const friend = buildFriend({ historyDays });
		const routes = buildBillingRoutes(plan);
		await renderApp({ path: `/friends/${friend.id}`, friends: [friend], routes });
		await screen.findByRole('heading', { name: 'Maya' });
	}

	test('is shown to a free member in a Plus pair', async () => {
		await renderFriend(90);

		expect(screen.getByText('Plus through Maya')).toBeVisible();
	});

	test.each([
		['in a free pair', 7, undefined],
		['to a Plus member', 90, buildPlusPlan()],
	])('is not shown %s', async (_, historyDays, plan) => {
		await renderFriend(historyDays, plan);

		expect(screen.queryByText('Plus through Maya')).toBeNull();
	});
});
