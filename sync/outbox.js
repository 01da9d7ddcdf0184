import { createStore } from 'zustand';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { isRefusal } from '@/lib/errors';

const KEY_PREFIX = 'outbox:';
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Lower is sent first. Kinds of equal priority are sent in the order of their `enqueue` calls. */
const PRIORITIES = {
	sharing: 0,
	pause: 0,
	trip: 1,
	locations: 1,
	locationSettings: 1,
	message: 2,
	readReceipt: 2,
	readings: 3,
};

function compareItems(first, second) {
	return PRIORITIES[first.kind] - PRIORITIES[second.kind] || first.sequence - second.sequence;
}

/**
 * Stores writes on the phone, then sends them one at a time until the server acknowledges them.
 *
 * `store` holds `items`, each `{ sequence, kind, payload, errorCode? }`. An item that the server
 * refuses never blocks the rest: it goes to `onRefusal` and is deleted, or stays with its
 * `errorCode` if its kind is registered with `keepsRefused`.
 */
export function createOutbox({ storage, onRefusal }) {
	const store = createStore(() => ({ items: [] }));
	const handlers = {};
	let lastSequence = 0;
	let runningFlush = null;
	let retryDelay = FIRST_RETRY_DELAY_MS;
	let retryTimer;
	let isClosed = false;

	const getItems = () => store.getState().items;
	const getOtherItems = (item) => getItems().filter(({ sequence }) => sequence !== item.sequence);
	const findNextItem = () => getItems().find((item) => !item.errorCode);

	async function loadItems() {
		const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
		const items = (await Promise.all(keys.map(storage.getItem))).map((json) => JSON.parse(json));
		lastSequence = Math.max(0, ...items.map((item) => item.sequence));
		store.setState({ items: items.sort(compareItems) });
	}
	const ready = loadItems();

	async function saveItem(item) {
		await storage.setItem(KEY_PREFIX + item.sequence, JSON.stringify(item));
		store.setState({ items: [...getOtherItems(item), item].sort(compareItems) });
	}

	async function deleteItem(item) {
		store.setState({ items: getOtherItems(item) });
		await storage.removeItem(KEY_PREFIX + item.sequence);
	}

	async function sendItem(item) {
		const { send, keepsRefused } = handlers[item.kind];
		try {
			await send(item.payload);
		} catch (error) {
			if (!isRefusal(error)) throw error;
			if (keepsRefused) return saveItem({ ...item, errorCode: error.code });
			onRefusal(error);
		}
		return deleteItem(item);
	}

	async function sendAllItems() {
		await ready;
		clearTimeout(retryTimer);
		try {
			while (!isClosed && findNextItem()) {
				await sendItem(findNextItem());
				retryDelay = FIRST_RETRY_DELAY_MS;
			}
		} catch (error) {
			if (error.name !== 'ApiError') console.error(error);
			// Everything waits, so that no upload overtakes a queued sharing change.
			if (!isClosed) retryTimer = setTimeout(flush, retryDelay * (0.5 + Math.random() / 2));
			retryDelay = Math.min(2 * retryDelay, MAX_RETRY_DELAY_MS);
		} finally {
			runningFlush = null;
		}
	}

	/** Sends now. Resolves when nothing is left to send, or when a retry has been scheduled. */
	function flush() {
		runningFlush ??= sendAllItems();
		return runningFlush;
	}

	return {
		store,
		ready,
		flush,
		/** Sets how items of `kind` are sent: `handler` is `{ send(payload), keepsRefused? }`. */
		register(kind, handler) {
			handlers[kind] = handler;
		},
		/** Resolves once the item is stored. `send` must be idempotent for `payload`. */
		async enqueue(kind, payload) {
			await ready;
			lastSequence += 1;
			await saveItem({ sequence: lastSequence, kind, payload });
			flush();
		},
		/** Deletes the items that match `predicate` without sending them. */
		async discard(predicate) {
			await ready;
			await Promise.all(getItems().filter(predicate).map(deleteItem));
		},
		close() {
			isClosed = true;
			clearTimeout(retryTimer);
		},
	};
}
