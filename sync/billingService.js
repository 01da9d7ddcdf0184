import { PRODUCT_IDS } from '@/constants/billing';
import { MINUTE_MS } from '@/constants/time';
import { BillingError, isFinalRefusal } from '@/lib/billing';
import { ApiError } from '@/lib/errors';

export const RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Rejects with a `BillingError` of `code` when `storeCall` fails. */
async function convertStoreError(storeCall, code = 'billing_unavailable') {
	try {
		return await storeCall;
	} catch (error) {
		throw error instanceof ApiError ? error : new BillingError(code, error);
	}
}

/**
 * Creates the `BillingService`: it buys through the `billing` adapter and has the server verify each
 * transaction. Only the server grants Plus, and `onPlan` receives its answer.
 */
export function createBillingService({ api, billing, userId, onPlan }) {
	// Not stored, so that each launch submits the current transactions again.
	const answeredIds = new Set();
	let retryTimer;
	let isClosed = false;

	function scheduleRetry() {
		clearTimeout(retryTimer);
		if (!isClosed) retryTimer = setTimeout(submitNewTransactions, RETRY_DELAY_MS);
	}

	async function submitTransaction({ id, receipt }) {
		const finishTransaction = () => billing.finishTransaction(id).catch(console.warn);
		try {
			onPlan(await api.submitPurchase({ store: billing.storeId, receipt }));
		} catch (error) {
			if (isFinalRefusal(error)) answeredIds.add(id);
			else scheduleRetry();
			// StoreKit answers a new purchase with an expired transaction until that one is finished.
			if (error.code === 'purchase_expired') await finishTransaction();
			throw error;
		}
		answeredIds.add(id);
		await finishTransaction();
	}

	/** Submits what the server has not answered since launch. It never rejects. */
	async function submitNewTransactions() {
		const transactions = (await billing.listTransactions().catch(console.warn)) ?? [];
		const newTransactions = transactions.filter(({ id }) => !answeredIds.has(id));
		if (!isClosed) await Promise.allSettled(newTransactions.map(submitTransaction));
	}

	/** Resolves to whether the store account has a subscription that grants Plus. */
	async function submitActiveTransactions() {
		const transactions = await convertStoreError(billing.listTransactions());
		for (const transaction of transactions.filter(({ isActive }) => isActive)) {
			try {
				await submitTransaction(transaction);
				return true;
			} catch (error) {
				if (error.code !== 'purchase_expired') throw error;
			}
		}
		return false;
	}

	return {
		/** Resolves to the products on sale, in display order. There is at least one. */
		async getProducts() {
			const products = await convertStoreError(billing.getProducts(PRODUCT_IDS));
			if (products.length === 0) throw new BillingError('billing_unavailable');
			return PRODUCT_IDS.flatMap((productId) => products.filter(({ id }) => id === productId));
		},

		/**
		 * Resolves to "purchased", "cancelled", "pending" (awaiting approval or payment) or
		 * "unconfirmed" (paid, and submitted again until the server answers).
		 */
		async purchase(productId) {
			// Google Play would charge for a second subscription beside an active one.
			if (await submitActiveTransactions()) return 'purchased';

			const { status, transaction } = await convertStoreError(
				billing.purchase(productId, userId),
				'purchase_failed',
			);
			if (status !== 'purchased') return status;
			try {
				await submitTransaction(transaction);
				return 'purchased';
			} catch (error) {
				if (isFinalRefusal(error)) throw error;
				return error.code === 'purchase_pending' ? 'pending' : 'unconfirmed';
			}
		},

		/** Resolves to "restored", "notFound" or "cancelled". */
		async restore() {
			if (!(await convertStoreError(billing.syncPurchases()))) return 'cancelled';
			return (await submitActiveTransactions()) ? 'restored' : 'notFound';
		},

		/** Resolves to the subscription that grants Plus now, or null. */
		currentEntitlement: async () => (await api.getPlan()).entitlement ?? null,

		submitNewTransactions,

		close() {
			isClosed = true;
			clearTimeout(retryTimer);
		},
	};
}
