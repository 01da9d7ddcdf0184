const POINTS_PER_BATCH = 1000;

/** Turns on "Record my routes" for `member`, and records a spiral of `pointCount` points. */
async function recordRoute(member, { clock, pointCount, intervalMs }) {
	await member.sendRequest('PUT', '/me/location-settings', { isRecordingRoutes: true });
	const startedAt = clock.getTime() + intervalMs;
	await clock.advance((pointCount + 1) * intervalMs);

	const points = Array.from({ length: pointCount }, (_, index) => {
		const progress = index / pointCount;
		const radius = 0.004 + 0.01 * progress;
		return {
			lat: 43.6532 + radius * Math.sin(9 * progress),
			lng: -79.3832 + radius * Math.cos(9 * progress),
			accuracyM: 10,
			recordedAt: startedAt + index * intervalMs,
		};
	});
	for (let start = 0; start < pointCount; start += POINTS_PER_BATCH) {
		await member.sendRequest('POST', '/locations', {
			points: points.slice(start, start + POINTS_PER_BATCH),
		});
	}
}

module.exports = { recordRoute };
