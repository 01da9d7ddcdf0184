export function createFakeHealth() {
	return {};
}
