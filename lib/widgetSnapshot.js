import { RANGE_DAYS } from '@/constants/metrics';
import { DAY_MS } from '@/constants/time';

import { getAvatarColor } from './avatarColor';
import { removeUnsharedData } from './circle';
import { formatFriendDistance } from './distance';
import { formatDistance, getBounds, getDistanceM } from './geo';
import { getInitial } from './text';
import { getTripExpiry, getTripProgress, isTripLate, TRAVEL_PHRASES } from './trips';

export const APP_URL = 'nearbeat://';

/** What the widgets show while nobody is signed in. */
export const EMPTY_SNAPSHOT = { friends: [], pins: [], trips: [] };

// One friend far away would push the pins of the friends in town on top of each other.
const LOCAL_RADIUS_M = 50_000;
const MAX_FRAMED_PIN_COUNT = 4;
const MIN_REGION_SPAN_DEGREES = 0.02;
const REGION_PADDING_FACTOR = 2.2;

function buildHeartRate(readings) {
	const reading = readings.find(({ type }) => type === 'hr');
	if (!reading) return undefined;
	return {
		value: Math.round(reading.value),
		measuredAt: reading.measuredAt,
		staleAt: reading.measuredAt + DAY_MS,
		expiresAt: reading.measuredAt + RANGE_DAYS.week * DAY_MS,
	};
}

function buildPerson({ id, displayName }) {
	return {
		id,
		name: displayName,
		initial: getInitial(displayName),
		color: getAvatarColor(id),
		url: `${APP_URL}map?friendId=${id}`,
	};
}

/** `value` and `unit` are "4.8" and "km". For a `text` such as "Nearby", `unit` is empty. */
function buildDistance(location, position) {
	const options = { now: location.recordedAt, isCompact: true };
	const text = formatFriendDistance(location, position, options);
	const [, value = text, unit = ''] = text.match(/^(.+) (m|km|ft|mi)$/) ?? [];
	return { text, value, unit };
}

/** A location lasts while the sharing or a trip allows it, and at most 24 hours. */
function getLocationExpiry(friend) {
	const { access, location, trip } = friend;
	const isShared = Boolean(removeUnsharedData({ ...friend, trip: undefined }).location);
	const sharingEndsAt = isShared ? (access.locationEndsAt ?? Infinity) : 0;
	const tripEndsAt = location.recordedAt >= trip?.startedAt ? getTripExpiry(trip) : 0;
	return Math.min(location.recordedAt + DAY_MS, Math.max(sharingEndsAt, tripEndsAt));
}

function buildPin(friend, position) {
	const { lat, lng, isApproximate, recordedAt } = friend.location;
	return {
		person: buildPerson(friend),
		coordinates: { lat, lng },
		isApproximate,
		distance: position ? buildDistance(friend.location, position) : undefined,
		recordedAt,
		expiresAt: getLocationExpiry(friend),
	};
}

function buildTrip(friend, now) {
	const { trip } = friend;
	return {
		id: trip.id,
		person: buildPerson(friend),
		title: `${friend.displayName} is ${TRAVEL_PHRASES[trip.mode]}`,
		destination: trip.destName,
		mode: trip.mode,
		progress: getTripProgress(trip),
		remainingText: `${formatDistance(trip.remainingM ?? trip.distanceM)} to go`,
		isLate: isTripLate(trip, now),
		etaAt: trip.etaAt,
		locatedAt: trip.locatedAt ?? trip.startedAt,
		expiresAt: getTripExpiry(trip),
	};
}

function sortByDistance(pins, origin) {
	const measurePin = (pin) => getDistanceM(origin, pin.coordinates);
	return [...pins].sort((first, second) => measurePin(first) - measurePin(second));
}

/** Frames `origin` and the first of `pins`, which are sorted by their distance from it. */
function buildRegion(pins, origin) {
	const points = pins.slice(0, MAX_FRAMED_PIN_COUNT).map((pin) => pin.coordinates);
	const localPoints = points.filter((point) => getDistanceM(origin, point) <= LOCAL_RADIUS_M);
	const bounds = getBounds([origin, ...(localPoints.length > 0 ? localPoints : points)]);
	const padSpan = (span, maxSpan) =>
		Math.min(Math.max(span * REGION_PADDING_FACTOR, MIN_REGION_SPAN_DEGREES), maxSpan);
	return {
		center: bounds.center,
		latSpan: padSpan(bounds.latSpan, 2 * (90 - Math.abs(bounds.center.lat))),
		lngSpan: padSpan(bounds.lngSpan, 360),
	};
}

/** Drops the items of `snapshot` whose `expiresAt` is not after `now`. */
export function removeExpiredItems(snapshot, now) {
	const isCurrent = (item) => item?.expiresAt > now;
	return {
		...snapshot,
		heartRate: isCurrent(snapshot.heartRate) ? snapshot.heartRate : undefined,
		pins: snapshot.pins.filter(isCurrent),
		trips: snapshot.trips.filter(isCurrent),
	};
}

/**
 * Builds all that the widgets and the lock screen show. `targets/widgets/Snapshot.swift` decodes
 * the result. Times are UTC milliseconds, and no item may be shown from its `expiresAt` on.
 * @param {object} sources
 * @param {import('./circle').Friend[]} sources.friends
 * @param {object[]} sources.readings The user's own latest readings.
 * @param {import('./geo').Coordinates | null} sources.position The phone's own position.
 * @param {number} sources.now
 */
export function buildSnapshot({ friends, readings, position, now }) {
	const snapshot = removeExpiredItems(
		{
			heartRate: buildHeartRate(readings),
			friends: friends.map(buildPerson),
			pins: friends.filter(({ location }) => location).map((friend) => buildPin(friend, position)),
			trips: friends
				.filter(({ trip }) => trip)
				.map((friend) => buildTrip(friend, now))
				.sort((first, second) => first.etaAt - second.etaAt),
		},
		now,
	);
	if (snapshot.pins.length === 0) return snapshot;

	const ownCoordinates = position ? { lat: position.lat, lng: position.lng } : undefined;
	const origin = ownCoordinates ?? snapshot.pins[0].coordinates;
	const pins = sortByDistance(snapshot.pins, origin);
	return { ...snapshot, pins, position: ownCoordinates, region: buildRegion(pins, origin) };
}

/** Returns the first instant after `now` at which a widget looks different, or Infinity. */
export function findNextChange({ heartRate, pins, trips }, now) {
	const instants = [
		heartRate?.staleAt,
		heartRate?.expiresAt,
		...pins.map((pin) => pin.expiresAt),
		...trips.flatMap((trip) => [trip.etaAt, trip.expiresAt]),
	];
	return Math.min(...instants.filter((instant) => instant > now));
}
