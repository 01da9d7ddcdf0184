export function TripBadge() {
	return null;
}
