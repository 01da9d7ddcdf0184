import { createStore } from 'zustand';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { isRefusal } from '@/lib/errors';

const KEY_PREFIX = 'outbox:';
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const MAX_FAILURE_DURATION_MS = DAY_MS;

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

/** The kinds that share less. No other item overtakes a failing one, and none is ever abandoned. */
const RESTRICTION_KINDS = ['sharing', 'pause', 'trip', 'locationSettings'];

const isRestriction = ({ kind }) => RESTRICTION_KINDS.includes(kind);

/** Tells whether the item itself can be the cause of `error`, unlike an outage or a rate limit. */
const isItemFailure = (error) => error.status === 500 || error.name !== 'ApiError';

/** Tells whether `item` has to wait until `failedItem` has been sent. */
function isBlockedBy(item, failedItem) {
	if (item.sequence === failedItem.sequence) return true;
	return isRestriction(failedItem) ? !isRestriction(item) : item.kind === failedItem.kind;
}

/** Returns undefined for a value that is corrupt, or whose kind this version does not have. */
function parseItem(json) {
	try {
		const item = JSON.parse(json);
		return item.kind in PRIORITIES ? item : undefined;
	} catch {
		return undefined;
	}
}

function compareItems(first, second) {
	return PRIORITIES[first.kind] - PRIORITIES[second.kind] || first.sequence - second.sequence;
}

/**
 * Stores writes on the phone, then sends them one at a time until the server acknowledges them.
 *
 * `store` holds `items`, each `{ sequence, kind, payload, errorCode?, firstFailedAt? }`. An item
 * that the server refuses never blocks the rest: it goes to `onRefusal` and is deleted, or stays
 * with its `errorCode` if its kind is registered with `keepsRefused`. An upload that fails with a
 * 500 blocks only its own kind, and counts as refused after `MAX_FAILURE_DURATION_MS`.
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

	function findNextItem(failedItems) {
		return getItems().find(
			(item) => !item.errorCode && !failedItems.some((failedItem) => isBlockedBy(item, failedItem)),
		);
	}

	async function loadItem(key) {
		const item = parseItem(await storage.getItem(key));
		if (!item) await storage.removeItem(key);
		return item;
	}

	async function loadItems() {
		const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
		const items = (await Promise.all(keys.map(loadItem))).filter(Boolean);
		lastSequence = Math.max(0, ...items.map((item) => item.sequence));
		store.setState({ items: items.sort(compareItems) });
	}
	const ready = loadItems();

	const writeItem = (item) => storage.setItem(KEY_PREFIX + item.sequence, JSON.stringify(item));

	function insertItem(item) {
		store.setState({ items: [...getOtherItems(item), item].sort(compareItems) });
	}

	/** Does nothing if `item` was discarded while it was in flight. */
	async function updateItem(item, fields) {
		if (!getItems().includes(item)) return;
		const updatedItem = { ...item, ...fields };
		insertItem(updatedItem);
		await writeItem(updatedItem).catch(console.error);
	}

	async function deleteItem(item) {
		store.setState({ items: getOtherItems(item) });
		await storage.removeItem(KEY_PREFIX + item.sequence);
	}

	async function refuseItem(item, error) {
		if (handlers[item.kind].keepsRefused) {
			await updateItem(item, { errorCode: error.code ?? 'send_failed' });
		} else {
			onRefusal(error);
			await deleteItem(item);
		}
	}

	/** Resolves to whether `item` needs no retry. It rejects if no item can be sent now. */
	async function sendItem(item) {
		try {
			await handlers[item.kind].send(item.payload);
		} catch (error) {
			if (!isRefusal(error) && !isItemFailure(error)) throw error;
			if (error.name !== 'ApiError') console.error(error);
			const isAbandoned = Date.now() - item.firstFailedAt >= MAX_FAILURE_DURATION_MS;
			if (isRefusal(error) || isAbandoned) {
				await refuseItem(item, error);
				return true;
			}
			if (!isRestriction(item) && !item.firstFailedAt) {
				await updateItem(item, { firstFailedAt: Date.now() });
			}
			return false;
		}
		await deleteItem(item);
		return true;
	}

	function scheduleRetry() {
		if (!isClosed) retryTimer = setTimeout(flush, retryDelay * (0.5 + Math.random() / 2));
		retryDelay = Math.min(2 * retryDelay, MAX_RETRY_DELAY_MS);
	}

	async function sendAllItems() {
		await ready;
		clearTimeout(retryTimer);
		const failedItems = [];
		try {
			while (!isClosed && findNextItem(failedItems)) {
				const item = findNextItem(failedItems);
				if (await sendItem(item)) retryDelay = FIRST_RETRY_DELAY_MS;
				else failedItems.push(item);
			}
			if (failedItems.length > 0) scheduleRetry();
		} catch (error) {
			if (error.name !== 'ApiError') console.error(error);
			scheduleRetry();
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
			const item = { sequence: lastSequence, kind, payload };
			try {
				await writeItem(item);
			} catch (error) {
				// A full disk must not prevent the user from sharing less.
				if (!isRestriction(item)) throw error;
				console.error(error);
			}
			insertItem(item);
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
