/** @typedef {import('./schema').components['schemas']} Schemas */

export function createProfileApi(sendRequest) {
	return {
		/** @type {() => Promise<Schemas['Profile']>} */
		getProfile: () => sendRequest({ url: '/me' }),
		/** @type {(data: Schemas['ProfileUpdate']) => Promise<Schemas['Profile']>} */
		updateProfile: (data) => sendRequest({ method: 'PATCH', url: '/me', data }),
		/** @type {() => Promise<Schemas['Profile']>} */
		regenerateInviteCode: () => sendRequest({ method: 'POST', url: '/me/invite-code' }),
		/** @type {(avatarUrl: string) => Promise<ArrayBuffer>} */
		getAvatar: (avatarUrl) =>
			sendRequest({ url: avatarUrl.replace(/^\/api/, ''), responseType: 'arraybuffer' }),
	};
}
