export function createFakeWidgets() {
	return {};
}
