export function FriendTripCard() {
	return null;
}
