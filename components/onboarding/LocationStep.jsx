export function LocationStep() {
	return null;
}
