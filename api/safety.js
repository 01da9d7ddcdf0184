export function createSafetyApi() {
	return {};
}
