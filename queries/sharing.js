import { useMutation } from '@tanstack/react-query';

import { getCachedFriends, refetchCircle, updateCachedFriend } from './circle';
import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutboxItems';

/** Returns the policy for `friend` with its unsent changes applied, and those changes. */
export function useSharePolicy(friend) {
	const items = useOutboxItems(
		({ kind, payload }) => kind === 'sharing' && payload.friendId === friend.id,
	);
	const unsentChange = Object.assign({}, ...items.map((item) => item.payload.change));
	return { policy: { ...friend.policy, ...unsentChange }, unsentChange };
}

export async function sendPolicyChange({ api, queryClient }, { friendId, change }) {
	const policy = await api.updateSharePolicy(friendId, change);
	updateCachedFriend(queryClient, friendId, (friend) =>
		policy.updatedAt >= friend.policy.updatedAt ? { policy } : {},
	);
}

/** Shares less. The change is queued ahead of all uploads, so it also works offline. */
export function useRestrictSharing(friendId) {
	const { outbox } = useAccount();
	return useMutation({ mutationFn: (change) => outbox.enqueue('sharing', { friendId, change }) });
}

/** Shares more. It needs a connection, and is refused if the policy has changed elsewhere. */
export function useExtendSharing(friendId) {
	const account = useAccount();
	const { outbox, queryClient } = account;
	return useMutation({
		// Changes for one friend run in series, each on the result of the one before.
		scope: { id: `sharing:${friendId}` },
		async mutationFn(change) {
			await outbox.flush();
			const { policy } = getCachedFriends(queryClient).find(({ id }) => id === friendId);
			await sendPolicyChange(account, {
				friendId,
				change: { ...change, expectedUpdatedAt: policy.updatedAt },
			});
		},
		onError: () => refetchCircle(queryClient),
	});
}
