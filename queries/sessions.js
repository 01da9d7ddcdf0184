import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

const SESSIONS_KEY = ['sessions'];

/** The query's data is the array of signed-in devices. */
export function useSessions() {
	const { api } = useAccount();
	return useQuery({
		queryKey: SESSIONS_KEY,
		queryFn: async () => (await api.listSessions()).sessions,
		// No event announces a sign-in on another device.
		staleTime: 0,
	});
}

export function useRevokeSession() {
	const { api, queryClient } = useAccount();
	return useMutation({
		mutationFn: (sessionId) => api.revokeSession(sessionId),
		onSettled: () => queryClient.invalidateQueries({ queryKey: SESSIONS_KEY }),
	});
}
