import { createFakeBilling } from '@/dev/fakes/billing';
import { USER_ID } from '@/jest/builders';
import { ANNUAL_ID, buildPlusPlan, MONTHLY_ID } from '@/jest/plusBuilders';
import { ApiError } from '@/lib/errors';
import { createMemoryStorage } from '@/stores/memoryStorage';

import { createBillingService, RETRY_DELAY_MS } from '../billingService';

let api;
let billing;
let onPlan;
let service;

const launchService = () => createBillingService({ api, billing, userId: USER_ID, onPlan });
const failNextSubmission = (code, status) =>
	api.submitPurchase.mockRejectedValueOnce(new ApiError(code, status));

beforeEach(() => {
	jest.useFakeTimers();
	api = { submitPurchase: jest.fn().mockResolvedValue(buildPlusPlan()) };
	billing = createFakeBilling({ storage: createMemoryStorage() });
	onPlan = jest.fn();
	service = launchService();
});

afterEach(() => service.close());

describe('getProducts', () => {
	test('lists the annual product first', async () => {
		expect(await service.getProducts()).toMatchObject([{ id: ANNUAL_ID }, { id: MONTHLY_ID }]);
	});

	test('rejects when the store sells nothing', async () => {
		billing.getProducts = async () => [];

		await expect(service.getProducts()).rejects.toMatchObject({ code: 'billing_unavailable' });
	});
});

describe('purchase', () => {
	test('submits a receipt that names the user and the product', async () => {
		await service.purchase(MONTHLY_ID);

		expect(api.submitPurchase).toHaveBeenCalledWith({
			store: billing.storeId,
			receipt: expect.stringContaining(`${USER_ID}:${MONTHLY_ID}`),
		});
	});

	test('finishes the transaction that the server accepts', async () => {
		await service.purchase(ANNUAL_ID);

		expect(await billing.listTransactions()).toMatchObject([{ isFinished: true }]);
	});

	test.each([
		['offline', undefined, 'unconfirmed'],
		['store_unavailable', 503, 'unconfirmed'],
		['rate_limited', 429, 'unconfirmed'],
		['purchase_pending', 409, 'pending'],
	])('leaves the transaction unfinished after %s', async (code, status, expected) => {
		failNextSubmission(code, status);

		expect(await service.purchase(ANNUAL_ID)).toBe(expected);
		expect(await billing.listTransactions()).toMatchObject([{ isFinished: false }]);
	});

	test.each([
		['receipt_invalid', 422],
		['purchase_of_other_account', 409],
	])('grants and finishes nothing after %s', async (code, status) => {
		failNextSubmission(code, status);

		await expect(service.purchase(ANNUAL_ID)).rejects.toMatchObject({ code });
		expect(onPlan).not.toHaveBeenCalled();
		expect(await billing.listTransactions()).toMatchObject([{ isFinished: false }]);
	});

	test('does not charge again while a subscription is active', async () => {
		await billing.purchase(MONTHLY_ID, USER_ID);

		expect(await service.purchase(ANNUAL_ID)).toBe('purchased');
		expect(await billing.listTransactions()).toHaveLength(1);
	});

	test('finishes an expired transaction and buys a new one', async () => {
		await billing.purchase(MONTHLY_ID, USER_ID);
		failNextSubmission('purchase_expired', 422);

		await service.purchase(ANNUAL_ID);

		expect(await billing.listTransactions()).toMatchObject([
			{ isFinished: true },
			{ isFinished: true },
		]);
	});
});

describe('resubmission', () => {
	test('an unconfirmed purchase is submitted again after the retry delay', async () => {
		failNextSubmission('store_unavailable', 503);
		await service.purchase(ANNUAL_ID);

		await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

		expect(onPlan).toHaveBeenCalledTimes(1);
	});

	test('closing cancels the retry', async () => {
		failNextSubmission('store_unavailable', 503);
		await service.purchase(ANNUAL_ID);

		service.close();
		await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

		expect(onPlan).not.toHaveBeenCalled();
	});

	test('an accepted transaction is not submitted again before the next launch', async () => {
		await service.purchase(ANNUAL_ID);

		await service.submitNewTransactions();

		expect(api.submitPurchase).toHaveBeenCalledTimes(1);
	});

	test('a refused transaction is not submitted again before the next launch', async () => {
		await billing.purchase(ANNUAL_ID, USER_ID);
		failNextSubmission('purchase_of_other_account', 409);
		await service.submitNewTransactions();

		await service.submitNewTransactions();

		expect(api.submitPurchase).toHaveBeenCalledTimes(1);
	});

	test('a launch submits the active transaction again', async () => {
		await service.purchase(ANNUAL_ID);

		await launchService().submitNewTransactions();

		expect(api.submitPurchase).toHaveBeenCalledTimes(2);
	});
});

describe('restore', () => {
	test('finds nothing when the only subscription has expired', async () => {
		await billing.addUnsyncedPurchase(USER_ID);
		failNextSubmission('purchase_expired', 422);

		expect(await service.restore()).toBe('notFound');
	});

	test('is cancelled with the store sign-in', async () => {
		billing.syncPurchases = async () => false;

		expect(await service.restore()).toBe('cancelled');
	});
});
