/** @typedef {import('./schema').components['schemas']} Schemas */

export function createReadingUploadsApi(sendRequest) {
	return {
		/** @type {(data: Schemas['ReadingBatch']) => Promise<Schemas['ReadingBatchResult']>} */
		uploadReadings: (data) => sendRequest({ method: 'POST', url: '/readings', data }),
	};
}
