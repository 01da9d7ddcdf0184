import axios, { AxiosError } from 'axios';
import EventEmitter from 'eventemitter3';

let sockets = [];

/** Stands in for `io` of socket.io-client. */
export function createFakeSocket(url, { auth }) {
	const emitter = new EventEmitter();
	const socket = {
		connected: false,
		active: true,
		emitter,
		on: (name, listener) => emitter.on(name, listener),
		onAny: (listener) => emitter.on('event', listener),
		connect() {
			if (socket.connected) return;
			socket.connected = true;
			auth(() => queueMicrotask(() => emitter.emit('connect')));
		},
		dropFromServer: () => auth(() => emitter.emit('disconnect', 'io server disconnect')),
		disconnect() {
			socket.connected = false;
		},
	};
	sockets.push(socket);
	return socket;
}

/** Throw it from a route to answer with an error. */
export function createErrorResponse(status, code) {
	return { status, data: { code, message: code } };
}

/**
 * Answers the app's requests in process. `routes` maps "GET /circle" to a response body, or to a
 * function of `{ body, params, headers }` that returns one. Other routes answer 404.
 */
export function createFakeServer(routes) {
	const requests = [];
	const ownSockets = [];
	sockets = ownSockets;

	axios.defaults.adapter = async (config) => {
		const { data, headers, method, params, url } = config;
		const route = `${method.toUpperCase()} ${url}`;
		const request = {
			route,
			params,
			headers,
			body: typeof data === 'string' ? JSON.parse(data) : data,
		};
		requests.push(request);
		try {
			if (!(route in routes)) throw createErrorResponse(404, 'not_found');
			const answer = routes[route];
			const body = typeof answer === 'function' ? await answer(request) : answer;
			return { config, status: 200, data: JSON.stringify(body) };
		} catch (failure) {
			if (failure instanceof Error) throw failure;
			throw new AxiosError('Request failed', undefined, config, undefined, failure);
		}
	};

	return {
		routes,
		requests,
		listRequests: (route) => requests.filter((request) => request.route === route),
		revokeSession() {
			routes['POST /sessions/refresh'] = () => {
				throw createErrorResponse(401, 'unauthorized');
			};
			ownSockets.forEach((socket) => socket.dropFromServer());
		},
		emitEvent(name, payload) {
			ownSockets
				.filter((socket) => socket.connected)
				.forEach(({ emitter }) => emitter.emit('event', name, payload));
		},
	};
}
