/** @typedef {import('@/api/schema').components['schemas']['RoutePage']['routes'][number]} Route */

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatDistance, getBounds, normalizeLongitude } from './geo';
import { formatTravelTime } from './trips';

const NO_BREAK_SPACE = '\u00A0';
const TRIP_TITLES = { walk: 'Walk', drive: 'Drive', transit: 'Transit', cycle: 'Cycle' };

const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'long' });
const dateFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });

function getDayPeriod(instant) {
	const hour = new Date(instant).getHours();
	if (hour < 5 || hour >= 22) return 'Night';
	if (hour < 12) return 'Morning';
	return hour < 17 ? 'Afternoon' : 'Evening';
}

/**
 * Returns "Walk to Riverside Park" for a trip, and "Morning route" for recorded movement.
 * @param {Route} route
 */
export function formatRouteTitle({ startedAt, trip }) {
	return trip
		? `${TRIP_TITLES[trip.mode]} to ${trip.destName}`
		: `${getDayPeriod(startedAt)} route`;
}

/** Returns "Today", "Yesterday", a weekday of the last week, or a date. */
export function formatRouteDay({ startedAt }, now) {
	const dayCount = differenceInCalendarDays(now, startedAt);
	if (dayCount <= 0) return 'Today';
	if (dayCount === 1) return 'Yesterday';
	return (dayCount < 7 ? weekdayFormat : dateFormat).format(startedAt);
}

export function formatRouteDuration({ startedAt, endedAt }) {
	return formatTravelTime(endedAt - startedAt);
}

/** Joins the non-empty `details` with dots, so that a line breaks only between two of them. */
export function joinDetails(details) {
	return details
		.filter(Boolean)
		.map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
		.join(' · ');
}

/** Returns "Today · 2.1 km · 26 min". */
export function formatRouteSummary(route, now) {
	const parts = [
		formatRouteDay(route, now),
		formatDistance(route.distanceM),
		formatRouteDuration(route),
	];
	return joinDetails(parts);
}

/** Scales `points` to `{ x, y }` in a square of `size` less `padding`, centred and with north up. */
export function fitPointsToSquare(points, size, padding) {
	if (points.length === 0) return [];
	const { center, latSpan, lngSpan } = getBounds(points);
	const lngScale = Math.cos((center.lat * Math.PI) / 180);
	const span = Math.max(latSpan, lngSpan * lngScale);
	const scale = span > 0 ? (size - 2 * padding) / span : 0;
	return points.map(({ lat, lng }) => ({
		x: size / 2 + normalizeLongitude(lng - center.lng) * lngScale * scale,
		y: size / 2 - (lat - center.lat) * scale,
	}));
}
