export function createPersonalDataApi() {
	return {};
}
