/** @typedef {import('./schema').components['schemas']} Schemas */

export function createReadingsApi(sendRequest) {
	return {
		/** @type {(data: Schemas['ReadingBatch']) => Promise<Schemas['ReadingBatchResult']>} */
		uploadReadings: (data) => sendRequest({ method: 'POST', url: '/readings', data }),

		/** @type {(userId: string) => Promise<Schemas['LatestReadingList']>} */
		getLatestReadings: (userId) =>
			sendRequest({ method: 'GET', url: `/users/${userId}/readings/latest` }),

		/** @type {(userId: string, params: { metric: string, range: string }) => Promise<Schemas['History']>} */
		getHistory: (userId, params) =>
			sendRequest({ method: 'GET', url: `/users/${userId}/history`, params }),
	};
}
