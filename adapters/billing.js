import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

/** Defined in modules/store-billing. */
const nativeModule = requireNativeModule('StoreBilling');

const SUBSCRIPTIONS_URLS = {
	apple: 'https://apps.apple.com/account/subscriptions',
	google: 'https://play.google.com/store/account/subscriptions',
};

/** A transaction is `{ id, receipt, isActive }`. */
export const billing = {
	storeId: Platform.OS === 'ios' ? 'apple' : 'google',
	/** Resolves to `{ id, displayPrice, price }` of each of `productIds` that the store sells. */
	getProducts: (productIds) => nativeModule.getProducts(productIds),
	/** Resolves to `{ status, transaction? }`. `status` is "purchased", "cancelled" or "pending". */
	purchase: (productId, userId) => nativeModule.purchase(productId, userId),
	/** Resolves to the transactions that are active or unfinished. It never prompts. */
	listTransactions: () => nativeModule.listTransactions(),
	/** May ask the user to sign in to the store, and resolves to false if they cancel. */
	syncPurchases: () => nativeModule.syncPurchases(),
	finishTransaction: (id) => nativeModule.finishTransaction(id),
	/** Calls `listener` when a transaction changes outside `purchase`. Returns the unsubscriber. */
	subscribe(listener) {
		const subscription = nativeModule.addListener('onTransactionsChange', listener);
		return () => subscription.remove();
	},
	openSubscriptions: (storeId) => Linking.openURL(SUBSCRIPTIONS_URLS[storeId]),
};
