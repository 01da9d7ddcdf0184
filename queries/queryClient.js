import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import {
	persistQueryClientRestore,
	persistQueryClientSave,
	persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { DAY_MS, MINUTE_MS, RETENTION_DAYS, SECOND_MS } from '@/constants/time';
import { isRefusal } from '@/lib/errors';
import { showErrorToast } from '@/lib/toast';

const CACHE_KEY = 'cache';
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

function keepFirstPage(data) {
	return data?.pageParams
		? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
		: data;
}

/** Keeps the cache in `storage`, except queries with `meta: { isMemoryOnly }`. */
export function createCachePersistence(queryClient, storage) {
	const options = {
		queryClient,
		persister: createAsyncStoragePersister({ storage, key: CACHE_KEY }),
		maxAge: RETENTION_DAYS * DAY_MS,
		dehydrateOptions: {
			shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isMemoryOnly,
			shouldDehydrateMutation: () => false,
			serializeData: keepFirstPage,
		},
	};
	// The library's persister delays writes, and the app may be suspended before that.
	const immediatePersister = {
		persistClient: (cache) => storage.setItem(CACHE_KEY, JSON.stringify(cache)),
	};
	return {
		restoreCache: () => persistQueryClientRestore(options),
		saveCache: () => persistQueryClientSave({ ...options, persister: immediatePersister }),
		saveOnChange: () => persistQueryClientSubscribe(options),
	};
}

/** Calls `listener` with the data of `queryKey` whenever it is fetched or set. */
export function subscribeToQueryData(queryClient, queryKey, listener) {
	const cache = queryClient.getQueryCache();
	return cache.subscribe(({ action, query }) => {
		if (action?.type === 'success' && query === cache.find({ queryKey }))
			listener(query.state.data);
	});
}
