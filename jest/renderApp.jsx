import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createApp } from '@/createApp';
import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters';
import { createMemoryStorage } from '@/stores/memoryStorage';
import { TOKENS_KEY } from '@/stores/session';

import { buildProfile, TOKENS } from './builders';
import { createFakeServer } from './fakeServer';

let runningApp;

/** Ends the running app, and with it all its timers, by revoking its session. */
async function stopApp() {
	if (!runningApp) return;
	const { fakes, server } = runningApp;
	runningApp = undefined;
	await act(async () => {
		await fakes.network.setHasNetwork(true);
		server.revokeSession();
		await new Promise((resolve) => setTimeout(resolve));
	});
}

afterEach(stopApp);

async function copyStorage(storage) {
	const copy = createMemoryStorage();
	for (const key of await storage.getAllKeys()) await copy.setItem(key, await storage.getItem(key));
	return copy;
}

/**
 * Launches the whole app on fake adapters and a fake server, then opens `path`.
 * `beforeLaunch(fakes)` prepares the phone. `relaunch(options)` starts again on what is stored.
 */
export async function renderApp(options = {}, storage = createMemoryStorage()) {
	const { path, friends = [], profile, routes, isSignedIn = true, beforeLaunch } = options;
	const server = createFakeServer({
		'GET /me': buildProfile(profile),
		'GET /circle': { friends },
		'GET /friend-requests': { incoming: [], outgoing: [] },
		'GET /me/trip': {},
		'GET /me/location-settings': { isRecordingRoutes: false },
		'GET /me/routes': { routes: [], historyDays: 7 },
		'POST /locations': { dropped: [] },
		'GET /chats': { chats: [] },
		'GET /notifications': { notifications: [] },
		...routes,
	});
	const fakes = createFakeAdapters({ serverUrl: 'http://127.0.0.1', storage });
	if (isSignedIn) await fakes.secureStorage.setItem(TOKENS_KEY, JSON.stringify(TOKENS));
	await beforeLaunch?.(fakes);

	const App = createApp(fakes);
	runningApp = { fakes, server };
	render(<App />);
	await screen.findAllByRole('button');
	if (path) await act(async () => router.push(path));

	return {
		fakes,
		storage,
		server: {
			...server,
			emitEvent: (name, payload) => act(async () => server.emitEvent(name, payload)),
		},
		async relaunch(changedOptions) {
			const storedState = await copyStorage(storage);
			screen.unmount();
			await stopApp();
			return renderApp({ ...options, ...changedOptions }, storedState);
		},
	};
}
