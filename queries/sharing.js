import { notifyManager, useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { ApiError } from '@/lib/errors';
import { applyPolicyChange } from '@/lib/sharing';

import { refetchCircle, updateCachedFriend } from './circle';

/**
 * Returns the policy for `friend` as the user last chose it, and `unsentChange`, the fields that
 * are still in the outbox. `friend.policy` is what the server has.
 */
export function useSharePolicy(friend) {
	const isForFriend = ({ friendId }) => friendId === friend.id;
	const restrictions = useOutboxItems(
		({ kind, payload }) => kind === 'sharing' && isForFriend(payload),
	).map(({ payload }) => payload.change);
	const extensions = useStore(
		useAccount().sharing.store,
		useShallow((state) => state.extensions.filter(isForFriend)),
	).map(({ change }) => change);

	return {
		policy: [...restrictions, ...extensions].reduce(applyPolicyChange, friend.policy),
		unsentChange: Object.assign({}, ...restrictions),
	};
}

/** Caches the user's own `policy` for `friendId`, unless a newer one is cached. */
export function applyOwnPolicy(queryClient, { friendId, policy }) {
	updateCachedFriend(queryClient, friendId, (friend) =>
		policy.updatedAt >= friend.policy.updatedAt ? { policy } : {},
	);
}

export async function sendPolicyChange({ api, queryClient }, friendId, change) {
	applyOwnPolicy(queryClient, { friendId, policy: await api.updateSharePolicy(friendId, change) });
	// Screens are notified in a later task. Resolving earlier would show the old value meanwhile.
	await new Promise((resolve) => notifyManager.schedule(resolve));
}

/** Rethrows `error`, with a message that says why sharing more failed offline. */
export function rethrowExtensionError(error) {
	throw error.code === 'offline' ? new ApiError('connection_required') : error;
}

/** Shares less. The change is queued ahead of all uploads, so it also works offline. */
export function useRestrictSharing(friendId) {
	const { sharing } = useAccount();
	return useMutation({ mutationFn: (change) => sharing.restrictSharing(friendId, change) });
}

/** Shares more. It needs a connection, and is refused if the policy has changed elsewhere. */
export function useExtendSharing(friendId) {
	const { queryClient, sharing } = useAccount();
	return useMutation({
		mutationFn: (change) => sharing.extendSharing(friendId, change).catch(rethrowExtensionError),
		onError: () => refetchCircle(queryClient),
	});
}

/** Returns a function that turns one of `SHARING_TYPES` on, without an end, or off. */
export function useSetSharing(friendId) {
	const extendSharing = useExtendSharing(friendId);
	const restrictSharing = useRestrictSharing(friendId);
	return (type, isOn) => (isOn ? extendSharing : restrictSharing).mutate({ [type]: isOn });
}
