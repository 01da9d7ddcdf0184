const { randomUUID } = require('node:crypto');

/** Where the development phone stands. */
const CITY_HALL = { lat: 43.6532, lng: -79.3832 };
/** A bundled place 2 km from `CITY_HALL`. */
const DISTILLERY = { name: 'Distillery District', lat: 43.6503, lng: -79.3596 };

/** Starts a walk of `member` through the API, and lets `followers` follow it. */
async function startTrip(member, followers, { from = CITY_HALL, to = DISTILLERY } = {}) {
	for (const follower of followers) await member.shareWith(follower, { trips: true });
	return member.sendRequest('POST', '/trips', {
		id: randomUUID(),
		destName: to.name,
		destLat: to.lat,
		destLng: to.lng,
		mode: 'walk',
		followerIds: followers.map(({ id }) => id),
		position: { ...from, accuracyM: 10 },
	});
}

/** Shares the location of `member` with `viewer`, and uploads `position`. */
async function shareLocation(member, viewer, position, { isLocationApproximate = false } = {}) {
	const policy = await member.shareWith(viewer, { location: true, isLocationApproximate });
	await member.sendRequest('POST', '/locations', {
		points: [{ ...position, accuracyM: 10, recordedAt: policy.updatedAt + 1000 }],
	});
}

module.exports = { CITY_HALL, DISTILLERY, shareLocation, startTrip };
