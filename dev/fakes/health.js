export function createFakeHealth() {
	return { async openSettings() {} };
}
