import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters';
import { TOKENS, USER_ID } from '@/jest/builders';
import { createConnectionStore } from '@/stores/connection';
import { createMemoryStorage } from '@/stores/memoryStorage';
import { createSession } from '@/stores/session';

import { createAccountSwitcher } from '../createAccountSwitcher';

let accounts;
let adapters;
let session;

const getAccount = () => accounts.store.getState().account;

async function signIn() {
	await session.saveTokens(TOKENS);
	await accounts.loadAccount();
}

beforeEach(async () => {
	const storage = createMemoryStorage();
	adapters = createFakeAdapters({ serverUrl: 'http://127.0.0.1', storage });
	jest.spyOn(adapters.location, 'setUpdateMode');
	session = createSession({ secureStorage: adapters.secureStorage });
	accounts = createAccountSwitcher({
		adapters,
		session,
		connection: createConnectionStore(),
		sendRequest: jest.fn(),
	});
	await accounts.loadAccount();
});

afterEach(() => getAccount()?.close());

test('a signed-out launch stops background location', () => {
	expect(adapters.location.setUpdateMode).toHaveBeenCalledWith(null);
});

test('signing in replaces the sample account', async () => {
	await accounts.openPreview();

	await signIn();

	expect(getAccount().userId).toBe(USER_ID);
});

test.each(['openPreview', 'exitPreview'])('%s leaves a signed-in account open', async (name) => {
	await signIn();
	const account = getAccount();

	await accounts[name]();

	expect(getAccount()).toBe(account);
});

test('a background task never receives the sample account', async () => {
	await accounts.openPreview();

	expect(await accounts.loadAccount()).toBeNull();
});
