import { hashKey, MutationCache, QueryClient } from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { isRefusal } from '@/lib/errors';
import { showErrorToast } from '@/lib/toast';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/**
 * A failed mutation shows a toast, unless its screen shows the error: `meta: { isErrorInline }`.
 * Socket events keep queries current, and a reconnect refetches them.
 */
export function createQueryClient() {
	return new QueryClient({
		mutationCache: new MutationCache({
			onError(error, variables, context, mutation) {
				if (!mutation.meta?.isErrorInline) showErrorToast(error);
			},
		}),
		defaultOptions: {
			queries: {
				networkMode: 'always',
				staleTime: 5 * MINUTE_MS,
				gcTime: Infinity,
				retry: false,
				refetchOnWindowFocus: false,
				refetchInterval: ({ state }) =>
					Boolean(state.error) && !isRefusal(state.error) && RETRY_INTERVAL_MS,
			},
			mutations: { networkMode: 'always', gcTime: 0 },
		},
	});
}

/** Calls `listener` with the data of `queryKey` whenever it is fetched or set. */
export function subscribeToQueryData(queryClient, queryKey, listener) {
	const queryHash = hashKey(queryKey);
	return queryClient.getQueryCache().subscribe(({ action, query }) => {
		if (action?.type === 'success' && query.queryHash === queryHash) listener(query.state.data);
	});
}
