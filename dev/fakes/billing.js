import { Platform } from 'react-native';

import { PRODUCT_IDS } from '@/constants/billing';
import { createPersistedStore } from '@/stores/persistedStore';

const [ANNUAL_ID, MONTHLY_ID] = PRODUCT_IDS;
const PRODUCTS = [
	{ id: MONTHLY_ID, displayPrice: '$3.99', price: 3.99 },
	{ id: ANNUAL_ID, displayPrice: '$29.99', price: 29.99 },
];

/** The development server accepts this receipt for one period from now. */
function buildTransaction(productId, userId) {
	const receipt = `dev:${userId}:${productId}:${Date.now()}`;
	return { id: receipt, receipt, isActive: true, isFinished: false };
}

/** A store whose next purchase has the chosen `outcome`. Its subscriptions never renew. */
export function createFakeBilling({ storage }) {
	const store = createPersistedStore(storage, 'dev:billing', {
		outcome: 'succeed',
		isAvailable: true,
		transactions: [],
		unsyncedTransactions: [],
		pendingPurchase: null,
	});
	const listeners = new Set();

	async function updateState(change) {
		await store.ready;
		await store.setState(change);
	}

	async function connectToStore() {
		await store.ready;
		if (!store.getState().isAvailable) throw new Error('The fake store is unavailable.');
		return store.getState();
	}

	async function addTransaction(productId, userId) {
		const transaction = buildTransaction(productId, userId);
		await updateState(({ transactions }) => ({ transactions: [...transactions, transaction] }));
		return transaction;
	}

	return {
		storeId: Platform.OS === 'android' ? 'google' : 'apple',
		async getProducts(productIds) {
			await connectToStore();
			return PRODUCTS.filter(({ id }) => productIds.includes(id));
		},
		async purchase(productId, userId) {
			const { outcome } = await connectToStore();
			if (outcome === 'fail') throw new Error('The fake store declined the payment.');
			if (outcome === 'cancel') return { status: 'cancelled' };
			if (outcome === 'pending') {
				await updateState({ pendingPurchase: { productId, userId } });
				return { status: 'pending' };
			}
			return { status: 'purchased', transaction: await addTransaction(productId, userId) };
		},
		listTransactions: async () => (await connectToStore()).transactions,
		async syncPurchases() {
			const { transactions, unsyncedTransactions } = await connectToStore();
			await updateState({
				transactions: [...transactions, ...unsyncedTransactions],
				unsyncedTransactions: [],
			});
			return true;
		},
		finishTransaction: (id) =>
			updateState(({ transactions }) => ({
				transactions: transactions.map((transaction) =>
					transaction.id === id ? { ...transaction, isFinished: true } : transaction,
				),
			})),
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		openSubscriptions: async (storeId) => console.log(`Opened the ${storeId} subscriptions.`),

		store,
		/** Takes "succeed", "cancel", "fail" or "pending". */
		setOutcome: (outcome) => updateState({ outcome }),
		setIsAvailable: (isAvailable) => updateState({ isAvailable }),
		async approvePendingPurchase() {
			const { productId, userId } = (await connectToStore()).pendingPurchase;
			await addTransaction(productId, userId);
			await updateState({ pendingPurchase: null });
			await Promise.all([...listeners].map((listener) => listener()));
		},
		/** Adds a subscription of `userId` that this phone learns of only through Restore. */
		addUnsyncedPurchase: (userId) =>
			updateState({ unsyncedTransactions: [buildTransaction(ANNUAL_ID, userId)] }),
		clearPurchases: () =>
			updateState({ transactions: [], unsyncedTransactions: [], pendingPurchase: null }),
	};
}
