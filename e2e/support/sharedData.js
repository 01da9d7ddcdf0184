/** Returns the first friend in the circle of `member`, as the server shows them to `member`. */
async function getOnlyFriend(member) {
	const { friends } = await member.sendRequest('GET', '/circle');
	return friends[0];
}

function uploadLocation(member, { lat, lng }) {
	return member.sendRequest('POST', '/locations', {
		points: [{ lat, lng, accuracyM: 10, recordedAt: Date.now() }],
	});
}

module.exports = { getOnlyFriend, uploadLocation };
