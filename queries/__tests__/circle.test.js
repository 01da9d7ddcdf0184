import { buildFriend, NOTHING_SHARED } from '@/jest/builders';
import {
	applyAccessChange,
	buildCircleQuery,
	CIRCLE_KEY,
	getCachedFriends,
	removeCachedFriend,
	updateCachedFriend,
} from '@/queries/circle';
import { createQueryClient } from '@/queries/queryClient';

const FRIEND = buildFriend({
	access: { heartRate: true },
	heartRate: { value: 72, measuredAt: 1 },
});

/** Caches `FRIEND` and starts a refetch. `deliverResponse` answers it with the same, old, friend. */
function startRefetch() {
	const queryClient = createQueryClient();
	queryClient.setQueryData(CIRCLE_KEY, [FRIEND]);
	const resolvers = [];
	const api = { getCircle: () => new Promise((resolve) => resolvers.push(resolve)) };
	queryClient.prefetchQuery({ ...buildCircleQuery(api), staleTime: 0 });

	async function deliverResponse() {
		resolvers[0]({ friends: [FRIEND] });
		await new Promise((resolve) => setTimeout(resolve));
	}
	return { queryClient, deliverResponse };
}

test('a response in flight cannot restore a revoked heart rate', async () => {
	const { queryClient, deliverResponse } = startRefetch();

	await applyAccessChange(queryClient, { friendId: FRIEND.id, access: NOTHING_SHARED });
	await deliverResponse();

	expect(getCachedFriends(queryClient)[0].heartRate).toBeUndefined();
});

test('a response in flight cannot restore a removed friend', async () => {
	const { queryClient, deliverResponse } = startRefetch();

	await removeCachedFriend(queryClient, FRIEND.id);
	await deliverResponse();

	expect(getCachedFriends(queryClient)).toEqual([]);
});

test('a late event cannot restore a revoked heart rate', async () => {
	const { queryClient } = startRefetch();
	await applyAccessChange(queryClient, { friendId: FRIEND.id, access: NOTHING_SHARED });

	updateCachedFriend(queryClient, FRIEND.id, () => ({ heartRate: { value: 90, measuredAt: 2 } }));

	expect(getCachedFriends(queryClient)[0].heartRate).toBeUndefined();
});

test('a response in flight does not overwrite a newer reading', async () => {
	const { queryClient, deliverResponse } = startRefetch();

	updateCachedFriend(queryClient, FRIEND.id, () => ({ heartRate: { value: 90, measuredAt: 2 } }));
	await deliverResponse();

	expect(getCachedFriends(queryClient)[0].heartRate.value).toBe(90);
});

test('an event does not mark an outdated circle as fresh', async () => {
	const queryClient = createQueryClient();
	queryClient.setQueryData(CIRCLE_KEY, [FRIEND]);
	await queryClient.invalidateQueries({ refetchType: 'none' });

	updateCachedFriend(queryClient, FRIEND.id, () => ({ heartRate: { value: 90, measuredAt: 2 } }));

	expect(queryClient.getQueryState(CIRCLE_KEY).isInvalidated).toBe(true);
});
