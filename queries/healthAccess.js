import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

/** Asks the system for the metrics passed to `mutate`, then starts importing them. */
export function useEnableMetrics() {
	return useMutation({ mutationFn: useAccount().health.enableMetrics });
}

/** Opens the health store's settings, or its page in the app store if it is missing. */
export function useOpenHealthSettings() {
	return useMutation({ mutationFn: useAccount().health.openSettings });
}
