import { Platform } from 'react-native';

import { createPersistedStore } from '@/stores/persistedStore';

/** Logs each notification, and keeps it in `store` until it is tapped or dismissed. */
export function createFakePush({ storage }) {
	const store = createPersistedStore(storage, 'dev:push', {
		permission: 'granted',
		presented: [],
		tappedPath: null,
	});
	let tapListener;

	async function readState() {
		await store.ready;
		return store.getState();
	}

	async function setPermission(permission) {
		await store.ready;
		await store.setState({ permission });
	}

	async function dismissMatching(predicate) {
		await store.ready;
		await store.setState(({ presented }) => ({
			presented: presented.filter((notification) => !predicate(notification)),
		}));
	}

	async function deliverTap() {
		const { tappedPath } = await readState();
		if (!tappedPath || !tapListener) return;
		tapListener(tappedPath);
		await store.setState({ tappedPath: null });
	}

	return {
		platform: Platform.OS === 'android' ? 'android' : 'ios',
		getPermission: async () => (await readState()).permission,
		async requestPermission() {
			if ((await readState()).permission === 'undetermined') await setPermission('granted');
		},
		openSettings: async () => console.log('Opened the notification settings.'),
		async present(notification) {
			if ((await readState()).permission !== 'granted') return;
			console.log(`Notification from ${notification.title}: ${notification.body}`);
			await store.setState(({ presented }) => ({ presented: [...presented, notification] }));
		},
		dismissMatching,
		subscribeToTaps(listener) {
			tapListener = listener;
			deliverTap();
			return () => {
				tapListener = undefined;
			};
		},

		store,
		/** Takes "granted", "denied" or "undetermined". */
		setPermission,
		listPresented: () => store.getState().presented,
		dismissAll: () => dismissMatching(() => true),
		/** Before the app subscribes, the tap is kept, like one that launches it. */
		async tapNotification(id) {
			const { presented } = await readState();
			const { path } = presented.find((notification) => notification.id === id);
			await dismissMatching((notification) => notification.id === id);
			await store.setState({ tappedPath: path });
			await deliverTap();
		},
	};
}
