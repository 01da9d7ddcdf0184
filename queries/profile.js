import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

export const PROFILE_KEY = ['profile'];

export function buildProfileQuery(api) {
	return { queryKey: PROFILE_KEY, queryFn: () => api.getProfile() };
}

export function useProfileQuery() {
	return useQuery(buildProfileQuery(useAccount().api));
}

/** Returns the profile, which `AccountGate` has loaded before any screen renders. */
export function useProfile() {
	return useProfileQuery().data;
}

export function refetchProfile(queryClient) {
	return queryClient.invalidateQueries({ queryKey: PROFILE_KEY, refetchType: 'all' });
}

/** Builds a mutation from `sendChange(api, variables)`, which resolves to the new profile. */
export function useProfileMutation(sendChange) {
	const { api, queryClient } = useAccount();
	return useMutation({
		mutationFn: (variables) => sendChange(api, variables),
		onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
	});
}

export function useUpdateProfile() {
	return useProfileMutation((api, change) => api.updateProfile(change));
}

export function useRegenerateInviteCode() {
	return useProfileMutation((api) => api.regenerateInviteCode());
}

/** Opens the photo library and uploads the chosen photo. Cancelling changes nothing. */
export function useChooseAvatar() {
	const { adapters, api, queryClient } = useAccount();
	return useMutation({
		async mutationFn() {
			const photo = await adapters.photoPicker.pickPhoto();
			if (photo) queryClient.setQueryData(PROFILE_KEY, await api.uploadAvatar(photo));
		},
	});
}

export function useDeleteAvatar() {
	return useProfileMutation((api) => api.deleteAvatar());
}
