const KEY_PREFIX = 'account:';

/** Returns the part of `storage` that belongs to `userId`. After `close` it ignores writes. */
export function createAccountStorage(storage, userId) {
	const prefix = `${KEY_PREFIX}${userId}:`;
	let isClosed = false;

	return {
		getItem: (key) => storage.getItem(prefix + key),
		async setItem(key, value) {
			if (!isClosed) await storage.setItem(prefix + key, value);
		},
		async removeItem(key) {
			if (!isClosed) await storage.removeItem(prefix + key);
		},
		async getAllKeys() {
			const keys = await storage.getAllKeys();
			return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
		},
		close() {
			isClosed = true;
		},
	};
}

/** Deletes what any account has stored on this phone. */
export async function deleteAccountData(storage) {
	const keys = await storage.getAllKeys();
	const accountKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
	await Promise.all(accountKeys.map((key) => storage.removeItem(key)));
}
