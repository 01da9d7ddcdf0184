export function ImportProgress() {
	return null;
}
