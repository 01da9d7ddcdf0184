export function createFakeBilling() {
	return {};
}
