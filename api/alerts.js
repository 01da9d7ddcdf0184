/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAlertsApi(sendRequest) {
	return {
		/** @type {() => Promise<Schemas['AlertSettings']>} */
		getAlertSettings: () => sendRequest({ url: '/alert-settings' }),
		/** @type {(data: Schemas['AlertSettingsUpdate']) => Promise<Schemas['AlertSettings']>} */
		updateAlertSettings: (data) => sendRequest({ method: 'PATCH', url: '/alert-settings', data }),
	};
}
