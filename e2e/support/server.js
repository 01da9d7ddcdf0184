const { expect } = require('@playwright/test');
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const WEB_BUILD_DIRECTORY = path.join(__dirname, '../build');

async function findFreePort() {
	const listener = net.createServer().listen(0, '127.0.0.1');
	await once(listener, 'listening');
	const { port } = listener.address();
	await once(listener.close(), 'close');
	return port;
}

/** Starts a development server with a database of its own, which also serves the web build. */
async function startServer() {
	const port = await findFreePort();
	const url = `http://127.0.0.1:${port}`;
	const child = spawn(
		'.venv/bin/python',
		['-m', 'dev', '--port', port, '--web-build', WEB_BUILD_DIRECTORY],
		{
			cwd: SERVER_DIRECTORY,
			stdio: ['ignore', 'ignore', 'inherit'],
		},
	);

	/** Resolves to the JSON body, and throws unless the status is 2xx. */
	async function sendRequest(method, requestPath, body, headers) {
		const response = await fetch(url + requestPath, {
			method,
			headers: { 'Content-Type': 'application/json', ...headers },
			body: JSON.stringify(body),
		});
		const text = await response.text();
		if (!response.ok)
			throw new Error(`${method} ${requestPath} returned ${response.status}: ${text}`);
		return text ? JSON.parse(text) : undefined;
	}

	await expect(() => sendRequest('GET', '/api/health')).toPass({
		timeout: 90_000,
		intervals: [250],
	});
	return {
		url,
		sendRequest,
		async stop() {
			child.kill();
			await once(child, 'exit');
		},
	};
}

module.exports = { startServer };
