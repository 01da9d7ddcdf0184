import { MINUTE_MS } from '@/constants/time';
import { getDistanceM } from '@/lib/geo';
import { TRAVEL_PHRASES } from '@/lib/trips';

import { buildPath, getTravelDurationMs, slicePath } from './paths';

const MODE = 'cycle';
const CORNERS = [
	[43.6455, -79.4131],
	[43.6472, -79.404],
	[43.6439, -79.4027],
	[43.6455, -79.395],
	[43.6465, -79.3898],
	[43.644, -79.3887],
	[43.6453, -79.3806],
];
const LEGS = [
	{ destName: 'Union Station', corners: CORNERS },
	{ destName: 'Trinity Bellwoods Park', corners: [...CORNERS].reverse() },
];
const LEG_DURATION_MS = buildPath(CORNERS, MODE, 0).endedAt;
const ELAPSED_AT_OPENING_MS = 3.5 * MINUTE_MS;
// Streets are longer than the straight line.
const DETOUR_FACTOR = 1.3;

/**
 * Returns the followed `trip` at `now`, with the traveller's `location` and the `points` so far.
 * On each arrival a trip in the opposite direction starts, so there always is one.
 */
export function getTripState(openedAt, now) {
	const firstStartedAt = openedAt - ELAPSED_AT_OPENING_MS;
	const legIndex = Math.floor((now - firstStartedAt) / LEG_DURATION_MS);
	const { destName, corners } = LEGS.at(legIndex % LEGS.length);
	const path = buildPath(corners, MODE, firstStartedAt + legIndex * LEG_DURATION_MS);
	const points = slicePath(path.points, now);
	const destination = path.points.at(-1);
	return {
		points,
		location: { ...points.at(-1), accuracyM: 10 },
		trip: {
			id: `sample-trip-${legIndex}`,
			state: 'active',
			mode: MODE,
			destName,
			destLat: destination.lat,
			destLng: destination.lng,
			distanceM: getDistanceM(points[0], destination),
			remainingM: getDistanceM(points.at(-1), destination),
			startedAt: path.startedAt,
			locatedAt: now,
			etaAt: path.endedAt,
		},
	};
}

/** @returns {import('@/api/schema').components['schemas']['TripEstimate']} */
export function estimateTrip({ lat, lng, destLat, destLng }) {
	const distanceM = getDistanceM({ lat, lng }, { lat: destLat, lng: destLng });
	const modes = Object.keys(TRAVEL_PHRASES).map((mode) => ({
		mode,
		durationMs: getTravelDurationMs(DETOUR_FACTOR * distanceM, mode),
	}));
	return { distanceM, modes };
}
