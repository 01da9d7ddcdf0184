import { buildSnapshot } from '@/lib/widgetSnapshot';
import { CIRCLE_KEY, getCachedFriends } from '@/queries/circle';
import { subscribeToQueryData } from '@/queries/queryClient';
import { buildOwnLatestReadingsQuery, OWN_READINGS_KEY } from '@/queries/readings';
import { createWidgetSync } from '@/sync/widgetSync';

/** Keeps the widgets and the trips on the lock screen current, and empties them at sign-out. */
export async function connectWidgets(account) {
	const { adapters, events, location, queryClient, storage, onClose } = account;

	const sync = await createWidgetSync({
		adapter: adapters.widgets,
		storage,
		getSnapshot: () =>
			buildSnapshot({
				friends: getCachedFriends(queryClient),
				readings: queryClient.getQueryData(OWN_READINGS_KEY)?.readings ?? [],
				position: location.store.getState().position,
				now: Date.now(),
			}),
	});

	onClose(subscribeToQueryData(queryClient, CIRCLE_KEY, sync.requestPublish));
	onClose(subscribeToQueryData(queryClient, OWN_READINGS_KEY, sync.requestPublish));
	onClose(location.store.subscribe(sync.requestPublish));
	onClose(sync.close);

	events.on('idle', async () => {
		// Timers may not run in the background, and a revocation must not wait for the request.
		await sync.publish();
		// Without a socket, no event announces the readings that this wake-up has uploaded.
		await queryClient.prefetchQuery({ ...buildOwnLatestReadingsQuery(account), staleTime: 0 });
		await sync.publish();
	});
}
