/** Returns the profile of `email` with `sendRequest` and `shareWith`, which act as that member. */
async function loadMember(server, email) {
	let tokens = await server.sendRequest('POST', '/dev/sessions', { email });

	async function sendRequest(method, path, body) {
		// The test clock may have expired the access token.
		tokens = await server.sendRequest('POST', '/api/sessions/refresh', {
			refreshToken: tokens.refreshToken,
		});
		return server.sendRequest(method, `/api${path}`, body, {
			Authorization: `Bearer ${tokens.accessToken}`,
		});
	}

	async function shareWith(friend, change) {
		const { friends } = await sendRequest('GET', '/circle');
		const expectedUpdatedAt = friends.find(({ id }) => id === friend.id).policy.updatedAt;
		return sendRequest('PATCH', `/friends/${friend.id}/sharing`, { ...change, expectedUpdatedAt });
	}

	return { ...(await sendRequest('GET', '/me')), sendRequest, shareWith };
}

/** Creates members on `server`. */
function createMemberFactory(server) {
	async function create(displayName, { hasPlus = false } = {}) {
		const { email } = await server.sendRequest('POST', '/dev/members', { displayName, hasPlus });
		return loadMember(server, email);
	}

	async function makeFriends(first, second) {
		await server.sendRequest('POST', '/dev/friendships', { userIds: [first.id, second.id] });
	}

	return {
		create,
		makeFriends,
		/** Creates a friend of `member`. Neither shares anything. */
		async createFriend(member, displayName, options) {
			const friend = await create(displayName, options);
			await makeFriends(member, friend);
			return friend;
		},
		/** Recreates the sample members, and returns the one called `name`. */
		async seed(name = 'Alex') {
			await server.sendRequest('POST', '/dev/seed');
			return this.loadSeeded(name);
		},
		loadSeeded: (name) => loadMember(server, `${name.toLowerCase()}@example.com`),
	};
}

module.exports = { createMemberFactory };
