export function createMessagesApi() {
	return {};
}
