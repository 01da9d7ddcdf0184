import { SECOND_MS } from '@/constants/time';
import { getDistanceM } from '@/lib/geo';

const SPEEDS_M_PER_S = { walk: 1.3, cycle: 5, drive: 9, transit: 5 };

/** Returns the time that `mode` takes for `distanceM` along streets. */
export function getTravelDurationMs(distanceM, mode) {
	return Math.round((distanceM / SPEEDS_M_PER_S[mode]) * SECOND_MS);
}

/**
 * Builds the path through `corners`, each `[lat, lng]`, as travelled by `mode` from `startedAt`.
 * Each of its `points` has a `recordedAt`.
 */
export function buildPath(corners, mode, startedAt) {
	const points = [];
	let distanceM = 0;
	for (const [lat, lng] of corners) {
		if (points.length > 0) distanceM += getDistanceM(points.at(-1), { lat, lng });
		points.push({ lat, lng, recordedAt: startedAt + getTravelDurationMs(distanceM, mode) });
	}
	return { points, distanceM, startedAt, endedAt: points.at(-1).recordedAt };
}

/** Returns the `points` up to the position at `instant`, which must precede the last of them. */
export function slicePath(points, instant) {
	const nextIndex = points.findIndex(({ recordedAt }) => recordedAt > instant);
	const previous = points[nextIndex - 1];
	const next = points[nextIndex];
	const fraction = (instant - previous.recordedAt) / (next.recordedAt - previous.recordedAt);
	const position = {
		lat: previous.lat + fraction * (next.lat - previous.lat),
		lng: previous.lng + fraction * (next.lng - previous.lng),
		recordedAt: instant,
	};
	return [...points.slice(0, nextIndex), position];
}
