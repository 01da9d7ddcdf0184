import axios, { AxiosError } from 'axios';

import { createAuthorizedClient, createPublicClient } from '@/api/client';
import { createSignInApi } from '@/api/signIn';
import { TOKENS } from '@/jest/builders';
import { createErrorResponse, createFakeServer } from '@/jest/fakeServer';
import { createMemoryStorage } from '@/stores/memoryStorage';
import { createSession, TOKENS_KEY } from '@/stores/session';

const REFRESH_ROUTE = 'POST /sessions/refresh';
const NEW_TOKENS = { ...TOKENS, accessToken: 'access-2' };

const refuseWith = (status, code) => () => Promise.reject(createErrorResponse(status, code));
const failWith = (axiosCode) => () => Promise.reject(new AxiosError('No response', axiosCode));

function createClient({ hasNetwork = true, onReachabilityChange = () => {} } = {}) {
	return createPublicClient({
		serverUrl: 'http://127.0.0.1',
		hasNetwork: () => hasNetwork,
		onReachabilityChange,
	});
}

/** Signs in with an access token that the server no longer accepts. */
async function createExpiredSession(refreshAnswer = NEW_TOKENS) {
	const server = createFakeServer({
		'GET /me': ({ headers }) =>
			headers.Authorization === 'Bearer access-2' ? { id: 1 } : refuseWith(401, 'unauthorized')(),
		[REFRESH_ROUTE]: refreshAnswer,
	});
	const sendRequest = createClient();
	const secureStorage = createMemoryStorage();
	const session = createSession({
		secureStorage,
		refreshSession: createSignInApi(sendRequest).refreshSession,
	});
	await session.saveTokens(TOKENS);
	const sendAuthorizedRequest = createAuthorizedClient(sendRequest, session.createCredentials());
	return {
		server,
		session,
		secureStorage,
		getProfile: () => sendAuthorizedRequest({ url: '/me' }),
	};
}

describe('public client', () => {
	test('a request has a timeout of 15 seconds', async () => {
		axios.defaults.adapter = async (config) => ({ status: 200, data: config.timeout });

		expect(await createClient()({ url: '/me' })).toBe(15_000);
	});

	test.each([
		['timeout', failWith('ECONNABORTED'), true],
		['offline', failWith('ERR_NETWORK'), false],
		['rate_limited', refuseWith(429, 'rate_limited'), true],
		['server_error', () => Promise.reject({ status: 502, data: '<html>' }), true],
	])('it rejects with "%s" and reports the reachability', async (code, answer, isReachable) => {
		createFakeServer({ 'GET /me': answer });
		const onReachabilityChange = jest.fn();

		await expect(createClient({ onReachabilityChange })({ url: '/me' })).rejects.toMatchObject({
			code,
		});

		expect(onReachabilityChange).toHaveBeenCalledWith(isReachable);
	});

	test('without a network, it rejects without a request', async () => {
		const server = createFakeServer({});

		await expect(createClient({ hasNetwork: false })({ url: '/me' })).rejects.toMatchObject({
			code: 'offline',
		});

		expect(server.requests).toEqual([]);
	});
});

describe('token refresh', () => {
	test('five concurrent 401s cause one refresh', async () => {
		const { getProfile, server } = await createExpiredSession();

		const profiles = await Promise.all(Array.from({ length: 5 }, getProfile));

		expect(profiles).toEqual(Array(5).fill({ id: 1 }));
		expect(server.listRequests(REFRESH_ROUTE)).toHaveLength(1);
	});

	test('the new tokens are written to the keychain', async () => {
		const { getProfile, secureStorage } = await createExpiredSession();

		await getProfile();

		expect(JSON.parse(await secureStorage.getItem(TOKENS_KEY))).toEqual(NEW_TOKENS);
	});

	test('a request is repeated only once', async () => {
		const { getProfile, server } = await createExpiredSession({
			...TOKENS,
			accessToken: 'access-3',
		});

		await expect(getProfile()).rejects.toMatchObject({ status: 401 });

		expect(server.listRequests('GET /me')).toHaveLength(2);
	});

	test('a refused refresh signs out', async () => {
		const { getProfile, session } = await createExpiredSession(refuseWith(401, 'unauthorized'));

		await expect(getProfile()).rejects.toThrow();

		expect(session.store.getState().tokens).toBeNull();
	});

	test.each([
		['a timeout', failWith('ECONNABORTED')],
		['a network error', failWith('ERR_NETWORK')],
		['a 500', refuseWith(500, 'internal_error')],
		['a 429', refuseWith(429, 'rate_limited')],
	])('after %s on refresh, the next request still succeeds', async (_, answer) => {
		const { getProfile, server } = await createExpiredSession(answer);
		await expect(getProfile()).rejects.toThrow();

		server.routes[REFRESH_ROUTE] = NEW_TOKENS;

		expect(await getProfile()).toEqual({ id: 1 });
	});

	test('a refresh that finishes after sign-out does not sign in again', async () => {
		const { getProfile, server, session } = await createExpiredSession();
		server.routes[REFRESH_ROUTE] = () => session.clearTokens().then(() => NEW_TOKENS);

		await getProfile();

		expect(session.store.getState().tokens).toBeNull();
	});

	test('a request of an earlier sign-in never uses the tokens of a later one', async () => {
		const { getProfile, session } = await createExpiredSession();
		await session.clearTokens();
		await session.saveTokens({ ...NEW_TOKENS, userId: 'other' });

		await expect(getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
	});
});

describe('locked keychain', () => {
	const lockedError = new Error('User interaction is not allowed.');

	test('a refresh succeeds although its tokens cannot be stored', async () => {
		const { getProfile, secureStorage } = await createExpiredSession();
		jest.spyOn(secureStorage, 'setItem').mockRejectedValue(lockedError);

		expect(await getProfile()).toEqual({ id: 1 });
	});

	test('a failed read does not count as signed out', async () => {
		const secureStorage = { getItem: () => Promise.reject(lockedError) };
		const session = createSession({ secureStorage });

		await expect(session.restoreTokens()).rejects.toThrow(lockedError);

		expect(session.store.getState().tokens).toBeUndefined();
	});
});
