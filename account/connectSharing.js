import { getCachedFriends } from '@/queries/circle';
import { PROFILE_KEY } from '@/queries/profile';
import { subscribeToQueryData } from '@/queries/queryClient';
import { applyOwnPolicy, sendPolicyChange } from '@/queries/sharing';
import { applyQueuedPause, sendSharingPause } from '@/queries/sharingPause';
import { createSharingChanges } from '@/sync/sharingChanges';

/** Sends sharing changes and pauses. Returns the result of `createSharingChanges`. */
export function connectSharing(account) {
	const { adapters, events, outbox, queryClient } = account;

	// An export is left on disk if the app was closed while the share sheet was open.
	adapters.files.deleteDownloads().catch(console.warn);

	outbox.register('pause', { send: (change) => sendSharingPause(account, change) });
	applyQueuedPause(account);
	subscribeToQueryData(queryClient, PROFILE_KEY, () => applyQueuedPause(account));

	events.on('sharing:changed', (event) => applyOwnPolicy(queryClient, event));

	return createSharingChanges({
		outbox,
		sendChange: (friendId, change) => sendPolicyChange(account, friendId, change),
		getUpdatedAt: (friendId) =>
			getCachedFriends(queryClient).find(({ id }) => id === friendId)?.policy.updatedAt,
	});
}
