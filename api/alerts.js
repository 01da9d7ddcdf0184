export function createAlertsApi() {
	return {};
}
