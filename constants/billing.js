/** The subscriptions, by the ids that both stores and the server use, in display order. */
export const PRODUCTS = {
	'app.nearbeat.plus.annual': { title: 'Annual', period: 'a year', monthCount: 12 },
	'app.nearbeat.plus.monthly': { title: 'Monthly', period: 'a month', monthCount: 1 },
};

export const PRODUCT_IDS = Object.keys(PRODUCTS);

export const STORE_NAMES = { apple: 'the App Store', google: 'Google Play' };

export const PLUS_HISTORY_DAYS = 90;
