/** @typedef {{ lat: number, lng: number, accuracyM: number, recordedAt: number }} Point */

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { getDistanceM } from './geo';
import { ARRIVAL_RADIUS_M, getDestination, getTripExpiry } from './trips';

const MAX_ACCURACY_M = 500;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MIN_MOVE_M = 100;
const ARRIVAL_INTERVAL_MS = 10 * SECOND_MS;
const TRIP_INTERVAL_MS = 5 * MINUTE_MS;

export function isPermissionGranted(permission) {
	return permission === 'whileUsing' || permission === 'always';
}

/** @param {Point} point */
export function isPointUsable({ lat, lng, accuracyM, recordedAt }, now) {
	// A receiver without a fix reports (0, 0), or a negative accuracy.
	const hasCoordinates = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
	const isAccurate = Number.isFinite(accuracyM) && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
	return hasCoordinates && isAccurate && recordedAt <= now + MAX_CLOCK_SKEW_MS;
}

export function getArrivalRegion(trip) {
	return { ...getDestination(trip), radiusM: ARRIVAL_RADIUS_M };
}

export function isAtDestination(point, trip) {
	return getDistanceM(point, getDestination(trip)) <= ARRIVAL_RADIUS_M;
}

/** Tells whether `point` is worth uploading after `lastUpload`. `trip` is the active one or null. */
export function isUploadDue(point, lastUpload, trip) {
	if (!lastUpload) return true;
	const elapsedMs = point.recordedAt - lastUpload.recordedAt;
	if (elapsedMs <= 0) return false;
	if (getDistanceM(lastUpload, point) >= MIN_MOVE_M) return true;
	if (!trip) return false;
	if (!isAtDestination(point, trip)) return elapsedMs >= TRIP_INTERVAL_MS;
	// iOS reports a point every second, and the trip stays active until the server has answered.
	return !isAtDestination(lastUpload, trip) || elapsedMs >= ARRIVAL_INTERVAL_MS;
}

/**
 * Returns what the phone's location is needed for at `now`: `viewers` (the friends who may see
 * it), the active `trip` or null, and `isRecording` with `recordingSince`. A restriction among the
 * outbox's `unsentItems` applies before the server knows of it.
 */
export function getLocationDemand({ friends, profile, trip, settings, unsentItems, now }) {
	const listPayloads = (kind) =>
		unsentItems.filter((item) => item.kind === kind).map((item) => item.payload);
	const isPaused = Boolean(profile?.isSharingPaused) || listPayloads('pause').length > 0;
	const stoppedFriendIds = listPayloads('sharing')
		.filter(({ change }) => change.location === false)
		.map(({ friendId }) => friendId);
	const isViewer = ({ id, policy }) =>
		policy.location && (policy.locationEndsAt ?? Infinity) > now && !stoppedFriendIds.includes(id);
	const isTripActive = trip && now < getTripExpiry(trip);

	return {
		viewers: isPaused ? [] : friends.filter(isViewer),
		trip: isTripActive && !isPaused ? trip : null,
		isRecording:
			Boolean(settings?.isRecordingRoutes) && listPayloads('locationSettings').length === 0,
		recordingSince: settings?.recordingSince,
	};
}

export function hasDemand({ viewers, trip, isRecording }) {
	return viewers.length > 0 || Boolean(trip) || isRecording;
}

/** Returns the background updates for `demand` that `permission` allows: a mode, or null. */
export function getUpdateMode(demand, permission) {
	if (demand.trip && isPermissionGranted(permission)) return 'trip';
	return hasDemand(demand) && permission === 'always' ? 'movement' : null;
}

/** Returns what keeps the phone from meeting `demand`: "off", "imprecise", "foregroundOnly" or null. */
export function findPermissionIssue(demand, { permission, isPrecise }) {
	if (!hasDemand(demand)) return null;
	if (!isPermissionGranted(permission)) return 'off';
	if (!isPrecise) return 'imprecise';
	return getUpdateMode(demand, permission) ? null : 'foregroundOnly';
}
