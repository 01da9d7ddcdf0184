export function createFakePush() {
	return {};
}
