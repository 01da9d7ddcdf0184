import { createStore } from 'zustand';

import { MINUTE_MS } from '@/constants/time';
import { findPermissionIssue, isAtDestination, isPermissionGranted } from '@/lib/locationRules';

import { createLocationSensor } from './locationSensor';
import { createLocationUploader } from './locationUploader';

const MIN_WAKE_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Joins the location `adapter` to the `outbox`. `getDemand()` returns the current result of
 * `getLocationDemand`; call `reconcile` whenever that may have changed.
 */
export async function createLocationSync({ adapter, outbox, storage, getDemand, wake }) {
	const uploader = await createLocationUploader({ outbox, storage });
	const sensor = await createLocationSensor({
		adapter,
		storage,
		onForegroundPoint: (point) => addPoints([point]),
	});
	const statusStore = createStore(() => ({ permissionIssue: null }));
	let lastTask = Promise.resolve();
	let firstPointUpload = null;
	let lastWakeAt = 0;
	let isClosed = false;

	/** Runs `task` after all earlier ones. Resolves to its result, or undefined if it fails. */
	function runInSeries(task) {
		lastTask = lastTask.then(() => (isClosed ? undefined : task())).catch(console.warn);
		return lastTask;
	}

	function addPoints(points) {
		return runInSeries(() => uploader.addPoints(sensor.acceptPoints(points), getDemand()));
	}

	function canGetFix() {
		const { isPrecise, permission } = sensor.store.getState();
		const isAllowedNow = permission === 'always' || adapter.isForeground();
		return isPrecise && isPermissionGranted(permission) && isAllowedNow;
	}

	// A fix can take seconds, so it is awaited outside the series, and the demand is read again.
	async function uploadFirstPoint() {
		const point = await sensor.getCurrentPosition();
		await runInSeries(async () => {
			const demand = getDemand();
			if (uploader.isFirstPointDue(demand)) await uploader.addFirstPoint(point, demand);
			firstPointUpload = null;
		});
	}

	function reconcile() {
		return runInSeries(async () => {
			const demand = getDemand();
			statusStore.setState({
				permissionIssue: findPermissionIssue(demand, sensor.store.getState()),
			});
			await uploader.removeLostConsumers(demand);
			if (canGetFix() && uploader.isFirstPointDue(demand)) {
				firstPointUpload ??= uploadFirstPoint().catch(() => {
					// Without a fix the point stays due, and the next `reconcile` tries again.
					firstPointUpload = null;
				});
			}
			await sensor.applyDemand(demand);
		});
	}

	async function refresh() {
		await runInSeries(sensor.refreshPermission);
		await reconcile();
	}

	/** Resolves once pending points are stored and, if the server is reachable, sent. */
	async function flush() {
		await lastTask;
		await firstPointUpload;
		await outbox.flush();
	}

	async function handleBackgroundUpdate(points) {
		const { trip } = getDemand();
		const uploadedPoints = (await addPoints(points)) ?? [];
		// Timers do not run while the app is suspended, so timed sharing may have ended unnoticed.
		await reconcile();
		await flush();
		// In the background, only a wake-up learns that the trip has arrived and its updates can stop.
		const mayHaveArrived = trip && uploadedPoints.some((point) => isAtDestination(point, trip));
		const isWakeDue = !adapter.isForeground() && Date.now() - lastWakeAt >= MIN_WAKE_INTERVAL_MS;
		if (mayHaveArrived || isWakeDue) {
			lastWakeAt = Date.now();
			await wake();
		}
	}

	await sensor.refreshPermission().catch(console.warn);

	return {
		store: sensor.store,
		statusStore,
		getCurrentPosition: sensor.getCurrentPosition,
		handleBackgroundUpdate,
		reconcile,
		refresh,
		flush,
		async requestPermission(level) {
			await sensor.requestPermission(level);
			await reconcile();
		},
		async close() {
			isClosed = true;
			await lastTask;
			await sensor.stopUpdates();
		},
	};
}
