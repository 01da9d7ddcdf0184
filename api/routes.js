export function createRoutesApi() {
	return {};
}
