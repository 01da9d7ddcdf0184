import { createStore } from 'zustand';

import { openLiveAccount } from './openLiveAccount';
import { openPreviewAccount } from './openPreviewAccount';
import { deleteAccountData } from '@/stores/accountStorage';
import { clearWidgets } from '@/sync/widgetSync';

/**
 * Opens and closes the account as the session changes. In `store`, `account` is undefined until
 * the keychain has been read, and null when signed out, unless Preview mode is open.
 */
export function createAccountSwitcher({ adapters, connection, session, sendRequest }) {
	const store = createStore(() => ({ account: undefined }));
	let lastSwitch = Promise.resolve();

	/** Closes the open account, then opens the result of `openAccount`. Switches run in series. */
	function switchAccount(openAccount) {
		lastSwitch = lastSwitch
			.then(async () => {
				const previous = store.getState().account;
				if (previous) {
					store.setState({ account: null });
					await previous.close();
				}
				store.setState({ account: await openAccount() });
			})
			.catch(console.error);
		return lastSwitch;
	}

	async function openSessionAccount() {
		const { tokens } = session.store.getState();
		if (!tokens) {
			await deleteAccountData(adapters.storage);
			await clearWidgets(adapters.widgets).catch(console.error);
			return null;
		}
		const credentials = session.createCredentials();
		return openLiveAccount({
			userId: tokens.userId,
			adapters,
			connection,
			credentials,
			sendRequest,
		});
	}

	/** A later sign-in queues its own switch, so Preview mode never coexists with a session. */
	async function switchIfSignedOut(openAccount) {
		if (!session.store.getState().tokens) await switchAccount(openAccount);
	}

	session.store.subscribe(({ tokens }, previous) => {
		const isRefresh = tokens && previous.tokens;
		if (!isRefresh) switchAccount(openSessionAccount);
	});

	return {
		store,
		openPreview: () => switchIfSignedOut(() => openPreviewAccount(adapters)),
		exitPreview: () => switchIfSignedOut(() => null),
		/** Resolves to the signed-in account, or null. It rejects while the keychain is locked. */
		async loadAccount() {
			if (session.store.getState().tokens === undefined) await session.restoreTokens();
			await lastSwitch;
			const { account } = store.getState();
			return account?.isPreview ? null : account;
		},
	};
}
