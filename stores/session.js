import { createStore } from 'zustand';

import { ApiError } from '@/lib/errors';

export const TOKENS_KEY = 'tokens';

/**
 * Holds the tokens, in memory and in the keychain. `tokens` is undefined until the keychain has
 * been read, and null when signed out.
 */
export function createSession({ secureStorage, refreshSession }) {
	const store = createStore(() => ({ tokens: undefined }));
	const getTokens = () => store.getState().tokens;

	/** Reads the keychain. While it is locked this rejects, and can be called again. */
	async function restoreTokens() {
		const json = await secureStorage.getItem(TOKENS_KEY);
		if (getTokens() === undefined) store.setState({ tokens: JSON.parse(json) });
	}

	async function saveTokens(tokens) {
		await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
		store.setState({ tokens });
	}

	async function clearTokens() {
		store.setState({ tokens: null });
		await secureStorage.removeItem(TOKENS_KEY);
	}

	/** Returns the token callbacks of the current sign-in. They never use a later one's tokens. */
	function createCredentials() {
		let tokens = getTokens();
		let pendingRefresh = null;

		async function requestTokens() {
			const isCurrent = () => getTokens() === tokens;
			if (!isCurrent()) throw new ApiError('unauthorized', 401);
			try {
				const newTokens = await refreshSession({ refreshToken: tokens.refreshToken });
				if (isCurrent()) {
					tokens = newTokens;
					store.setState({ tokens });
					// The stored refresh token stays valid, so a locked keychain loses nothing.
					await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)).catch(console.warn);
				}
				return newTokens.accessToken;
			} catch (error) {
				if (error.code === 'unauthorized' && isCurrent()) await clearTokens();
				throw error;
			} finally {
				pendingRefresh = null;
			}
		}

		return {
			getAccessToken: () => tokens.accessToken,
			/** Replaces `rejectedToken`. Concurrent callers share one request. */
			async refreshAccessToken(rejectedToken) {
				if (rejectedToken !== tokens.accessToken) return tokens.accessToken;
				pendingRefresh ??= requestTokens();
				return pendingRefresh;
			},
		};
	}

	return { store, restoreTokens, saveTokens, clearTokens, createCredentials };
}
