/** @typedef {import('./schema').components['schemas']} Schemas */

export function createLocationsApi(sendRequest) {
	return {
		/** @type {(data: Schemas['LocationBatch']) => Promise<Schemas['LocationBatchResult']>} */
		uploadLocations: (data) => sendRequest({ method: 'POST', url: '/locations', data }),
		/** @type {() => Promise<Schemas['LocationSettingsResponse']>} */
		getLocationSettings: () => sendRequest({ url: '/me/location-settings' }),
		/** @type {(data: Schemas['LocationSettingsUpdate']) => Promise<Schemas['LocationSettingsResponse']>} */
		updateLocationSettings: (data) =>
			sendRequest({ method: 'PUT', url: '/me/location-settings', data }),
	};
}
