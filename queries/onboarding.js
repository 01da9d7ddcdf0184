import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useApp } from '@/hooks/useApp';

import { replaceQueryData } from './cacheUpdates';
import { PROFILE_KEY, useProfile } from './profile';

/** Tells whether the account is new, or has just signed in on this phone and needs its permissions. */
export function useNeedsOnboarding() {
	const { id, isOnboarded } = useProfile();
	const pendingSetupUserId = useStore(useApp().preferences, (state) => state.pendingSetupUserId);
	return !isOnboarded || pendingSetupUserId === id;
}

export function useFinishOnboarding() {
	const { api, queryClient } = useAccount();
	const { preferences } = useApp();
	const { isOnboarded } = useProfile();
	return useMutation({
		async mutationFn() {
			if (!isOnboarded) {
				const profile = await api.updateProfile({ isOnboarded: true });
				await replaceQueryData(queryClient, PROFILE_KEY, profile);
			}
			await preferences.setState({ pendingSetupUserId: null });
		},
	});
}
