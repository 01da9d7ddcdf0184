/** @typedef {import('@/api/schema').components['schemas']['FollowedTrip']} Trip */

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { formatClockTime } from './time';

/** The server refuses a destination within this distance, and counts it as an arrival. */
export const ARRIVAL_RADIUS_M = 100;

const MAX_TRIP_DURATION_MS = 12 * HOUR_MS;
// The server refreshes an ETA every 5 minutes, so a trip that is on time can pass it by that much.
const LATE_THRESHOLD_MS = 5 * MINUTE_MS;
// A phone on a trip uploads every 5 minutes, so this is two missed uploads.
const SILENCE_THRESHOLD_MS = 10 * MINUTE_MS;

/** What follows "Maya is" for each travel mode. */
export const TRAVEL_PHRASES = {
	walk: 'walking',
	drive: 'driving',
	transit: 'on transit',
	cycle: 'cycling',
};

/** Returns "12 min", "2 h" or "1 h 5 min", and at least "1 min". */
export function formatTravelTime(durationMs) {
	const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
	const hours = Math.floor(totalMinutes / 60);
	const minutes = totalMinutes % 60;
	return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** @param {Trip} trip */
export function getDestination(trip) {
	return { lat: trip.destLat, lng: trip.destLng };
}

/** Returns the instant at which the server expires `trip`, which an offline phone is not told. */
export function getTripExpiry(trip) {
	return trip.startedAt + MAX_TRIP_DURATION_MS;
}

/** Returns the covered fraction of `trip`, from 0 to 1. */
export function getTripProgress({ distanceM, remainingM = distanceM }) {
	return Math.max(0, 1 - remainingM / distanceM);
}

export function isTripLate(trip, now) {
	return now - trip.etaAt > LATE_THRESHOLD_MS;
}

/** Returns "12 min", "Due now" or "Running late". */
export function formatTimeLeft(trip, now) {
	if (isTripLate(trip, now)) return 'Running late';
	return trip.etaAt > now ? formatTravelTime(trip.etaAt - now) : 'Due now';
}

/** Returns "about 6:42 PM", or for a late trip "was due 6:42 PM". */
export function formatEta(trip, now) {
	return `${isTripLate(trip, now) ? 'was due' : 'about'} ${formatClockTime(trip.etaAt)}`;
}

/** Returns "No update for 12 min", or null while the traveller's phone is reporting. */
export function formatSilence({ startedAt, locatedAt = startedAt }, now) {
	const silenceMs = now - locatedAt;
	return silenceMs > SILENCE_THRESHOLD_MS ? `No update for ${formatTravelTime(silenceMs)}` : null;
}

/** Tells whether `trip` is late or its traveller's phone is silent. */
export function needsAttention(trip, now) {
	return isTripLate(trip, now) || formatSilence(trip, now) !== null;
}

/** Returns "Maya is following", "Maya and Jonas are following" or "3 friends are following". */
export function formatFollowers(names) {
	if (names.length === 0) return 'Sharing your trip';
	if (names.length === 1) return `${names[0]} is following`;
	return `${names.length === 2 ? names.join(' and ') : `${names.length} friends`} are following`;
}

/** Tells whether `update` describes the `cached` trip and is not older than it. */
export function isCurrentUpdate(cached, update) {
	return cached?.id === update.id && !(update.locatedAt < cached.locatedAt);
}
