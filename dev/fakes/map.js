export function createFakeMap() {
	return {};
}
