import { createStore } from 'zustand';

import { ApiError } from '@/lib/errors';

/**
 * Resolves once `outbox` has no item of `kind`, without waiting for the uploads queued behind it.
 * It rejects if the outbox cannot send them now.
 */
export async function waitUntilSent(outbox, kind) {
	const isSent = () => outbox.store.getState().items.every((item) => item.kind !== kind);
	if (isSent()) return;

	let unsubscribe;
	const lastItemSent = new Promise((resolve) => {
		unsubscribe = outbox.store.subscribe(() => isSent() && resolve());
	});
	await Promise.race([lastItemSent, outbox.flush()]);
	unsubscribe();
	if (!isSent()) throw new ApiError('offline');
}

/**
 * Sends policy changes so that each field ends with the value chosen last.
 *
 * A restriction shares less, and is queued in `outbox`. An extension shares more, and is never
 * stored: it is in `store.extensions`, as `{ friendId, change }`, until it succeeds, fails, or is
 * cancelled by a restriction of the same field.
 */
export function createSharingChanges({ outbox, sendChange, getUpdatedAt }) {
	const store = createStore(() => ({ extensions: [] }));
	let lastEnqueue = Promise.resolve();
	let lastRequest = Promise.resolve();

	const getExtensions = () => store.getState().extensions;

	function removeExtensions(predicate) {
		store.setState({ extensions: getExtensions().filter((extension) => !predicate(extension)) });
	}

	// Each request changes `updatedAt`, so a concurrent extension would be refused.
	function runInSeries(sendRequest) {
		lastRequest = Promise.allSettled([lastRequest]).then(sendRequest);
		return lastRequest;
	}

	async function sendExtension(extension) {
		if (!getExtensions().includes(extension)) return;
		const { friendId, change } = extension;
		await sendChange(friendId, { ...change, expectedUpdatedAt: getUpdatedAt(friendId) });
	}

	// It is sent also after the friend has left the circle, since a suspension can be undone.
	async function sendRestriction({ friendId, change }) {
		try {
			await runInSeries(() => sendChange(friendId, change));
		} catch (error) {
			if (error.code !== 'friend_not_found') throw error;
		}
	}

	outbox.register('sharing', { send: sendRestriction });

	return {
		store,

		/** Resolves once `change` is stored on the phone. */
		restrictSharing(friendId, change) {
			removeExtensions(
				(extension) =>
					extension.friendId === friendId &&
					Object.keys(change).some((field) => field in extension.change),
			);
			lastEnqueue = outbox.enqueue('sharing', { friendId, change });
			return lastEnqueue;
		},

		/** Sends `change` after all earlier changes. */
		async extendSharing(friendId, change) {
			const extension = { friendId, change };
			store.setState({ extensions: [...getExtensions(), extension] });
			try {
				await Promise.allSettled([lastEnqueue]);
				await waitUntilSent(outbox, 'sharing');
				await runInSeries(() => sendExtension(extension));
			} finally {
				removeExtensions((other) => other === extension);
			}
		},
	};
}
