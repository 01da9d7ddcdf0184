import { createAuthorizedClient } from '@/api/client';
import { createApi } from '@/api/createApi';
import { createSocket } from '@/api/socket';
import { SECOND_MS } from '@/constants/time';
import { refetchProfile } from '@/queries/profile';
import { createAccountStorage } from '@/stores/accountStorage';

import { createAccount } from './createAccount';

const PROBE_INTERVAL_MS = 10 * SECOND_MS;

/** Opens the account of the signed-in user, on the real server and this phone's storage. */
export async function openLiveAccount({ userId, adapters, connection, credentials, sendRequest }) {
	const account = await createAccount({
		userId,
		adapters,
		connection,
		api: createApi(createAuthorizedClient(sendRequest, credentials)),
		storage: createAccountStorage(adapters.storage, userId),
	});

	const socket = createSocket({
		serverUrl: adapters.serverUrl,
		credentials,
		onEvent: (name, payload) => account.events.emit(name, payload),
		onUnreachable: () => connection.setState({ isServerReachable: false }),
		async onConnect() {
			connection.setState({ isServerReachable: true });
			// Events were missed while disconnected, so the cache and any response in flight may be
			// outdated. Invalidation alone would keep the first request of a query.
			await account.queryClient.cancelQueries();
			account.queryClient.invalidateQueries();
			account.wake();
		},
	});
	account.onClose(socket.close);

	adapters.background.start().catch(console.warn);
	account.onClose(adapters.background.stop);

	/** Receives events until the returned function is called. A headless launch never needs it. */
	account.listen = () => {
		const followNetwork = ({ hasNetwork }) => (hasNetwork ? socket.open() : socket.close());
		followNetwork(connection.getState());
		const unsubscribe = connection.subscribe((state, previous) => {
			if (state.hasNetwork !== previous.hasNetwork) followNetwork(state);
		});
		// A request can fail while the socket stays connected, and then nothing else would recheck.
		const probeTimer = setInterval(() => {
			const { hasNetwork, isServerReachable } = connection.getState();
			if (hasNetwork && !isServerReachable) refetchProfile(account.queryClient);
		}, PROBE_INTERVAL_MS);
		return () => {
			clearInterval(probeTimer);
			unsubscribe();
			socket.close();
		};
	};
	return account;
}
