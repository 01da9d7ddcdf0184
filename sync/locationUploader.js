import { MAX_BATCH_SIZE } from '@/constants/uploads';
import { hasDemand, isPointUsable, isUploadDue } from '@/lib/locationRules';
import { createPersistedStore } from '@/stores/persistedStore';

const isPinItem = ({ kind, payload }) => kind === 'locations' && !payload.isRoute;

/**
 * Returns each viewer and the route recording as `{ id, since }`. The server gives a consumer only
 * points dated `since` or later, on its own clock.
 */
function listConsumers({ viewers, isRecording, recordingSince = 0 }) {
	const consumers = viewers.map(({ id, policy }) => ({
		id,
		since: Math.max(policy.updatedAt, policy.locationEnabledAt),
	}));
	return isRecording ? [...consumers, { id: 'routes', since: recordingSince }] : consumers;
}

function listConsumerKeys(demand) {
	return listConsumers(demand).map(({ id, since }) => `${id}:${since}`);
}

/**
 * Decides which points go to the outbox, as items `{ points, isRoute }`. `demand` is a result of
 * `getLocationDemand`. Calls must not overlap.
 */
export async function createLocationUploader({ outbox, storage }) {
	// `servedKeys` are the consumers that have been sent a point since they appeared.
	const store = createPersistedStore(storage, 'locationUploads', {
		lastUpload: null,
		servedKeys: [],
	});
	await store.ready;

	/** Ignores a point that lies in the future because the phone's clock has been set back. */
	function getLastUpload() {
		const { lastUpload } = store.getState();
		return lastUpload && isPointUsable(lastUpload, Date.now()) ? lastUpload : null;
	}

	/** Only the newest point matters for a pin, so it replaces an unsent one. */
	async function enqueuePin(point) {
		await outbox.discard(isPinItem);
		await outbox.enqueue('locations', { points: [point], isRoute: false });
	}

	/** Extends the last unsent batch, unless it is failing, or a trip's end or a setting follows it. */
	async function enqueueRoutePoints(points) {
		const lastItem = outbox.store
			.getState()
			.items.filter(({ kind }) => ['locations', 'locationSettings', 'trip'].includes(kind))
			.at(-1);
		const isExtensible = lastItem?.payload.isRoute && !lastItem.firstFailedAt;
		const unsentPoints = isExtensible ? lastItem.payload.points : [];
		const isMerged = unsentPoints.length > 0 && unsentPoints.length < MAX_BATCH_SIZE;
		const allPoints = isMerged ? [...unsentPoints, ...points] : points;

		for (let start = 0; start < allPoints.length; start += MAX_BATCH_SIZE) {
			const batch = allPoints.slice(start, start + MAX_BATCH_SIZE);
			await outbox.enqueue('locations', { points: batch, isRoute: true });
		}
		// If the replaced item is in flight, the server ignores the repeated points.
		if (isMerged) await outbox.discard(({ sequence }) => sequence === lastItem.sequence);
	}

	async function enqueuePoints(points, { trip, isRecording }) {
		await (trip || isRecording ? enqueueRoutePoints(points) : enqueuePin(points.at(-1)));
		await store.setState({ lastUpload: points.at(-1) });
	}

	return {
		/** Uploads those of `points`, oldest first, that are due. Resolves to them. */
		async addPoints(points, demand) {
			if (!hasDemand(demand)) return [];
			const duePoints = [];
			for (const point of points) {
				const previous = duePoints.at(-1) ?? getLastUpload();
				if (isUploadDue(point, previous, demand.trip)) duePoints.push(point);
			}
			if (duePoints.length > 0) await enqueuePoints(duePoints, demand);
			return duePoints;
		},

		/** Tells whether a viewer, or the route recording, still waits for its first point. */
		isFirstPointDue(demand) {
			const { servedKeys } = store.getState();
			return listConsumerKeys(demand).some((key) => !servedKeys.includes(key));
		},

		/** Uploads `point`, the current position, whether or not the phone has moved. */
		async addFirstPoint(point, demand) {
			// The system may answer with a fix from seconds ago, and the phone's clock may be behind
			// the server's. Either would date the point before a consumer's `since`.
			const recordedAt = Math.max(
				point.recordedAt,
				Date.now(),
				(getLastUpload()?.recordedAt ?? 0) + 1,
				...listConsumers(demand).map(({ since }) => since),
			);
			await enqueuePoints([{ ...point, recordedAt }], demand);
			await store.setState({ servedKeys: listConsumerKeys(demand) });
		},

		/** Forgets the consumers that `demand` has lost, and an unsent pin that nobody may see. */
		async removeLostConsumers(demand) {
			if (demand.viewers.length === 0 && outbox.store.getState().items.some(isPinItem)) {
				await outbox.discard(isPinItem);
			}
			const keys = listConsumerKeys(demand);
			const { servedKeys } = store.getState();
			const keptKeys = servedKeys.filter((key) => keys.includes(key));
			if (keptKeys.length < servedKeys.length) await store.setState({ servedKeys: keptKeys });
		},
	};
}
