/**
 * Web Mercator arithmetic. A camera is `{ center: { lat, lng }, zoom }`, and the world is
 * 256 × 2^zoom points wide, as in Google Maps.
 */

import { getBounds, normalizeLongitude } from './geo';

export const MIN_ZOOM = 2;
export const STREET_ZOOM = 15;
export const WORLD_CAMERA = { center: { lat: 30, lng: -30 }, zoom: MIN_ZOOM };

const MAX_FIT_ZOOM = 16;
const MAX_LATITUDE = 85.05;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

const getWorldSize = (zoom) => 256 * 2 ** zoom;

/** Returns the distance of `lat` south of the equator, as a fraction of the world's size. */
function projectLatitude(lat) {
	const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
	return -Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

function unprojectLatitude(y) {
	return Math.asin(Math.tanh(-2 * Math.PI * y)) / RADIANS_PER_DEGREE;
}

/** Returns the offset `{ x, y }` of `position` from the camera's centre, the short way round. */
export function projectPosition(position, { center, zoom }) {
	const worldSize = getWorldSize(zoom);
	return {
		x: (normalizeLongitude(position.lng - center.lng) / 360) * worldSize,
		y: (projectLatitude(position.lat) - projectLatitude(center.lat)) * worldSize,
	};
}

/** The inverse of `projectPosition`. */
export function unprojectOffset({ x, y }, { center, zoom }) {
	const worldSize = getWorldSize(zoom);
	return {
		lat: unprojectLatitude(projectLatitude(center.lat) + y / worldSize),
		lng: normalizeLongitude(center.lng + (x / worldSize) * 360),
	};
}

export function getMetresPerPoint({ center, zoom }) {
	return (EQUATOR_LENGTH_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

function getFittingZoom(spanX, spanY, { width, height }, margin) {
	const getScale = (length, span) => Math.max(length - 2 * margin, length / 3) / (256 * span);
	const zoom = Math.log2(Math.min(getScale(width, spanX), getScale(height, spanY)));
	return Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, zoom));
}

/** Returns the camera that shows all `positions` in a view of `size`, `margin` from its edges. */
export function fitCamera(positions, size, margin) {
	if (positions.length === 0) return WORLD_CAMERA;
	const { center, latSpan, lngSpan } = getBounds(positions);
	const top = projectLatitude(center.lat + latSpan / 2);
	const bottom = projectLatitude(center.lat - latSpan / 2);
	return {
		center: { lat: unprojectLatitude((top + bottom) / 2), lng: center.lng },
		zoom: getFittingZoom(lngSpan / 360, Math.abs(bottom - top), size, margin),
	};
}

/** Returns the camera that is centred on `center` and also shows `positions`. */
export function centerCamera(center, positions, size, margin) {
	const offsets = positions.map((position) => projectPosition(position, { center, zoom: 0 }));
	const getSpan = (axis) =>
		(2 * Math.max(0, ...offsets.map((offset) => Math.abs(offset[axis])))) / 256;
	const zoom = getFittingZoom(getSpan('x'), getSpan('y'), size, margin);
	return { center: { lat: center.lat, lng: center.lng }, zoom: Math.min(STREET_ZOOM, zoom) };
}
