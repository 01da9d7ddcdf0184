import { createCachePersistence } from '@/queries/cachePersistence';
import { CIRCLE_KEY } from '@/queries/circle';
import { buildFriendKey } from '@/queries/friendData';
import { createQueryClient } from '@/queries/queryClient';
import { createMemoryStorage } from '@/stores/memoryStorage';

const FRIEND_COUNT = 200;

const buildChatKey = (index) => buildFriendKey(`friend-${index}`, 'chat');

/** Saves the circle, then 4 MB of chats, of which a higher index is newer. */
async function saveLargeCache() {
	const storage = createMemoryStorage();
	const queryClient = createQueryClient();
	queryClient.setQueryData(CIRCLE_KEY, [], { updatedAt: 1 });
	for (let index = 1; index <= FRIEND_COUNT; index += 1) {
		queryClient.setQueryData(buildChatKey(index), '😀'.repeat(5000), { updatedAt: 1 + index });
	}
	await createCachePersistence(queryClient, storage).saveCache();
	return storage;
}

test('the stored cache stays under 1 MB', async () => {
	const storage = await saveLargeCache();

	expect(new TextEncoder().encode(await storage.getItem('cache')).length).toBeLessThan(1_000_000);
});

test('a cache over the limit keeps the circle and the most recent data of friends', async () => {
	const queryClient = createQueryClient();

	await createCachePersistence(queryClient, await saveLargeCache()).restoreCache();

	expect(queryClient.getQueryData(CIRCLE_KEY)).toEqual([]);
	expect(queryClient.getQueryData(buildChatKey(FRIEND_COUNT))).toBeDefined();
	expect(queryClient.getQueryData(buildChatKey(1))).toBeUndefined();
});
