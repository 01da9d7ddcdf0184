import { createAccount } from './createAccount';
import { createAuthorizedClient } from '@/api/client';
import { createApi } from '@/api/createApi';
import { createSocket } from '@/api/socket';
import { createAccountStorage } from '@/stores/accountStorage';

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
		onConnect() {
			connection.setState({ isServerReachable: true });
			// Events were missed while disconnected, so whatever is cached may be outdated.
			account.queryClient.invalidateQueries();
			account.events.emit('connect');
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
		return () => {
			unsubscribe();
			socket.close();
		};
	};
	return account;
}
