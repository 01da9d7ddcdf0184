import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { waitUntilSent } from '@/sync/sharingChanges';

import { replaceQueryData } from './cacheUpdates';

export const LOCATION_SETTINGS_KEY = ['locationSettings'];

export function buildLocationSettingsQuery(api) {
	return { queryKey: LOCATION_SETTINGS_KEY, queryFn: () => api.getLocationSettings() };
}

/** Returns the "Record my routes" setting with an unsent change applied. */
export function useRouteRecording() {
	const { data } = useQuery(buildLocationSettingsQuery(useAccount().api));
	const isStopUnsent = useOutboxItems(({ kind }) => kind === 'locationSettings').length > 0;
	return { isRecording: Boolean(data?.isRecordingRoutes) && !isStopUnsent, isStopUnsent };
}

export async function sendLocationSettings({ api, queryClient }, change) {
	const settings = await api.updateLocationSettings(change);
	await replaceQueryData(queryClient, LOCATION_SETTINGS_KEY, settings);
}

/** Stopping is queued, so it also works offline. Starting needs a connection. */
export function useSetRouteRecording() {
	const account = useAccount();
	const { outbox } = account;
	return useMutation({
		scope: { id: 'locationSettings' },
		async mutationFn(isRecordingRoutes) {
			if (!isRecordingRoutes) return outbox.enqueue('locationSettings', { isRecordingRoutes });
			await waitUntilSent(outbox, 'locationSettings');
			return sendLocationSettings(account, { isRecordingRoutes });
		},
	});
}
