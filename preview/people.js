import { DAY_MS, HOUR_MS, MINUTE_MS, RETENTION_DAYS } from '@/constants/time';

/** The last six digits of an id choose the avatar's colour. */
function buildPerson(index, displayName) {
	return { id: `sample-person-00000${index}`, displayName };
}

export const MAYA = buildPerson(0, 'Maya');
export const JONAS = buildPerson(1, 'Jonas');
export const PRIYA = buildPerson(2, 'Priya');
export const DAD = buildPerson(3, 'Dad');
export const THEO = buildPerson(4, 'Theo');
export const USER = buildPerson(5, 'Robin');
export const REQUESTER = buildPerson(7, 'Noor');

export const USER_POSITION = { lat: 43.6524, lng: -79.3921, accuracyM: 12 };

/** `access` lists what the friend shares with the user, and `policy` what the user shares back. */
const FRIENDS = [
	{
		person: MAYA,
		status: { emoji: '🎧', text: 'Heading out' },
		access: ['heartRate', 'vitals', 'location', 'trips'],
		policy: ['heartRate', 'vitals', 'location', 'trips'],
	},
	{
		person: JONAS,
		status: { emoji: '📚', text: 'Exam week' },
		access: ['heartRate', 'vitals', 'location', 'trips'],
		policy: ['heartRate', 'trips'],
		location: { lat: 43.6556, lng: -79.4025, ageMs: 9 * MINUTE_MS },
	},
	{
		person: PRIYA,
		status: { emoji: '🌙', text: 'Night shift' },
		access: ['heartRate', 'vitals', 'location'],
		policy: ['heartRate', 'location', 'trips'],
		location: { lat: 45.4015, lng: -75.6506, ageMs: 25 * MINUTE_MS },
	},
	{
		person: DAD,
		status: { emoji: '🌱', text: 'In the garden' },
		access: ['heartRate', 'vitals'],
		policy: ['location', 'trips'],
	},
	{ person: THEO, access: ['heartRate'], policy: [] },
];

function buildSharedData(types) {
	return {
		heartRate: types.includes('heartRate'),
		vitals: types.includes('vitals'),
		location: types.includes('location'),
		trips: types.includes('trips'),
		isLocationApproximate: false,
	};
}

function buildLocation({ lat, lng, ageMs }, openedAt) {
	return { lat, lng, accuracyM: 15, recordedAt: openedAt - ageMs };
}

/** Builds the circle's friends, without heart rates and trips. */
export function buildFriends(openedAt) {
	const updatedAt = openedAt - RETENTION_DAYS * DAY_MS;
	return FRIENDS.map(({ person, status, access, policy, location }) => ({
		...person,
		historyDays: RETENTION_DAYS,
		access: buildSharedData(access),
		policy: { ...buildSharedData(policy), updatedAt, locationEnabledAt: updatedAt },
		status: status && { ...status, expiresAt: openedAt + 20 * HOUR_MS },
		location: location && buildLocation(location, openedAt),
	}));
}

/** The user has Plus, so that every chart and alert can be tried. */
export function buildProfile(openedAt) {
	return {
		...USER,
		email: 'robin@example.com',
		inviteCode: 'DEMO2345',
		isOnboarded: true,
		isSharingPaused: false,
		plan: 'plus',
		planExpiresAt: openedAt + 200 * DAY_MS,
		status: { emoji: '☕', text: 'Taking it slow', expiresAt: openedAt + 20 * HOUR_MS },
	};
}
