/** @typedef {{ lat: number, lng: number }} Coordinates */

import { getLocales } from 'expo-localization';

const EARTH_RADIUS_M = 6_371_008.8;

// Distances under `maxSmallM` are shown in the small unit.
const METRIC_UNITS = { small: 'm', smallM: 1, maxSmallM: 995, large: 'km', largeM: 1000 };
const IMPERIAL_UNITS = {
	small: 'ft',
	smallM: 0.3048,
	maxSmallM: 160,
	large: 'mi',
	largeM: 1609.344,
};
const UNITS_BY_SYSTEM = { metric: METRIC_UNITS, us: IMPERIAL_UNITS, uk: IMPERIAL_UNITS };

const phoneSystem = getLocales()[0].measurementSystem ?? 'metric';
const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

const convertToRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the longitude in [-180, 180) that names the same meridian as `lng`. */
export function normalizeLongitude(lng) {
	return lng - 360 * Math.floor((lng + 180) / 360);
}

/**
 * Returns the great-circle distance in metres.
 * @param {Coordinates} from
 * @param {Coordinates} to
 */
export function getDistanceM(from, to) {
	const haversine =
		Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
		Math.cos(convertToRadians(from.lat)) *
			Math.cos(convertToRadians(to.lat)) *
			Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
	return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing from `from` to `to`, in degrees clockwise from north. */
export function getBearing(from, to) {
	const fromLat = convertToRadians(from.lat);
	const toLat = convertToRadians(to.lat);
	const lngDelta = convertToRadians(to.lng - from.lng);
	const east = Math.sin(lngDelta) * Math.cos(toLat);
	const north =
		Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
	return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

/**
 * Returns the smallest box around `points`, which may cross the antimeridian.
 * @param {Coordinates[]} points At least one.
 * @returns {{ center: Coordinates, latSpan: number, lngSpan: number }} Spans are in degrees.
 */
export function getBounds(points) {
	const south = points.reduce((min, { lat }) => Math.min(min, lat), Infinity);
	const north = points.reduce((max, { lat }) => Math.max(max, lat), -Infinity);
	const longitudes = points.map(({ lng }) => lng).sort((first, second) => first - second);

	// The box is the complement of the widest gap between neighbouring longitudes.
	let west = longitudes[0];
	let lngSpan = longitudes.at(-1) - west;
	for (let index = 1; index < longitudes.length; index += 1) {
		const span = 360 - (longitudes[index] - longitudes[index - 1]);
		if (span < lngSpan) [west, lngSpan] = [longitudes[index], span];
	}
	return {
		center: { lat: (south + north) / 2, lng: normalizeLongitude(west + lngSpan / 2) },
		latSpan: north - south,
		lngSpan,
	};
}

/** Returns "900 m", "4.8 km" or "312 km", or feet and miles where the phone uses them. */
export function formatDistance(metres, measurementSystem = phoneSystem) {
	const { small, smallM, maxSmallM, large, largeM } = UNITS_BY_SYSTEM[measurementSystem];
	if (metres < maxSmallM) return `${Math.round(metres / smallM / 10) * 10} ${small}`;
	const value = metres / largeM;
	return `${numberFormat.format(value < 10 ? value : Math.round(value))} ${large}`;
}

/** Returns whole kilometres or miles, at least 1. */
export function formatRoundedDistance(metres, measurementSystem = phoneSystem) {
	const { large, largeM } = UNITS_BY_SYSTEM[measurementSystem];
	return `${numberFormat.format(Math.max(1, Math.round(metres / largeM)))} ${large}`;
}
