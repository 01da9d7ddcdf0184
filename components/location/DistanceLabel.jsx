export function DistanceLabel() {
	return null;
}
