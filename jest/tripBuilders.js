import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@/constants/time';

import { buildFriend } from './builders';

/** A walk to Union Station, half done, with 12 minutes left. */
export function buildTrip(fields) {
	const now = Date.now();
	return {
		id: randomUUID(),
		destName: 'Union Station',
		destLat: 43.6453,
		destLng: -79.3806,
		mode: 'walk',
		state: 'active',
		startedAt: now - 20 * MINUTE_MS,
		etaAt: now + 12.4 * MINUTE_MS,
		distanceM: 1800,
		remainingM: 900,
		locatedAt: now,
		...fields,
	};
}

export function buildLocation(fields) {
	return { lat: 43.65, lng: -79.39, accuracyM: 10, recordedAt: Date.now(), ...fields };
}

/** A friend who shares only `trip`. */
export function buildTraveller(trip = buildTrip()) {
	return buildFriend({ access: { trips: true }, trip, location: buildLocation() });
}
