import { projectPosition } from '@/lib/mapCamera';
import { clusterFriends, getFocusCamera } from '@/lib/mapFocus';

const SIZE = { width: 390, height: 500 };
const TORONTO = { lat: 43.6532, lng: -79.3832 };
const TRIP = { destLat: 43.6453, destLng: -79.3806 };

const buildFriendAt = (id, lat, lng, trip) => ({ id, location: { lat, lng }, trip });

function isInView(position, camera) {
	const { x, y } = projectPosition(position, camera);
	return Math.abs(x) < SIZE.width / 2 && Math.abs(y) < SIZE.height / 2;
}

function getCamera(focus, friends, user = {}) {
	return getFocusCamera(focus, { friends, user, size: SIZE });
}

describe('getFocusCamera', () => {
	test('fits friends on both sides of the antimeridian without showing the whole world', () => {
		const friends = [buildFriendAt('a', -16.8, 179.9), buildFriendAt('b', -16.7, -179.9)];

		const camera = getCamera({ kind: 'everyone' }, friends);

		expect(friends.every(({ location }) => isInView(location, camera))).toBe(true);
		expect(camera.zoom).toBeGreaterThan(10);
	});

	test('leaves a distant friend out of the overview when another is nearby', () => {
		const friends = [buildFriendAt('near', 43.66, -79.4), buildFriendAt('far', 51.5, -0.1)];

		const camera = getCamera({ kind: 'overview' }, friends, { location: TORONTO });

		expect(friends.map(({ location }) => isInView(location, camera))).toEqual([true, false]);
	});

	test('centres a selected friend and keeps their destination in view', () => {
		const friend = buildFriendAt('a', 43.7, -79.5, TRIP);

		const camera = getCamera({ kind: 'friends', friendIds: ['a'] }, [friend]);

		expect(camera.center).toEqual(friend.location);
		expect(isInView({ lat: TRIP.destLat, lng: TRIP.destLng }, camera)).toBe(true);
	});

	test('shows the whole disc of an approximate location', () => {
		const friend = { id: 'a', location: { ...TORONTO, accuracyM: 1500, isApproximate: true } };
		const eastEdge = { ...TORONTO, lng: TORONTO.lng + 0.0187 };

		expect(isInView(eastEdge, getCamera({ kind: 'friends', friendIds: ['a'] }, [friend]))).toBe(
			true,
		);
	});

	test('falls back to the overview when the selected friend leaves the map', () => {
		const user = { location: TORONTO };

		const camera = getCamera({ kind: 'friends', friendIds: ['removed'] }, [], user);

		expect(camera).toEqual(getCamera({ kind: 'overview' }, [], user));
	});
});

describe('clusterFriends', () => {
	const first = buildFriendAt('first', 43.6532, -79.3832);
	const second = buildFriendAt('second', 43.6533, -79.3833);
	const options = { camera: { center: TORONTO, zoom: 13 }, size: SIZE };

	test('groups overlapping pins', () => {
		expect(clusterFriends([first, second], options)).toEqual([[first, second]]);
	});

	test('draws a group at the selected friend', () => {
		const clusters = clusterFriends([first, second], { ...options, selectedId: 'second' });

		expect(clusters).toEqual([[second, first]]);
	});

	test('never hides one traveller beneath another', () => {
		const travellers = [first, second].map((friend) => ({ ...friend, trip: TRIP }));

		expect(clusterFriends(travellers, options)).toHaveLength(2);
	});

	test('leaves out pins far outside the view', () => {
		expect(clusterFriends([buildFriendAt('far', 51.5, -0.1)], options)).toEqual([]);
	});
});
