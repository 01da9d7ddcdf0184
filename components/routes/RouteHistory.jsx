export function RouteHistory() {
	return null;
}
