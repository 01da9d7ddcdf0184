import { useStore } from 'zustand';

import { useAccount } from './useAccount';

/** Returns the unsent text for `friendId`, which survives a relaunch, and its setter. */
export function useDraft(friendId) {
	const { drafts } = useAccount().messages;
	const draft = useStore(drafts, (state) => state.textsByFriendId[friendId] ?? '');
	return [draft, (text) => drafts.setDraft(friendId, text)];
}
