/** @typedef {import('./schema').components['schemas']} Schemas */

export function createSharingApi(sendRequest) {
	return {
		/** @type {(friendId: string, data: Schemas['SharePolicyUpdate']) => Promise<Schemas['SharePolicyResponse']>} */
		updateSharePolicy: (friendId, data) =>
			sendRequest({ method: 'PATCH', url: `/friends/${friendId}/sharing`, data }),
		/** @type {(data: Schemas['SharingPauseUpdate']) => Promise<Schemas['Profile']>} */
		updateSharingPause: (data) => sendRequest({ method: 'PUT', url: '/me/sharing-pause', data }),
	};
}
