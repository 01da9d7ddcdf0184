import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { buildPath } from './paths';

/** The user's past routes, newest first. One with a `destName` was shared as a trip. */
const ROUTES = [
	{
		daysAgo: 1,
		startTime: { hours: 18, minutes: 10 },
		mode: 'walk',
		destName: 'St. Lawrence Market',
		corners: [
			[43.6524, -79.3921],
			[43.6499, -79.3911],
			[43.6524, -79.3792],
			[43.6492, -79.3779],
			[43.6504, -79.3719],
			[43.6487, -79.3715],
		],
	},
	{
		daysAgo: 2,
		startTime: { hours: 7, minutes: 45 },
		mode: 'walk',
		corners: [
			[43.6524, -79.3921],
			[43.6541, -79.3928],
			[43.6529, -79.398],
			[43.6579, -79.4],
			[43.6599, -79.3905],
			[43.6548, -79.3884],
		],
	},
	{
		daysAgo: 4,
		startTime: { hours: 13, minutes: 20 },
		mode: 'cycle',
		destName: 'High Park',
		corners: [
			[43.6524, -79.3921],
			[43.6499, -79.3911],
			[43.6438, -79.4223],
			[43.6493, -79.4245],
			[43.6505, -79.44],
			[43.6484, -79.45],
			[43.6466, -79.4582],
		],
	},
	{
		daysAgo: 6,
		startTime: { hours: 19, minutes: 5 },
		mode: 'walk',
		destName: 'CN Tower',
		corners: [
			[43.6524, -79.3921],
			[43.6465, -79.3898],
			[43.6472, -79.3866],
			[43.6446, -79.3854],
			[43.6426, -79.3871],
		],
	},
];

/** @returns {import('@/api/schema').components['schemas']['RouteDetail'][]} */
export function buildRoutes(openedAt) {
	return ROUTES.map(({ daysAgo, startTime, mode, destName, corners }, index) => {
		const path = buildPath(corners, mode, set(addDays(openedAt, -daysAgo), startTime).getTime());
		const [destLat, destLng] = corners.at(-1);
		return {
			...path,
			id: `sample-route-${index}`,
			thumbnail: path.points,
			trip: destName && { destName, destLat, destLng, mode, state: 'arrived' },
		};
	});
}
