/** @typedef {import('./schema').components['schemas']} Schemas */

export function createNotificationsApi(sendRequest) {
	return {
		/** @type {(data: Schemas['DeviceRegistration']) => Promise<void>} */
		registerDevice: (data) => sendRequest({ method: 'PUT', url: '/me/device', data }),
		/** @type {() => Promise<Schemas['NotificationList']>} */
		listPendingNotifications: () => sendRequest({ url: '/notifications' }),
		/** @type {(data: Schemas['AcknowledgementCreate']) => Promise<void>} */
		acknowledgeNotifications: (data) =>
			sendRequest({ method: 'POST', url: '/notifications/acknowledgements', data }),
	};
}
