import { router } from 'expo-router';
import { useStore } from 'zustand';

import { clearToast, showErrorToast } from '@/lib/toast';
import { createAccountRequiredError } from '@/preview/refusal';

import { useApp } from './useApp';

/** Tells whether Preview mode is open. It also works in a portal and outside `app/(account)`. */
export function useIsPreview() {
	return useStore(useApp().accounts.store, ({ account }) => Boolean(account?.isPreview));
}

/** Returns a function that discards the sample account and shows Welcome. */
export function useExitPreview() {
	const { accounts } = useApp();
	return async () => {
		clearToast();
		await accounts.exitPreview();
		// A legal page is not protected by the account, so it would stay open.
		router.dismissTo('/welcome');
	};
}

/**
 * Returns `action`, or in Preview mode a function that explains that it needs an account. It is for
 * actions that use neither the account's `api` nor its outbox, which refuse by themselves.
 */
export function useAccountAction(action) {
	return useIsPreview() ? () => showErrorToast(createAccountRequiredError()) : action;
}
