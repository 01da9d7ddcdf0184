export function createFakeLocation() {
	return {};
}
