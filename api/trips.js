export function createTripsApi() {
	return {};
}
