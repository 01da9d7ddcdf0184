const DAY_MS = 24 * 60 * 60 * 1000;

/** Uploads heart rates of `member`, each `{ value, ageDays }`. */
function uploadHeartRates(member, samples) {
	const readings = samples.map(({ value, ageDays }) => {
		const measuredAt = Math.round(Date.now() - ageDays * DAY_MS);
		const localDate = new Date(measuredAt).toISOString().slice(0, 10);
		return { type: 'hr', value, measuredAt, localDate, source: 'watch' };
	});
	return member.sendRequest('POST', '/readings', { readings, utcOffsetMinutes: 0 });
}

module.exports = { uploadHeartRates };
