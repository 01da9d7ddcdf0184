import { formatDistance, formatRoundedDistance, getBearing, getBounds, getDistanceM } from '../geo';

const ORIGIN = { lat: 0, lng: 0 };

test('getDistanceM follows the great circle', () => {
	const london = { lat: 51.5074, lng: -0.1278 };
	const newYork = { lat: 40.7128, lng: -74.006 };

	expect(getDistanceM(london, newYork) / 1000).toBeCloseTo(5570, 0);
});

test('getDistanceM takes the short way across the antimeridian', () => {
	expect(getDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222, 0);
});

test.each([
	[{ lat: 1, lng: 0 }, 0],
	[{ lat: 0, lng: 1 }, 90],
	[{ lat: -1, lng: 0 }, 180],
	[{ lat: 0, lng: -1 }, 270],
])('getBearing to %j is %d degrees', (destination, expectedBearing) => {
	expect(getBearing(ORIGIN, destination)).toBeCloseTo(expectedBearing);
});

test('getBounds encloses the points', () => {
	const bounds = getBounds([
		{ lat: 40, lng: -70 },
		{ lat: 44, lng: -80 },
		{ lat: 41, lng: -75 },
	]);

	expect(bounds).toEqual({ center: { lat: 42, lng: -75 }, latSpan: 4, lngSpan: 10 });
});

test('getBounds crosses the antimeridian when that box is smaller', () => {
	const bounds = getBounds([
		{ lat: 0, lng: 178 },
		{ lat: 0, lng: -176 },
	]);

	expect(bounds).toMatchObject({ center: { lng: -179 }, lngSpan: 6 });
});

test.each([
	[904, 'metric', '900 m'],
	[996, 'metric', '1 km'],
	[4830, 'metric', '4.8 km'],
	[312_400, 'metric', '312 km'],
	[100, 'us', '330 ft'],
	[170, 'us', '0.1 mi'],
	[4500, 'uk', '2.8 mi'],
])('formatDistance shows %d m in the %s system as %s', (metres, system, expectedText) => {
	expect(formatDistance(metres, system)).toBe(expectedText);
});

test('formatRoundedDistance never shows zero', () => {
	expect(formatRoundedDistance(300, 'metric')).toBe('1 km');
});
