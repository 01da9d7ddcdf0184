export function WatchSyncChip() {
	return null;
}
