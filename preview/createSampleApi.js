import { Platform } from 'react-native';

import { DAY_MS, RETENTION_DAYS } from '@/constants/time';
import { ApiError } from '@/lib/errors';

import { createSampleChatsApi } from './chats';
import { buildFriends, buildProfile, MAYA, REQUESTER } from './people';
import { buildHistory, buildLatestReadingList, generateLatestReadings } from './readings';
import { refuseAction } from './refusal';
import { buildRoutes } from './routes';
import { estimateTrip, getTripState } from './trips';

/** The calls of `createApi` that the user triggers to change something. */
const REFUSED_CALLS = [
	'acceptFriendRequest',
	'blockPerson',
	'clearStatus',
	'confirmArrival',
	'createReport',
	'deleteAccount',
	'deleteAvatar',
	'deleteFriendRequest',
	'deleteHealthHistory',
	'deleteLocationHistory',
	'deleteRoute',
	'downloadExport',
	'endTrip',
	'regenerateInviteCode',
	'removeFriend',
	'revokeSession',
	'sendFriendRequest',
	'sendMessage',
	'sendNudge',
	'setStatus',
	'signOut',
	'startTrip',
	'submitPurchase',
	'unblockPerson',
	'updateAlertSettings',
	'updateLocationSettings',
	'updateProfile',
	'updateSharePolicy',
	'updateSharingPause',
	'uploadAvatar',
];

/** The writes that the app makes by itself. They discard their input, and report no error. */
const AUTOMATIC_CALLS = {
	acknowledgeNotifications: async () => {},
	registerDevice: async () => {},
	uploadLocations: async () => ({ dropped: [] }),
	uploadReadings: async () => ({ rejected: [] }),
};

const ALERT_SETTINGS = {
	hasPlusAlerts: true,
	plusFriends: [],
	tripUpdates: { enabled: true },
	tripLate: { enabled: true },
	resumedSharing: { enabled: false },
	hrHigh: { enabled: true, threshold: 160 },
	hrLow: { enabled: false, threshold: 40 },
};

function buildCircle(openedAt) {
	const { location, trip } = getTripState(openedAt, Date.now());
	const friends = buildFriends(openedAt).map((friend) => {
		const [{ value, measuredAt }] = generateLatestReadings(friend.id, 'hr', openedAt);
		const travel = friend.id === MAYA.id ? { location, trip } : {};
		return { ...friend, ...travel, heartRate: { value, measuredAt } };
	});
	return { friends };
}

function buildSessions(openedAt) {
	return [
		{ id: 'sample-session-0', deviceName: 'Robin’s phone', isCurrent: true, lastSeenAt: openedAt },
		{
			id: 'sample-session-1',
			deviceName: 'Robin’s tablet',
			isCurrent: false,
			lastSeenAt: openedAt - 3 * DAY_MS,
		},
	];
}

/** Creates every call of `createApi` on sample data, whose times are relative to `openedAt`. */
export function createSampleApi(openedAt) {
	const profile = buildProfile(openedAt);
	const routes = buildRoutes(openedAt);

	return {
		...Object.fromEntries(REFUSED_CALLS.map((name) => [name, refuseAction])),
		...AUTOMATIC_CALLS,
		...createSampleChatsApi(openedAt),

		getProfile: async () => profile,
		async getAvatar() {
			throw new ApiError('not_found', 404);
		},
		getPlan: async () => ({
			plan: profile.plan,
			entitlement: {
				productId: 'app.nearbeat.plus.annual',
				store: Platform.OS === 'android' ? 'google' : 'apple',
				expiresAt: profile.planExpiresAt,
			},
		}),
		getAlertSettings: async () => ALERT_SETTINGS,
		listPendingNotifications: async () => ({ notifications: [] }),
		listSessions: async () => ({ sessions: buildSessions(openedAt) }),

		getCircle: async () => buildCircle(openedAt),
		listFriendRequests: async () => ({ incoming: [REQUESTER], outgoing: [] }),
		listBlocks: async () => ({ people: [] }),

		getLatestReadings: async (userId) => buildLatestReadingList(userId, openedAt),
		getHistory: async (userId, params) => buildHistory(userId, params, openedAt),

		getActiveTrip: async () => ({}),
		getTripPath: async () => ({ points: getTripState(openedAt, Date.now()).points }),
		estimateTrip: async (request) => estimateTrip(request),

		getLocationSettings: async () => ({
			isRecordingRoutes: true,
			recordingSince: openedAt - RETENTION_DAYS * DAY_MS,
		}),
		listRoutes: async () => ({ routes, historyDays: RETENTION_DAYS }),
		async getRoute(routeId) {
			const route = routes.find(({ id }) => id === routeId);
			if (!route) throw new ApiError('route_not_found', 404);
			return route;
		},
	};
}
