import { USER_ID } from '@/jest/builders';
import { createAccountStorage } from '@/stores/accountStorage';
import { createMemoryStorage } from '@/stores/memoryStorage';

test.each(['setItem', 'removeItem'])(
	'a late %s of a closed account does not affect the next sign-in',
	async (method) => {
		const storage = createMemoryStorage();
		const closedStorage = createAccountStorage(storage, USER_ID);
		closedStorage.close();
		const nextStorage = createAccountStorage(storage, USER_ID);
		await nextStorage.setItem('outbox:1', 'new');

		await closedStorage[method]('outbox:1', 'old');

		expect(await nextStorage.getItem('outbox:1')).toBe('new');
	},
);
