export function ActiveTripBar() {
	return null;
}
