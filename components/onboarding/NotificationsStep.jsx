export function NotificationsStep() {
	return null;
}
