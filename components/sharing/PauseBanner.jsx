export function PauseBanner() {
	return null;
}
