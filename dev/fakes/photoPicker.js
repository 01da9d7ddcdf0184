export function createFakePhotoPicker() {
	return {};
}
