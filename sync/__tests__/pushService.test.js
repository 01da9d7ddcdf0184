import { createMemoryStorage } from '@/stores/memoryStorage';

import { createPushService } from '../pushService';

const NOTIFICATION = { id: 'notification-1' };

async function createService(storage = createMemoryStorage()) {
	const api = {
		listPendingNotifications: async () => ({ notifications: [NOTIFICATION] }),
		acknowledgeNotifications: jest.fn(),
	};
	const listener = jest.fn();
	const service = await createPushService({ api, storage });
	service.onReceive(listener);
	return { api, listener, service, storage };
}

test('a notification that races over the socket and a fetch is received once', async () => {
	const { listener, service } = await createService();

	await Promise.all([service.fetchPending(), service.receiveNotifications([NOTIFICATION])]);

	expect(listener).toHaveBeenCalledTimes(1);
});

test('an unacknowledged notification is not received again after a relaunch', async () => {
	const first = await createService();
	first.api.acknowledgeNotifications.mockRejectedValue(new Error('offline'));
	await expect(first.service.fetchPending()).rejects.toThrow('offline');
	const { api, listener, service } = await createService(first.storage);

	await service.fetchPending();

	expect(listener).not.toHaveBeenCalled();
	expect(api.acknowledgeNotifications).toHaveBeenCalledWith({ ids: [NOTIFICATION.id] });
});

test('a notification whose listener fails is received at the next fetch', async () => {
	const { listener, service } = await createService();
	listener.mockRejectedValueOnce(new Error('presentation failed'));
	await expect(service.fetchPending()).rejects.toThrow('presentation failed');

	await service.fetchPending();

	expect(listener).toHaveBeenCalledTimes(2);
});
