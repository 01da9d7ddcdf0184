/**
 * Applies `updateData` to a cached query, and again to the result of a request in flight, which may
 * be older than the update. `updateData` must be idempotent. Resolves after the last application.
 */
export async function updateQueryData(queryClient, queryKey, updateData) {
	const applyUpdate = () => queryClient.setQueryData(queryKey, (data) => data && updateData(data));
	applyUpdate();
	const query = queryClient.getQueryCache().find({ queryKey });
	if (query?.state.fetchStatus === 'fetching') await query.fetch().then(applyUpdate, () => {});
}
