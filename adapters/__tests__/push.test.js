import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { buildNotification } from '@/jest/chatBuilders';

import { push } from '../push';

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 6 },
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
	clearLastNotificationResponse: jest.fn(),
	dismissNotificationAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	getPresentedNotificationsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const MAYA = { id: 'maya', displayName: 'Maya' };

const buildPresented = (identifier, data) => ({ request: { identifier, content: { data } } });

test('a notification is presented under its id, on the channel of its kind', async () => {
	const notification = buildNotification(MAYA, { kind: 'tripArrived' });

	await push.present(notification);

	expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
		expect.objectContaining({ identifier: notification.id, trigger: { channelId: 'trips' } }),
	);
});

test('channels are created only on Android', async () => {
	await push.present(buildNotification(MAYA));

	const expectedCount = Platform.OS === 'android' ? 5 : 0;
	expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

test.each([
	[{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
	[{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
	// Android 13 reports "denied" before the first request.
	[{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
	[{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expected) => {
	Notifications.getPermissionsAsync.mockResolvedValue(response);

	expect(await push.getPermission()).toBe(expected);
});

test('dismissing spares the notification of the location service', async () => {
	Notifications.getPresentedNotificationsAsync.mockResolvedValue([
		buildPresented('expo-notifications://foreign_notifications?id=1', {}),
		buildPresented('own', { kind: 'message', actorId: MAYA.id, path: '/chats/maya' }),
	]);

	await push.dismissMatching(() => true);

	expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['own']]);
});

test('the tap that launched the app is reported and cleared', () => {
	const notification = buildPresented('own', { path: '/chats/maya' });
	Notifications.getLastNotificationResponse.mockReturnValue({ notification });
	const listener = jest.fn();

	push.subscribeToTaps(listener);

	expect(listener).toHaveBeenCalledWith('/chats/maya');
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
