import { MINUTE_MS } from '@/constants/time';
import { buildSnapshot } from '@/lib/widgetSnapshot';

import { buildFriend } from './builders';

export const OWN_POSITION = { lat: 43.65, lng: -79.38 };

const METRES_PER_DEGREE = 111_195;

/** Builds a friend who shares a location `northM` north of `OWN_POSITION`. */
export function buildLocatedFriend({ northM = 1200, access, location, ...fields } = {}) {
	return buildFriend({
		access: { location: true, ...access },
		location: {
			lat: OWN_POSITION.lat + northM / METRES_PER_DEGREE,
			lng: OWN_POSITION.lng,
			accuracyM: 10,
			isApproximate: false,
			recordedAt: Date.now() - MINUTE_MS,
			...location,
		},
		...fields,
	});
}

/** Builds a friend who shares only a trip. */
export function buildTravellingFriend({ access, trip, ...fields } = {}) {
	return buildLocatedFriend({
		access: { location: false, trips: true, ...access },
		trip: {
			id: 'trip-1',
			state: 'active',
			mode: 'walk',
			destName: 'Union Station',
			destLat: 43.645,
			destLng: -79.38,
			distanceM: 3000,
			remainingM: 900,
			startedAt: Date.now() - 20 * MINUTE_MS,
			locatedAt: Date.now() - MINUTE_MS,
			etaAt: Date.now() + 12 * MINUTE_MS,
			...trip,
		},
		...fields,
	});
}

export function buildHeartRateReading(fields) {
	const measuredAt = Date.now() - 5 * MINUTE_MS;
	return { type: 'hr', value: 66, localDate: '2027-01-11', measuredAt, ...fields };
}

export function buildTestSnapshot(sources) {
	return buildSnapshot({
		friends: [],
		readings: [],
		position: OWN_POSITION,
		now: Date.now(),
		...sources,
	});
}
