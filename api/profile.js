/** @typedef {import('./schema').components['schemas']} Schemas */

export function createProfileApi(sendRequest) {
	return {
		/** @type {() => Promise<Schemas['Profile']>} */
		getProfile: () => sendRequest({ url: '/me' }),
		/** @type {(data: Schemas['ProfileUpdate']) => Promise<Schemas['Profile']>} */
		updateProfile: (data) => sendRequest({ method: 'PATCH', url: '/me', data }),
		/** @type {() => Promise<Schemas['Profile']>} */
		regenerateInviteCode: () => sendRequest({ method: 'POST', url: '/me/invite-code' }),
		/** @type {(data: Schemas['StatusUpdate']) => Promise<Schemas['Profile']>} */
		setStatus: (data) => sendRequest({ method: 'PUT', url: '/me/status', data }),
		/** @type {() => Promise<Schemas['Profile']>} */
		clearStatus: () => sendRequest({ method: 'DELETE', url: '/me/status' }),
		/** @type {(photo: { uri: string, name: string, type: string }) => Promise<Schemas['Profile']>} */
		uploadAvatar(photo) {
			const data = new FormData();
			data.append('image', photo);
			return sendRequest({ method: 'PUT', url: '/me/avatar', data });
		},
		/** @type {() => Promise<Schemas['Profile']>} */
		deleteAvatar: () => sendRequest({ method: 'DELETE', url: '/me/avatar' }),
		deleteAccount: () => sendRequest({ method: 'DELETE', url: '/me' }),
		/** @type {(avatarUrl: string) => Promise<ArrayBuffer>} */
		getAvatar: (avatarUrl) =>
			sendRequest({ url: avatarUrl.replace(/^\/api/, ''), responseType: 'arraybuffer' }),
	};
}
