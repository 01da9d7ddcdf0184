import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { DEFAULT_CHANNEL_ID, NOTIFICATION_CHANNELS } from '@/constants/notifications';

// The handler runs only in the foreground, where `NudgeBanner` announces nudges.
Notifications.setNotificationHandler({
	handleNotification: async ({ request }) => ({
		shouldShowBanner: request.content.data?.kind !== 'nudge',
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

async function createChannels() {
	if (Platform.OS !== 'android') return;
	for (const { id, name, vibrationPattern } of NOTIFICATION_CHANNELS) {
		await Notifications.setNotificationChannelAsync(id, {
			name,
			importance: Notifications.AndroidImportance.HIGH,
			enableVibrate: true,
			...(vibrationPattern && { vibrationPattern }),
		});
	}
}

// Android 13 asks for the permission only once a channel exists.
const channelsReady = createChannels().catch(console.warn);

function getChannelId(kind) {
	return NOTIFICATION_CHANNELS.find(({ kinds }) => kinds.includes(kind))?.id ?? DEFAULT_CHANNEL_ID;
}

/** Presents notifications locally. It requests no token from APNs, Firebase or Expo. */
export const push = {
	platform: Platform.OS,

	/** Resolves to "granted", "denied", or "undetermined" while the system can still ask. */
	async getPermission() {
		const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
		if (granted) return 'granted';
		return canAskAgain ? 'undetermined' : 'denied';
	},
	async requestPermission() {
		await channelsReady;
		await Notifications.requestPermissionsAsync();
	},
	openSettings: () => Linking.openSettings(),

	async present({ id, kind, actorId, title, body, path }) {
		await channelsReady;
		await Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title, body, sound: true, data: { kind, actorId, path } },
			trigger: { channelId: getChannelId(kind) },
		});
	},
	/** Dismisses the presented notifications whose `{ kind, actorId }` match `predicate`. */
	async dismissMatching(predicate) {
		for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
			if (request.content.data?.path && predicate(request.content.data)) {
				await Notifications.dismissNotificationAsync(request.identifier);
			}
		}
	},

	/** Calls `listener` with the path of each tapped notification, also one that launched the app. */
	subscribeToTaps(listener) {
		function handleResponse(response) {
			const path = response?.notification.request.content.data?.path;
			if (!path) return;
			Notifications.clearLastNotificationResponse();
			listener(path);
		}
		handleResponse(Notifications.getLastNotificationResponse());
		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		return () => subscription.remove();
	},
};
