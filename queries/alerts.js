import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

export const ALERT_SETTINGS_KEY = ['alertSettings'];

export function buildAlertSettingsQuery(api) {
	return { queryKey: ALERT_SETTINGS_KEY, queryFn: () => api.getAlertSettings() };
}

/** Refetches on each mount, because no event announces that a friend's Plus has expired. */
export function useAlertSettings() {
	return useQuery({ ...buildAlertSettingsQuery(useAccount().api), refetchOnMount: 'always' });
}

export function refetchAlertSettings(queryClient) {
	return queryClient.invalidateQueries({ queryKey: ALERT_SETTINGS_KEY, refetchType: 'all' });
}

/** Returns the rule `kind` of `settings` with its unsaved changes, and a function to change it. */
export function useAlertRule(settings, kind) {
	const { api, queryClient } = useAccount();
	const mutationKey = [...ALERT_SETTINGS_KEY, kind];
	const { mutate: updateRule } = useMutation({
		mutationKey,
		scope: { id: 'alertSettings' },
		mutationFn: (change) => api.updateAlertSettings({ [kind]: change }),
		async onSuccess(savedSettings) {
			await queryClient.cancelQueries({ queryKey: ALERT_SETTINGS_KEY });
			queryClient.setQueryData(ALERT_SETTINGS_KEY, savedSettings);
		},
		onError(error) {
			if (error.code === 'plus_required') refetchAlertSettings(queryClient);
		},
	});
	const unsavedChanges = useMutationState({
		filters: { mutationKey, status: 'pending' },
		select: ({ state }) => state.variables,
	});
	return { rule: Object.assign({}, settings[kind], ...unsavedChanges), updateRule };
}
