export function FriendMenu() {
	return null;
}
