import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { waitUntilSent } from '@/sync/sharingChanges';

import { replaceQueryData } from './cacheUpdates';
import { PROFILE_KEY, useProfile } from './profile';
import { rethrowExtensionError } from './sharing';
import { ACTIVE_TRIP_KEY, finishTrip } from './trips';

const RESUME_KEY = ['resumeSharing'];

const isPauseItem = ({ kind }) => kind === 'pause';

export function useIsPauseQueued() {
	return useOutboxItems(isPauseItem).length > 0;
}

/** Tells whether friends have lost access, which they keep while the pause is queued. */
export function useIsPausedOnServer() {
	const isQueued = useIsPauseQueued();
	return useProfile().isSharingPaused && !isQueued;
}

/** Marks the cached profile as paused while a pause is queued, whatever the server last said. */
export function applyQueuedPause({ outbox, queryClient }) {
	const profile = queryClient.getQueryData(PROFILE_KEY);
	if (profile && !profile.isSharingPaused && outbox.store.getState().items.some(isPauseItem)) {
		queryClient.setQueryData(PROFILE_KEY, { ...profile, isSharingPaused: true });
	}
}

export async function sendSharingPause({ api, queryClient }, change) {
	const profile = await api.updateSharingPause(change);
	await replaceQueryData(queryClient, PROFILE_KEY, profile);
}

/** Pauses all sharing and ends an active trip. It is queued, so it also works offline. */
export function usePauseSharing() {
	const account = useAccount();
	return useMutation({
		async mutationFn() {
			const trip = account.queryClient.getQueryData(ACTIVE_TRIP_KEY);
			await account.outbox.enqueue('pause', { isPaused: true });
			applyQueuedPause(account);
			if (trip) await finishTrip(account, trip.id, 'ended');
		},
	});
}

/** Resuming needs a connection. `isResuming` is true on every screen while a request runs. */
export function useResumeSharing() {
	const account = useAccount();
	const { mutate } = useMutation({
		mutationKey: RESUME_KEY,
		mutationFn: () =>
			waitUntilSent(account.outbox, 'pause')
				.then(() => sendSharingPause(account, { isPaused: false }))
				.catch(rethrowExtensionError),
	});
	const isResuming = useIsMutating({ mutationKey: RESUME_KEY }) > 0;
	return { resumeSharing: () => mutate(), isResuming };
}
