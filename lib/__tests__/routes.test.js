import { fitPointsToSquare, formatRouteDay, formatRouteTitle } from '../routes';

const getLocalTime = (day, hour) => new Date(2026, 5, day, hour).getTime();

test('a recorded route is named after its time of day', () => {
	expect(formatRouteTitle({ startedAt: getLocalTime(15, 18) })).toBe('Evening route');
});

test.each([
	[15, 0, 'Today'],
	[14, 23, 'Yesterday'],
	[12, 9, 'Friday'],
	[8, 9, 'Jun 8'],
])('on June 15, a route of June %d at %d:00 is from "%s"', (day, hour, expectedText) => {
	const route = { startedAt: getLocalTime(day, hour) };

	expect(formatRouteDay(route, getLocalTime(15, 1))).toBe(expectedText);
});

test('a thumbnail runs west to east across the antimeridian', () => {
	const points = [
		{ lat: 0, lng: 179 },
		{ lat: 0, lng: -179 },
	];

	expect(fitPointsToSquare(points, 48, 8)).toEqual([
		{ x: 8, y: 24 },
		{ x: 40, y: 24 },
	]);
});

test('a thumbnail centres a single point', () => {
	expect(fitPointsToSquare([{ lat: 43, lng: -79 }], 48, 8)).toEqual([{ x: 24, y: 24 }]);
});
