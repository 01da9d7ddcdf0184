/** @typedef {import('./schema').components['schemas']} Schemas */

/** The calls that need no access token. */
export function createSignInApi(sendRequest) {
	return {
		/** @param {Schemas['CodeRequest']} data */
		sendSignInCode: (data) => sendRequest({ method: 'POST', url: '/sign-in-codes', data }),
		/** @type {(data: Schemas['SignInRequest']) => Promise<Schemas['Tokens']>} */
		signIn: (data) => sendRequest({ method: 'POST', url: '/sessions', data }),
		/** @type {(data: Schemas['RefreshRequest']) => Promise<Schemas['Tokens']>} */
		refreshSession: (data) => sendRequest({ method: 'POST', url: '/sessions/refresh', data }),
	};
}
