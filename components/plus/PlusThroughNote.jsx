export function PlusThroughNote() {
	return null;
}
