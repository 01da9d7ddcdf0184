import { createPersistedStore } from './persistedStore';

/** Creates the store of unsent text. `textsByFriendId` has no entry for an empty draft. */
export function createDraftStore(storage) {
	const store = createPersistedStore(storage, 'drafts', { textsByFriendId: {} });

	function setDraft(friendId, text) {
		const textsByFriendId = { ...store.getState().textsByFriendId, [friendId]: text };
		if (!text) delete textsByFriendId[friendId];
		return store.setState({ textsByFriendId });
	}

	return Object.assign(store, { setDraft });
}
