import { io } from 'socket.io-client';

import { SECOND_MS } from '@/constants/time';

const REFUSAL_RETRY_DELAY_MS = 3 * SECOND_MS;

/** Creates the receive-only connection to the server. It reconnects from `open` until `close`. */
export function createSocket({ serverUrl, credentials, onEvent, onConnect, onUnreachable }) {
	let isOpen = false;
	let accessToken;
	let retryTimer;

	const socket = io(serverUrl, {
		autoConnect: false,
		forceNew: true,
		transports: ['websocket'],
		reconnectionDelayMax: 15 * SECOND_MS,
		auth: (sendAuth) => {
			accessToken = credentials.getAccessToken();
			sendAuth({ token: accessToken });
		},
	});

	function connectIfOpen() {
		if (isOpen) socket.connect();
	}

	// Socket.IO does not reconnect after the server refuses or drops a socket. The refresh renews
	// an expired token, or signs out if the session is revoked.
	async function recoverFromRefusal() {
		const isFirstAttempt = retryTimer === undefined;
		clearTimeout(retryTimer);
		retryTimer = setTimeout(connectIfOpen, REFUSAL_RETRY_DELAY_MS);
		const [refresh] = await Promise.allSettled([credentials.refreshAccessToken(accessToken)]);
		if (isFirstAttempt && refresh.status === 'fulfilled') connectIfOpen();
	}

	socket.onAny(onEvent);
	socket.on('connect', () => {
		clearTimeout(retryTimer);
		retryTimer = undefined;
		onConnect();
	});
	socket.on('connect_error', () => (socket.active ? onUnreachable() : recoverFromRefusal()));
	socket.on('disconnect', (reason) => {
		if (reason === 'io server disconnect') recoverFromRefusal();
	});

	return {
		open() {
			isOpen = true;
			socket.connect();
		},
		close() {
			isOpen = false;
			clearTimeout(retryTimer);
			socket.disconnect();
		},
	};
}
