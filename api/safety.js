/** @typedef {import('./schema').components['schemas']} Schemas */

export function createSafetyApi(sendRequest) {
	return {
		/** @type {() => Promise<Schemas['BlockList']>} */
		listBlocks: () => sendRequest({ url: '/blocks' }),
		blockPerson: (userId) => sendRequest({ method: 'PUT', url: `/blocks/${userId}` }),
		unblockPerson: (userId) => sendRequest({ method: 'DELETE', url: `/blocks/${userId}` }),
		/** @type {(data: Schemas['ReportCreate']) => Promise<void>} */
		createReport: (data) => sendRequest({ method: 'POST', url: '/reports', data }),
	};
}
