export function createReadingsApi() {
	return {};
}
