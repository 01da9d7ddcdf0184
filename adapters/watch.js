import { requireOptionalNativeModule } from 'expo';

/** Defined in modules/watch-connectivity. It is null on Android, which has no companion app. */
const nativeModule = requireOptionalNativeModule('WatchConnectivity');

export const watch = {
	/** Tells the watch `{ userId, isSyncEnabled }`. A context without `userId` signs it out. */
	updateContext: async (context) => nativeModule?.updateContext(context),
	/** Resolves to `{ id, userId, receivedAt, samples }` of each batch that is not yet removed. */
	listPendingBatches: async () => (await nativeModule?.listPendingBatches()) ?? [],
	removeBatch: async (id) => nativeModule?.removeBatch(id),
	/** Calls `listener` when a batch arrives, until the returned function is called. */
	subscribe(listener) {
		const subscription = nativeModule?.addListener('onBatch', listener);
		return () => subscription?.remove();
	},
};
