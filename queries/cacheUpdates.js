/**
 * Applies `updateData` to a cached query, and again to the result of a request in flight, which may
 * be older than the update. `updateData` must be idempotent. Resolves after the last application.
 */
export async function updateQueryData(queryClient, queryKey, updateData) {
	const query = queryClient.getQueryCache().find({ queryKey });
	if (!query) return;

	function applyUpdate() {
		const { isInvalidated } = query.state;
		queryClient.setQueryData(queryKey, (data) => data && updateData(data));
		// Setting data marks a query as fresh, although the rest of it is still outdated.
		if (isInvalidated) query.invalidate();
	}

	applyUpdate();
	if (query.state.fetchStatus === 'fetching') await query.fetch().then(applyUpdate, () => {});
}

/** Like `setQueryData`, but discards any response that was requested before. */
export async function replaceQueryData(queryClient, queryKey, updater) {
	await queryClient.cancelQueries({ queryKey });
	queryClient.setQueryData(queryKey, updater);
}

/** Drops all pages but the first from the data of an infinite query. */
export function keepFirstPage({ pages, pageParams }) {
	return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
