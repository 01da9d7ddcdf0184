import { createStore } from 'zustand';

import { deleteAccountData } from '@/stores/accountStorage';
import { clearWidgets } from '@/sync/widgetSync';

import { openLiveAccount } from './openLiveAccount';
import { openPreviewAccount } from './openPreviewAccount';

/** The system keeps these registrations across launches, and restores them from a backup. */
function stopBackgroundWork({ background, health, location }) {
	return Promise.all([
		background.stop(),
		health.observeChanges([], () => {}),
		location.setUpdateMode(null),
		location.setGeofence(null),
	]);
}

/**
 * Opens and closes the account as the session changes. In `store`, `account` is undefined until
 * the keychain has been read, and null when signed out, unless Preview mode is open. `hasFailed`
 * tells that the keychain or the account could not be opened; `loadAccount` tries again.
 */
export function createAccountSwitcher({ adapters, connection, session, sendRequest }) {
	const store = createStore(() => ({ account: undefined, hasFailed: false }));
	let lastSwitch = Promise.resolve();

	function reportFailure(error) {
		console.error(error);
		store.setState({ hasFailed: true });
	}

	/** Closes the open account, then opens the result of `openAccount`. Switches run in series. */
	function switchAccount(openAccount) {
		lastSwitch = lastSwitch
			.then(async () => {
				const previous = store.getState().account;
				if (previous) {
					store.setState({ account: null });
					await previous.close();
				}
				store.setState({ account: await openAccount(), hasFailed: false });
			})
			.catch(reportFailure);
		return lastSwitch;
	}

	async function openSessionAccount() {
		const { tokens } = session.store.getState();
		if (!tokens) {
			await deleteAccountData(adapters.storage);
			await clearWidgets(adapters.widgets).catch(console.error);
			await stopBackgroundWork(adapters).catch(console.warn);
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
		/** Resolves to the signed-in account, or to nothing if there is none or it fails to open. */
		async loadAccount() {
			if (session.store.getState().tokens === undefined) {
				await session.restoreTokens().catch(reportFailure);
			} else if (store.getState().hasFailed) {
				store.setState({ hasFailed: false });
				switchAccount(openSessionAccount);
			}
			await lastSwitch;
			const { account } = store.getState();
			return account?.isPreview ? null : account;
		},
	};
}
