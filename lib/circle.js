/** @typedef {import('@/api/schema').components['schemas']['Circle.Friend']} Friend */

import { SHARING_TYPES, TIMED_SHARING_TYPES } from '@/constants/sharing';
import { DAY_MS } from '@/constants/time';

import { getTripExpiry } from './trips';

/**
 * Drops the data of `friend` that `friend.access` does not allow. Every change to a cached friend
 * passes through here, so a late event cannot restore revoked data.
 * @param {Friend} friend
 */
export function removeUnsharedData(friend) {
	const { access, heartRate, location } = friend;
	const trip = access.trips && friend.trip?.state === 'active' ? friend.trip : undefined;
	const isTripLocation = trip && location?.recordedAt >= trip.startedAt;
	const isSharedLocation =
		access.location && (!access.isLocationApproximate || location?.isApproximate);
	return {
		...friend,
		trip,
		heartRate: access.heartRate ? heartRate : undefined,
		location: isTripLocation || isSharedLocation ? location : undefined,
	};
}

/** Returns what both `current` and `announced` allow: an event can revoke, only a fetch grants. */
export function intersectAccess(current, announced) {
	const switches = SHARING_TYPES.map((type) => [type, current[type] && announced[type]]);
	return {
		...announced,
		...Object.fromEntries(switches),
		isLocationApproximate: current.isLocationApproximate || announced.isLocationApproximate,
	};
}

function expireSharing(sharing, now) {
	const expiredTypes = TIMED_SHARING_TYPES.filter((type) => sharing[`${type}EndsAt`] <= now);
	const changes = expiredTypes.flatMap((type) => [
		[type, false],
		[`${type}EndsAt`, undefined],
	]);
	return { ...sharing, ...Object.fromEntries(changes) };
}

/** Returns the instants at which the heart rate and the location leave the history window. */
function getHistoryExpiries({ heartRate, location, historyDays }) {
	const windowMs = historyDays * DAY_MS;
	return {
		heartRate: heartRate && heartRate.measuredAt + windowMs,
		location: location && location.recordedAt + windowMs,
	};
}

/** Drops the timed sharing, status, trip, heart rate and location that have expired at `now`. */
export function applyExpiry(friend, now) {
	const historyExpiries = getHistoryExpiries(friend);
	return removeUnsharedData({
		...friend,
		access: expireSharing(friend.access, now),
		policy: expireSharing(friend.policy, now),
		status: friend.status?.expiresAt > now ? friend.status : undefined,
		trip: friend.trip && getTripExpiry(friend.trip) > now ? friend.trip : undefined,
		heartRate: historyExpiries.heartRate > now ? friend.heartRate : undefined,
		location: historyExpiries.location > now ? friend.location : undefined,
	});
}

function listExpiries(friend) {
	const { access, policy, status, trip } = friend;
	return [
		status?.expiresAt,
		trip && getTripExpiry(trip),
		...Object.values(getHistoryExpiries(friend)),
		...TIMED_SHARING_TYPES.flatMap((type) => [access[`${type}EndsAt`], policy[`${type}EndsAt`]]),
	];
}

/** Returns the earliest instant at which `applyExpiry` changes one of `friends`, or Infinity. */
export function findNextExpiry(friends) {
	return Math.min(...friends.flatMap(listExpiries).filter(Boolean));
}

const nameCollator = new Intl.Collator();

export function compareNames(first, second) {
	return nameCollator.compare(first.displayName, second.displayName);
}

/** Orders friends on a trip first, then by name. */
export function sortFriends(friends) {
	return [...friends].sort(
		(first, second) =>
			Boolean(second.trip) - Boolean(first.trip) ||
			compareNames(first, second) ||
			nameCollator.compare(first.id, second.id),
	);
}
