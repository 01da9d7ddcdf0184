import { PRODUCTS } from '@/constants/billing';

import { isRefusal } from './errors';
import { formatCount } from './text';

/** A failed call to the phone's store. `code` is a key of `ERROR_MESSAGES`. */
export class BillingError extends Error {
	constructor(code, cause) {
		super(code, { cause });
		this.name = 'BillingError';
		this.code = code;
	}
}

/** Tells whether submitting the same receipt again cannot succeed. */
export function isFinalRefusal(error) {
	return isRefusal(error) && error.code !== 'purchase_pending';
}

function getMonthlyPrice({ id, price }) {
	return price / PRODUCTS[id].monthCount;
}

/** Returns what `product` saves over the dearest of `products` per month, rounded down. */
export function getSavingPercent(product, products) {
	const highestPrice = Math.max(...products.map(getMonthlyPrice));
	const savingPercent = (1 - getMonthlyPrice(product) / highestPrice) * 100;
	// Rounding first keeps a floating-point 19.999… from becoming 19.
	return Math.floor(Number(savingPercent.toFixed(6)));
}

/** Returns "Plus through Maya", "… Maya and Jonas" or "… Maya and 2 others". */
export function formatPlusThrough([firstFriend, ...otherFriends]) {
	const text = `Plus through ${firstFriend.displayName}`;
	if (otherFriends.length === 0) return text;
	if (otherFriends.length === 1) return `${text} and ${otherFriends[0].displayName}`;
	return `${text} and ${formatCount(otherFriends.length, 'other')}`;
}
