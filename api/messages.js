/** @typedef {import('./schema').components['schemas']} Schemas */

export function createMessagesApi(sendRequest) {
	return {
		/** @type {() => Promise<Schemas['ChatList']>} */
		listChats: () => sendRequest({ url: '/chats' }),
		/** @type {(friendId: string, params: { before?: number }) => Promise<Schemas['MessagePage']>} */
		listMessages: (friendId, params) => sendRequest({ url: `/chats/${friendId}/messages`, params }),
		/** @type {(friendId: string, data: Schemas['MessageCreate']) => Promise<Schemas['MessageResponse']>} */
		sendMessage: (friendId, data) =>
			sendRequest({ method: 'POST', url: `/chats/${friendId}/messages`, data }),
		/** @type {(friendId: string, data: Schemas['NudgeCreate']) => Promise<Schemas['MessageResponse']>} */
		sendNudge: (friendId, data) =>
			sendRequest({ method: 'POST', url: `/chats/${friendId}/nudges`, data }),
		/** @type {(friendId: string, data: Schemas['ReadReceiptCreate']) => Promise<Schemas['Chat']>} */
		sendReadReceipt: (friendId, data) =>
			sendRequest({ method: 'POST', url: `/chats/${friendId}/read-receipts`, data }),
	};
}
