import EventEmitter from 'eventemitter3';
import { io } from 'socket.io-client';

import { createSocket } from '@/api/socket';
import { MINUTE_MS } from '@/constants/time';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openSocket() {
	const transport = Object.assign(new EventEmitter(), {
		active: false,
		connect: jest.fn(),
		disconnect: jest.fn(),
		onAny: (listener) => transport.on('any', listener),
	});
	io.mockReturnValue(transport);
	const credentials = {
		getAccessToken: jest.fn(() => 'access-1'),
		refreshAccessToken: jest.fn(async () => 'access-2'),
	};
	const callbacks = { onEvent: jest.fn(), onConnect: jest.fn(), onUnreachable: jest.fn() };
	const socket = createSocket({ serverUrl: 'http://127.0.0.1', credentials, ...callbacks });
	socket.open();
	transport.connect.mockClear();
	return { socket, transport, credentials, ...callbacks };
}

test('each handshake carries the current access token', () => {
	const { credentials } = openSocket();
	credentials.getAccessToken.mockReturnValue('access-2');
	const sendAuth = jest.fn();

	io.mock.lastCall[1].auth(sendAuth);

	expect(sendAuth).toHaveBeenCalledWith({ token: 'access-2' });
});

test('an event is passed on with its name', () => {
	const { transport, onEvent } = openSocket();

	transport.emit('any', 'friend:changed', { friendId: '1' });

	expect(onEvent).toHaveBeenCalledWith('friend:changed', { friendId: '1' });
});

test('a network failure is reported without a refresh', () => {
	const { transport, credentials, onUnreachable } = openSocket();
	transport.active = true;

	transport.emit('connect_error');

	expect(onUnreachable).toHaveBeenCalled();
	expect(credentials.refreshAccessToken).not.toHaveBeenCalled();
});

test.each([
	['a refused handshake', ['connect_error']],
	['a disconnect by the server', ['disconnect', 'io server disconnect']],
])('%s refreshes the token and reconnects', async (_, event) => {
	const { transport, credentials } = openSocket();

	transport.emit(...event);
	await jest.advanceTimersByTimeAsync(0);

	expect(credentials.refreshAccessToken).toHaveBeenCalledTimes(1);
	expect(transport.connect).toHaveBeenCalledTimes(1);
});

test('a second refusal in a row waits before reconnecting', async () => {
	const { transport } = openSocket();
	transport.emit('connect_error');
	await jest.advanceTimersByTimeAsync(0);

	transport.emit('connect_error');
	await jest.advanceTimersByTimeAsync(0);
	expect(transport.connect).toHaveBeenCalledTimes(1);

	await jest.advanceTimersByTimeAsync(MINUTE_MS);
	expect(transport.connect).toHaveBeenCalledTimes(2);
});

test('a closed socket does not reconnect', async () => {
	const { socket, transport } = openSocket();
	transport.emit('connect_error');

	socket.close();
	await jest.advanceTimersByTimeAsync(MINUTE_MS);

	expect(transport.connect).not.toHaveBeenCalled();
});
