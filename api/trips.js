/** @typedef {import('./schema').components['schemas']} Schemas */

export function createTripsApi(sendRequest) {
	return {
		/** @type {(data: Schemas['TripEstimateRequest']) => Promise<Schemas['TripEstimate']>} */
		estimateTrip: (data) => sendRequest({ method: 'POST', url: '/trip-estimates', data }),

		/** @type {(data: Schemas['TripCreate']) => Promise<Schemas['OwnTrip']>} */
		startTrip: (data) => sendRequest({ method: 'POST', url: '/trips', data }),

		/** @type {() => Promise<Schemas['ActiveTrip']>} */
		getActiveTrip: () => sendRequest({ url: '/me/trip' }),

		/** @type {(tripId: string, data: Schemas['TripFinish']) => Promise<Schemas['OwnTrip']>} */
		endTrip: (tripId, data) => sendRequest({ method: 'POST', url: `/trips/${tripId}/end`, data }),

		/** @type {(tripId: string, data: Schemas['TripFinish']) => Promise<Schemas['OwnTrip']>} */
		confirmArrival: (tripId, data) =>
			sendRequest({ method: 'POST', url: `/trips/${tripId}/arrive`, data }),

		/** @type {(tripId: string) => Promise<Schemas['TripPath']>} */
		getTripPath: (tripId) => sendRequest({ url: `/trips/${tripId}/path` }),
	};
}
