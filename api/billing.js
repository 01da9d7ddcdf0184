export function createBillingApi() {
	return {};
}
