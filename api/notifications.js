export function createNotificationsApi() {
	return {};
}
