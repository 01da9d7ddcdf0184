/** @typedef {import('./schema').components['schemas']} Schemas */

export function createBillingApi(sendRequest) {
	return {
		/** @type {() => Promise<Schemas['PlanResponse']>} */
		getPlan: () => sendRequest({ url: '/me/entitlement' }),
		/** @type {(data: Schemas['PurchaseCreate']) => Promise<Schemas['PlanResponse']>} */
		submitPurchase: (data) => sendRequest({ method: 'POST', url: '/purchases', data }),
	};
}
