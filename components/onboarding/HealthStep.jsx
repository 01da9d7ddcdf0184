export function HealthStep() {
	return null;
}
