import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { createAccountSwitcher } from '@/account/createAccountSwitcher';
import { createPublicClient } from '@/api/client';
import { createSignInApi } from '@/api/signIn';
import { AppContext } from '@/hooks/useApp';
import { createQueryClient } from '@/queries/queryClient';
import { routeContext } from '@/routeContext';
import { createConnectionStore } from '@/stores/connection';
import { createPreferencesStore } from '@/stores/preferences';
import { createSession } from '@/stores/session';

/** Wires `adapters` to the API client, stores and background work. Returns the root component. */
export function createApp(adapters) {
	const connection = createConnectionStore();
	adapters.network.subscribe((hasNetwork) => connection.setState({ hasNetwork }));

	const sendRequest = createPublicClient({
		serverUrl: adapters.serverUrl,
		hasNetwork: () => connection.getState().hasNetwork,
		onReachabilityChange: (isServerReachable) => connection.setState({ isServerReachable }),
	});
	const signInApi = createSignInApi(sendRequest);
	const session = createSession({
		secureStorage: adapters.secureStorage,
		refreshSession: signInApi.refreshSession,
	});
	const accounts = createAccountSwitcher({ adapters, connection, session, sendRequest });
	const app = {
		adapters,
		accounts,
		session,
		signInApi,
		preferences: createPreferencesStore(adapters.storage),
		// The code of an invite link, kept while the user signs in.
		invite: createStore(() => ({ code: null })),
	};
	const signedOutQueryClient = createQueryClient();

	async function wakeAccount() {
		const account = await accounts.loadAccount();
		await account?.wake();
	}

	adapters.background.setWakeHandler(wakeAccount);
	adapters.location.setUpdateHandler(async (points) => {
		const account = await accounts.loadAccount();
		await account?.location.handleBackgroundUpdate(points);
	});
	// The system can launch the app without a screen, to deliver locations or health samples.
	accounts.loadAccount().catch(console.warn);

	return function App() {
		useEffect(() => {
			const subscription = AppState.addEventListener('change', (state) => {
				if (state === 'active') wakeAccount().catch(console.warn);
			});
			return () => subscription.remove();
		}, []);

		return (
			<AppContext value={app}>
				<QueryClientProvider client={signedOutQueryClient}>
					<ExpoRoot context={routeContext} />
				</QueryClientProvider>
			</AppContext>
		);
	};
}
