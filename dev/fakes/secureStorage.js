const KEY_PREFIX = 'dev:keychain:';

export function createFakeSecureStorage({ storage }) {
	return {
		getItem: (key) => storage.getItem(KEY_PREFIX + key),
		setItem: (key, value) => storage.setItem(KEY_PREFIX + key, value),
		removeItem: (key) => storage.removeItem(KEY_PREFIX + key),
	};
}
