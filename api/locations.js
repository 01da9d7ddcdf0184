export function createLocationsApi() {
	return {};
}
