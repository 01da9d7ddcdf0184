import { SECOND_MS } from '@/constants/time';
import { ApiError } from '@/lib/errors';
import { getDistanceM } from '@/lib/geo';
import {
	getArrivalRegion,
	getUpdateMode,
	isPermissionGranted,
	isPointUsable,
} from '@/lib/locationRules';
import { createPersistedStore } from '@/stores/persistedStore';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MIN_POSITION_CHANGE_M = 10;

function isNewPosition(point, position) {
	if (!position || !isPointUsable(position, Date.now())) return true;
	const isNewer = point.recordedAt > position.recordedAt;
	return isNewer && getDistanceM(position, point) >= MIN_POSITION_CHANGE_M;
}

/**
 * Holds the permission and the phone's own position in `store`, and runs only the updates of the
 * location `adapter` that are needed. `onForegroundPoint` receives the points of the watch.
 */
export async function createLocationSensor({ adapter, storage, onForegroundPoint }) {
	const store = createPersistedStore(storage, 'location', {
		permission: 'undetermined',
		isPrecise: true,
		position: null,
		hasRequestedAlways: false,
	});
	await store.ready;
	let stopWatch = null;
	let appliedSettingsJson;

	async function refreshPermission() {
		const { permission, isPrecise } = await adapter.getPermission();
		const state = store.getState();
		if (permission === state.permission && isPrecise === state.isPrecise) return;
		const hasPosition = isPermissionGranted(permission) && isPrecise;
		store.setState({ permission, isPrecise, position: hasPosition ? state.position : null });
	}

	async function requestPermission(level) {
		const { hasRequestedAlways, permission } = store.getState();
		if (!isPermissionGranted(permission)) {
			await adapter.requestPermission('whileUsing');
			await refreshPermission();
		}
		if (level !== 'always' || store.getState().permission !== 'whileUsing') return;
		// iOS shows this prompt once, but after a relaunch reports that it can ask again.
		await (hasRequestedAlways ? adapter.openSettings() : adapter.requestPermission('always'));
		store.setState({ hasRequestedAlways: true });
		await refreshPermission();
	}

	/** Returns the usable `points`, oldest first, and takes the newest as the own position. */
	function acceptPoints(points) {
		const usablePoints = points
			.filter((point) => isPointUsable(point, Date.now()))
			.sort((first, second) => first.recordedAt - second.recordedAt);
		const newest = usablePoints.at(-1);
		if (newest && isNewPosition(newest, store.getState().position)) {
			store.setState({ position: newest });
		}
		return usablePoints;
	}

	/** Resolves to a fresh point, or rejects with the code "position_unusable". */
	async function getCurrentPosition() {
		let timer;
		const timeout = new Promise((resolve) => {
			timer = setTimeout(resolve, FIX_TIMEOUT_MS);
		});
		const isGranted = isPermissionGranted(store.getState().permission);
		const fix = isGranted ? adapter.getCurrentPosition().catch(console.warn) : undefined;
		const point = await Promise.race([fix, timeout]);
		clearTimeout(timer);
		if (!point || acceptPoints([point]).length === 0) throw new ApiError('position_unusable');
		return point;
	}

	async function setIsWatching(isWatching) {
		if (isWatching) {
			stopWatch ??= await adapter.watchPosition(onForegroundPoint);
		} else {
			stopWatch?.();
			stopWatch = null;
		}
	}

	/** Starts and stops updates to match `demand`. Calls must not overlap. */
	async function applyDemand(demand) {
		const { permission } = store.getState();
		const isForeground = adapter.isForeground();
		const mode = getUpdateMode(demand, permission);
		const region = demand.trip && permission === 'always' ? getArrivalRegion(demand.trip) : null;
		const settingsJson = JSON.stringify([permission, isForeground, mode, region]);
		if (settingsJson === appliedSettingsJson) return;

		appliedSettingsJson = undefined;
		// Android refuses to start a trip's service in the background. A running one continues.
		if (mode !== 'trip' || isForeground) await adapter.setUpdateMode(mode);
		await setIsWatching(isForeground && isPermissionGranted(permission));
		await adapter.setGeofence(region);
		appliedSettingsJson = settingsJson;
	}

	return {
		store,
		refreshPermission,
		requestPermission,
		acceptPoints,
		getCurrentPosition,
		applyDemand,
		stopUpdates: () =>
			Promise.all([setIsWatching(false), adapter.setUpdateMode(null), adapter.setGeofence(null)]),
	};
}
