import { randomUUID } from 'node:crypto';

export const USER_ID = '00000000-0000-4000-8000-000000000001';

export const TOKENS = { userId: USER_ID, accessToken: 'access-1', refreshToken: 'refresh-1' };

export const NOTHING_SHARED = {
	heartRate: false,
	vitals: false,
	location: false,
	isLocationApproximate: false,
	trips: false,
};

export function buildProfile(fields) {
	return {
		id: USER_ID,
		displayName: 'Alex',
		email: 'alex@example.com',
		inviteCode: 'ABCD2345',
		plan: 'free',
		isSharingPaused: false,
		isOnboarded: true,
		...fields,
	};
}

/** `access` and `policy` need only the switches that are on. */
export function buildFriend({ access, policy, ...fields } = {}) {
	return {
		id: randomUUID(),
		displayName: 'Maya',
		historyDays: 7,
		access: { ...NOTHING_SHARED, ...access },
		policy: { ...NOTHING_SHARED, updatedAt: 1, locationEnabledAt: 0, ...policy },
		...fields,
	};
}
