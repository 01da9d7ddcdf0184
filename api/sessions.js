/** @typedef {import('./schema').components['schemas']} Schemas */

export function createSessionsApi(sendRequest) {
	return {
		/** @type {() => Promise<Schemas['SessionList']>} */
		listSessions: () => sendRequest({ url: '/sessions' }),
		revokeSession: (sessionId) => sendRequest({ method: 'DELETE', url: `/sessions/${sessionId}` }),
		signOut: () => sendRequest({ method: 'DELETE', url: '/sessions/current' }),
	};
}
