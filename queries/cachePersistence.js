import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
	persistQueryClientRestore,
	persistQueryClientSave,
	persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { DAY_MS, RETENTION_DAYS } from '@/constants/time';

import { keepFirstPage } from './cacheUpdates';
import { isFriendKey } from './friendData';

const CACHE_KEY = 'cache';
// Android cannot read a stored value of more than 2 MB.
const MAX_QUERY_BYTE_COUNT = 900_000;

const countBytes = (text) => new TextEncoder().encode(text).length;

/** Keeps the queries that fit: first the account's own, then friends' by their last update. */
function selectQueriesToStore(queries) {
	const ownQueries = queries.filter(({ queryKey }) => !isFriendKey(queryKey));
	const friendQueries = queries
		.filter(({ queryKey }) => isFriendKey(queryKey))
		.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
	const selectedQueries = [];
	let remainingByteCount = MAX_QUERY_BYTE_COUNT;
	for (const query of [...ownQueries, ...friendQueries]) {
		const byteCount = countBytes(JSON.stringify(query));
		if (byteCount > remainingByteCount) continue;
		remainingByteCount -= byteCount;
		selectedQueries.push(query);
	}
	return selectedQueries;
}

function serializeCache(cache) {
	const json = JSON.stringify(cache);
	// A UTF-16 code unit takes at most 3 bytes, so a typical cache needs no encoding.
	if (3 * json.length <= MAX_QUERY_BYTE_COUNT) return json;
	const queries = selectQueriesToStore(cache.clientState.queries);
	return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

/** Keeps the cache in `storage`, except queries with `meta: { isMemoryOnly }`. */
export function createCachePersistence(queryClient, storage) {
	const options = {
		queryClient,
		persister: createAsyncStoragePersister({ storage, key: CACHE_KEY, serialize: serializeCache }),
		maxAge: RETENTION_DAYS * DAY_MS,
		dehydrateOptions: {
			shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isMemoryOnly,
			shouldDehydrateMutation: () => false,
			serializeData: (data) => (data?.pageParams ? keepFirstPage(data) : data),
		},
	};
	// The library's persister delays writes, and the app may be suspended before that.
	const immediatePersister = {
		persistClient: (cache) => storage.setItem(CACHE_KEY, serializeCache(cache)),
	};
	return {
		restoreCache: () => persistQueryClientRestore(options),
		saveCache: () => persistQueryClientSave({ ...options, persister: immediatePersister }),
		saveOnChange: () => persistQueryClientSubscribe(options),
	};
}
