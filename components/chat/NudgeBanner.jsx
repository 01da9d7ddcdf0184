export function NudgeBanner() {
	return null;
}
