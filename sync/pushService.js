import { createPersistedStore } from '@/stores/persistedStore';

import { createSerialTask } from './serialTask';

// The server returns at most 100 pending notifications.
const MAX_RECEIVED_ID_COUNT = 300;

/**
 * Creates the phone's side of `PushService`. A notification reaches the `onReceive` listeners once,
 * whether it arrives over the socket, in a fetch, or both.
 */
export async function createPushService({ api, storage }) {
	const store = createPersistedStore(storage, 'push', { receivedIds: [] });
	const listeners = new Set();
	let lastDelivery = store.ready;
	let lastFetch;

	async function deliverOnce(notification) {
		const { receivedIds } = store.getState();
		if (receivedIds.includes(notification.id)) return;
		for (const listener of listeners) await listener(notification);
		await store.setState({
			receivedIds: [...receivedIds, notification.id].slice(-MAX_RECEIVED_ID_COUNT),
		});
	}

	/** Deliveries run in series, since a fetch can race the socket. */
	function enqueueDelivery(notification) {
		const delivery = lastDelivery.then(() => deliverOnce(notification));
		lastDelivery = Promise.allSettled([delivery]);
		return delivery;
	}

	/** What this fails to deliver or acknowledge stays pending on the server. */
	async function receiveNotifications(notifications) {
		if (notifications.length === 0) return;
		await Promise.all(notifications.map(enqueueDelivery));
		await api.acknowledgeNotifications({ ids: notifications.map(({ id }) => id) });
	}

	// Wake-ups can overlap: HealthKit starts one for each metric.
	const fetchPending = createSerialTask(() => {
		const request = api.listPendingNotifications();
		const deliveries = request.then(({ notifications }) => receiveNotifications(notifications));
		lastFetch = Promise.allSettled([deliveries]);
		return deliveries;
	});

	await store.ready;
	return {
		registerDevice: (token, platform) => api.registerDevice({ pushToken: token, platform }),
		/** Returns the function that removes `listener`. */
		onReceive(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		receiveNotifications,
		fetchPending,
		/** Resolves once the notifications received so far have reached the listeners. */
		waitForDeliveries: () => lastDelivery,
		/** Like `waitForDeliveries`, and also for those of a request in flight. */
		waitForFetch: () => Promise.all([lastFetch, lastDelivery]),
	};
}
