/** @typedef {import('./schema').components['schemas']} Schemas */

export function createRoutesApi(sendRequest) {
	return {
		/** @type {(params: { before?: number }) => Promise<Schemas['RoutePage']>} */
		listRoutes: (params) => sendRequest({ url: '/me/routes', params }),
		/** @type {(routeId: string) => Promise<Schemas['RouteDetail']>} */
		getRoute: (routeId) => sendRequest({ url: `/me/routes/${routeId}` }),
		deleteRoute: (routeId) => sendRequest({ method: 'DELETE', url: `/me/routes/${routeId}` }),
	};
}
