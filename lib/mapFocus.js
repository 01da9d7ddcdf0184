import { getDistanceM } from './geo';
import {
	centerCamera,
	fitCamera,
	getMetresPerPoint,
	projectPosition,
	unprojectOffset,
} from './mapCamera';
import { getDestination } from './trips';

const FIT_MARGIN = 64;
const NEARBY_RADIUS_M = 50_000;
const CLUSTER_RADIUS = 60;

/** Returns the opposite corners of the disc of an approximate `location`, else `location` itself. */
function listExtent(location) {
	if (!location.isApproximate) return [location];
	const camera = { center: location, zoom: 0 };
	const radius = location.accuracyM / getMetresPerPoint(camera);
	return [-radius, radius].map((offset) => unprojectOffset({ x: offset, y: offset }, camera));
}

function listPositions({ location, trip }) {
	return [...(location ? listExtent(location) : []), ...(trip ? [getDestination(trip)] : [])];
}

/** Prefers the friends near `user`, and among those the ones on a trip. */
function listPeopleOfInterest(friends, user) {
	const isNearby = ({ location }) =>
		!user.location || getDistanceM(user.location, location) <= NEARBY_RADIUS_M;
	const nearbyFriends = friends.filter(isNearby);
	const travellers = nearbyFriends.filter(({ trip }) => trip);
	if (user.trip || travellers.length > 0) return [user, ...travellers];
	return [user, ...(nearbyFriends.length > 0 ? nearbyFriends : friends)];
}

/**
 * Returns the camera for a map of `size`. `friends` all have a location, and `user` is
 * `{ location?, trip? }`. `focus.kind` is "overview", "everyone", "user", or "friends" with
 * `focus.friendIds`. A focus on nobody who is on the map gives the overview.
 */
export function getFocusCamera(focus, { friends, user, size }) {
	const fitPeople = (people) => fitCamera(people.flatMap(listPositions), size, FIT_MARGIN);
	const centerPerson = (person) =>
		centerCamera(person.location, listPositions(person), size, FIT_MARGIN);
	const focusedFriends = friends.filter(({ id }) => focus.friendIds?.includes(id));

	if (focus.kind === 'everyone') return fitPeople([user, ...friends]);
	if (focus.kind === 'user' && user.location) return centerPerson(user);
	if (focusedFriends.length === 1) return centerPerson(focusedFriends[0]);
	if (focusedFriends.length > 1) return fitPeople(focusedFriends);
	return fitPeople(listPeopleOfInterest(friends, user));
}

/**
 * Groups the `friends` whose pins would overlap under `camera`, and leaves out those more than one
 * view of `size` from its centre. A group is drawn at its first friend. The friend `selectedId`
 * and friends on a trip are always first in a group.
 */
export function clusterFriends(friends, { camera, size, selectedId }) {
	const isProminent = ({ id, trip }) => id === selectedId || Boolean(trip);
	const orderedFriends = [...friends].sort(
		(first, second) => isProminent(second) - isProminent(first),
	);
	const clusters = [];
	for (const friend of orderedFriends) {
		const { x, y } = projectPosition(friend.location, camera);
		if (Math.abs(x) > size.width || Math.abs(y) > size.height) continue;
		const overlaps = (cluster) => Math.hypot(cluster.x - x, cluster.y - y) < CLUSTER_RADIUS;
		const cluster = !isProminent(friend) && clusters.find(overlaps);
		if (cluster) cluster.members.push(friend);
		else clusters.push({ x, y, members: [friend] });
	}
	return clusters.map(({ members }) => members);
}
