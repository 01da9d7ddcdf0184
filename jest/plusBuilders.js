import { PRODUCT_IDS } from '@/constants/billing';
import { DAY_MS } from '@/constants/time';

export const [ANNUAL_ID, MONTHLY_ID] = PRODUCT_IDS;

export function buildPlusPlan(fields) {
	const expiresAt = Date.now() + 365 * DAY_MS;
	return {
		plan: 'plus',
		entitlement: { productId: ANNUAL_ID, store: 'apple', expiresAt, ...fields },
	};
}

export function buildAlertSettings(fields) {
	return {
		tripUpdates: { enabled: true },
		tripLate: { enabled: false },
		resumedSharing: { enabled: false },
		hrHigh: { enabled: false, threshold: 120 },
		hrLow: { enabled: false, threshold: 45 },
		hasPlusAlerts: true,
		plusFriends: [],
		...fields,
	};
}
