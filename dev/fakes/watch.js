import EventEmitter from 'eventemitter3';
import { randomUUID } from 'expo-crypto';

import { createPersistedStore } from '@/stores/persistedStore';

export function createFakeWatch({ storage }) {
	const store = createPersistedStore(storage, 'dev:watch', { context: {}, pendingBatches: [] });
	const emitter = new EventEmitter();

	async function updateState(update) {
		await store.ready;
		await store.setState(update);
	}

	return {
		updateContext: (context) => updateState({ context }),
		async listPendingBatches() {
			await store.ready;
			return store.getState().pendingBatches;
		},
		removeBatch: (id) =>
			updateState(({ pendingBatches }) => ({
				pendingBatches: pendingBatches.filter((batch) => batch.id !== id),
			})),
		subscribe(listener) {
			emitter.on('batch', listener);
			return () => emitter.off('batch', listener);
		},

		store,
		getContext: () => store.getState().context,
		/** `samples` are `{ value, measuredAt }`. `fields` can set `userId` and `receivedAt`. */
		async deliverSamples(samples, fields) {
			await updateState(({ context, pendingBatches }) => ({
				pendingBatches: [
					...pendingBatches,
					{ id: randomUUID(), userId: context.userId, receivedAt: Date.now(), samples, ...fields },
				],
			}));
			emitter.emit('batch');
		},
	};
}
