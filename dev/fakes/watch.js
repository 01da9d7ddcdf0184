export function createFakeWatch() {
	return {};
}
