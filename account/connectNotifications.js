import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { subscribeToRemovedFriends } from '@/queries/removedFriends';
import { subscribeToRevokedAccess } from '@/queries/revokedAccess';
import { createPushService } from '@/sync/pushService';

const TOKEN_KEY = 'pushToken';
const CHAT_KINDS = ['message', 'nudge'];

// `tripEnded` discloses no destination, and the server also sends it when sharing stops mid-trip.
const KINDS_BY_SHARING_TYPE = {
	heartRate: ['hrHigh', 'hrLow'],
	trips: ['tripStarted', 'tripArrived', 'tripLate'],
};

function isAboutChat({ kind, actorId }, friendId) {
	return CHAT_KINDS.includes(kind) && actorId === friendId;
}

/** Presents the server's notifications on this phone, and dismisses those that are outdated. */
export async function connectNotifications(account) {
	const { api, events, queryClient, storage, onWake, onClose } = account;
	const { push } = account.adapters;
	const store = createStore(() => ({ permission: undefined }));
	const pushService = await createPushService({ api, storage });
	const installationToken = randomUUID();
	const openChats = new Set();

	const dismissMatching = (predicate) => push.dismissMatching(predicate).catch(console.warn);
	const dismissChat = (friendId) => dismissMatching((other) => isAboutChat(other, friendId));

	async function dismissRevoked(predicate) {
		await dismissMatching(predicate);
		// A response in flight can still hold a notification from before the revocation.
		await pushService.waitForFetch();
		await dismissMatching(predicate);
	}

	const dismissPerson = (userId) => dismissRevoked(({ actorId }) => actorId === userId);

	function dismissSharingType(friendId, type) {
		const kinds = KINDS_BY_SHARING_TYPE[type];
		if (kinds) dismissRevoked(({ kind, actorId }) => actorId === friendId && kinds.includes(kind));
	}

	async function readPermission() {
		store.setState({ permission: await push.getPermission() });
	}

	async function registerInstallation() {
		if (await storage.getItem(TOKEN_KEY)) return;
		await pushService.registerDevice(installationToken, push.platform);
		await storage.setItem(TOKEN_KEY, installationToken);
	}

	async function presentNotification(notification) {
		const { kind, actorId } = notification;
		if ([...openChats].some(({ friendId }) => isAboutChat(notification, friendId))) return;
		if ((await push.getPermission()) !== 'granted') return;
		if (CHAT_KINDS.includes(kind)) {
			await dismissMatching((other) => other.kind === kind && other.actorId === actorId);
		}
		await push.present(notification);
	}

	onClose(pushService.onReceive(presentNotification));
	events.on('notification:new', (notification) =>
		pushService.receiveNotifications([notification]).catch(console.warn),
	);
	events.on('message:read', ({ friendId, unreadCount }) => {
		if (unreadCount === 0) dismissChat(friendId);
	});
	// The event also covers a blocked requester, who was never in the circle.
	events.on('friend:removed', ({ friendId }) => dismissPerson(friendId));
	subscribeToRemovedFriends(queryClient, dismissPerson);
	subscribeToRevokedAccess(queryClient, dismissSharingType);

	onWake(readPermission);
	onWake(registerInstallation);
	onWake(pushService.fetchPending);
	onClose(async () => {
		await pushService.waitForDeliveries();
		await dismissMatching(() => true);
	});

	return {
		/** Holds `permission`: "granted", "denied" or "undetermined", once the first wake-up reads it. */
		store,
		async requestPermission() {
			await push.requestPermission();
			await readPermission();
		},
		/** Suppresses the notifications of one chat until the returned function is called. */
		suppressChat(friendId) {
			const openChat = { friendId };
			openChats.add(openChat);
			dismissChat(friendId);
			return () => {
				openChats.delete(openChat);
			};
		},
	};
}
