import { useNow } from '@/hooks/useNow';

import { useProfile, useProfileMutation } from './profile';

/** Returns the user's own status until it expires. */
export function useOwnStatus() {
	const { status } = useProfile();
	const now = useNow();
	return status?.expiresAt > now ? status : undefined;
}

export function useSetStatus() {
	return useProfileMutation((api, status) => api.setStatus(status));
}

export function useClearStatus() {
	return useProfileMutation((api) => api.clearStatus());
}
