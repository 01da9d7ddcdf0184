export function createFakeFiles() {
	return {};
}
