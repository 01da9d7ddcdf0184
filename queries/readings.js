export function useLatestReadings() {
	return {};
}
