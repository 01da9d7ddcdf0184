/** @typedef {import('./schema').components['schemas']} Schemas */

export function createFriendsApi(sendRequest) {
	return {
		/** @type {() => Promise<Schemas['Circle']>} */
		getCircle: () => sendRequest({ url: '/circle' }),
		removeFriend: (friendId) => sendRequest({ method: 'DELETE', url: `/friends/${friendId}` }),
		/** @type {() => Promise<Schemas['FriendRequestList']>} */
		listFriendRequests: () => sendRequest({ url: '/friend-requests' }),
		/** @type {(data: Schemas['FriendRequestCreate']) => Promise<Schemas['FriendRequestResult']>} */
		sendFriendRequest: (data) => sendRequest({ method: 'POST', url: '/friend-requests', data }),
		acceptFriendRequest: (userId) =>
			sendRequest({ method: 'POST', url: `/friend-requests/${userId}/accept` }),
		deleteFriendRequest: (userId) =>
			sendRequest({ method: 'DELETE', url: `/friend-requests/${userId}` }),
	};
}
