import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { ApiError } from '@/lib/errors';
import { createMemoryStorage } from '@/stores/memoryStorage';
import { createOutbox } from '@/sync/outbox';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/**
 * The outbox starts offline. `connect` flushes it to a server that refuses the payload "invalid",
 * and answers the payload "failing" with a 500.
 */
function createOfflineOutbox(storage = createMemoryStorage()) {
	const sentPayloads = [];
	const onRefusal = jest.fn();
	const send = jest.fn().mockRejectedValue(new ApiError('offline'));
	const outbox = createOutbox({ storage, onRefusal });
	for (const kind of ['sharing', 'pause', 'locations', 'readings']) outbox.register(kind, { send });
	outbox.register('message', { send, keepsRefused: true });

	async function connect() {
		await outbox.flush();
		send.mockImplementation(async (payload) => {
			if (payload === 'invalid') throw new ApiError('validation_failed', 422);
			if (payload === 'failing') throw new ApiError('internal_error', 500);
			sentPayloads.push(payload);
		});
		await outbox.flush();
	}
	return { outbox, storage, send, sentPayloads, onRefusal, connect };
}

test('items are sent by the priority of their kind', async () => {
	const { outbox, connect, sentPayloads } = createOfflineOutbox();
	for (const kind of ['readings', 'message', 'locations', 'sharing'])
		await outbox.enqueue(kind, kind);

	await connect();

	expect(sentPayloads).toEqual(['sharing', 'locations', 'message', 'readings']);
});

test('items of one kind keep their order across a relaunch', async () => {
	const { outbox, storage } = createOfflineOutbox();
	const payloads = Array.from({ length: 12 }, (_, index) => index);
	for (const payload of payloads) await outbox.enqueue('message', payload);
	outbox.close();

	const relaunched = createOfflineOutbox(storage);
	await relaunched.outbox.enqueue('message', 12);
	await relaunched.connect();

	expect(relaunched.sentPayloads).toEqual([...payloads, 12]);
});

test('a sent item is deleted from storage', async () => {
	const { outbox, connect, storage } = createOfflineOutbox();
	await outbox.enqueue('readings', 'batch');

	await connect();

	expect(await storage.getAllKeys()).toEqual([]);
});

test('concurrent flushes send an item once', async () => {
	const { outbox, connect, sentPayloads } = createOfflineOutbox();
	await connect();

	await outbox.enqueue('message', 'hello');
	await Promise.all([outbox.flush(), outbox.flush()]);

	expect(sentPayloads).toEqual(['hello']);
});

test('no upload overtakes a sharing change that is failing', async () => {
	const { outbox, send } = createOfflineOutbox();
	await outbox.enqueue('sharing', 'stop');
	await outbox.enqueue('readings', 'batch');

	await jest.advanceTimersByTimeAsync(HOUR_MS);

	expect(send).not.toHaveBeenCalledWith('batch');
});

test('retries back off, but to no more than a minute', async () => {
	const { outbox, send } = createOfflineOutbox();
	await outbox.enqueue('message', 'hello');
	await jest.advanceTimersByTimeAsync(HOUR_MS);
	send.mockClear();

	await jest.advanceTimersByTimeAsync(MINUTE_MS + SECOND_MS);

	expect([1, 2, 3]).toContain(send.mock.calls.length);
});

test.each([401, 408, 429, 500])('an item is kept for a retry after a %i', async (status) => {
	const { outbox, send } = createOfflineOutbox();
	send.mockRejectedValue(new ApiError('failed', status));

	await outbox.enqueue('readings', 'batch');
	await outbox.flush();

	expect(outbox.store.getState().items).toMatchObject([
		{ sequence: 1, kind: 'readings', payload: 'batch' },
	]);
});

test('a refused item is reported and does not block the rest', async () => {
	const { outbox, connect, onRefusal, sentPayloads } = createOfflineOutbox();
	await outbox.enqueue('readings', 'invalid');
	await outbox.enqueue('readings', 'batch');

	await connect();

	expect(onRefusal).toHaveBeenCalledTimes(1);
	expect(sentPayloads).toEqual(['batch']);
});

test('with keepsRefused, a refused item stays with its error code', async () => {
	const { outbox, connect } = createOfflineOutbox();
	await outbox.enqueue('message', 'invalid');

	await connect();

	expect(outbox.store.getState().items).toMatchObject([{ errorCode: 'validation_failed' }]);
});

test('a discarded item is never sent', async () => {
	const { outbox, connect, sentPayloads } = createOfflineOutbox();
	await outbox.enqueue('message', 'first');
	await outbox.enqueue('message', 'second');

	await outbox.discard(({ payload }) => payload === 'first');
	await connect();

	expect(sentPayloads).toEqual(['second']);
});

test('a closed outbox stops retrying', async () => {
	const { outbox, send } = createOfflineOutbox();
	await outbox.enqueue('message', 'hello');
	await outbox.flush();
	send.mockClear();

	outbox.close();
	await jest.advanceTimersByTimeAsync(HOUR_MS);

	expect(send).not.toHaveBeenCalled();
});

describe('an item that always fails with a 500', () => {
	async function sendBehindFailingItem(failingKind, kind) {
		const setup = createOfflineOutbox();
		await setup.outbox.enqueue(failingKind, 'failing');
		await setup.outbox.enqueue(kind, 'next');
		await setup.connect();
		return setup;
	}

	test.each([
		['locations', 'message'],
		['sharing', 'pause'],
	])('of kind %s does not block a %s', async (failingKind, kind) => {
		const { sentPayloads } = await sendBehindFailingItem(failingKind, kind);

		expect(sentPayloads).toEqual(['next']);
	});

	test('is not overtaken within its kind', async () => {
		const { sentPayloads } = await sendBehindFailingItem('message', 'message');

		expect(sentPayloads).toEqual([]);
	});

	test('counts as refused after a day', async () => {
		const { onRefusal, sentPayloads } = await sendBehindFailingItem('readings', 'readings');

		await jest.advanceTimersByTimeAsync(DAY_MS + MINUTE_MS);

		expect(onRefusal).toHaveBeenCalledTimes(1);
		expect(sentPayloads).toEqual(['next']);
	});

	test('blocks uploads without a time limit if it is a sharing change', async () => {
		const { sentPayloads } = await sendBehindFailingItem('sharing', 'locations');

		await jest.advanceTimersByTimeAsync(DAY_MS + MINUTE_MS);

		expect(sentPayloads).toEqual([]);
	});
});

test('a refusal does not restore an item that was discarded in flight', async () => {
	const { outbox, send, storage } = createOfflineOutbox();
	send.mockImplementation(async () => {
		await outbox.discard(() => true);
		throw new ApiError('validation_failed', 422);
	});

	await outbox.enqueue('message', 'hello');
	await outbox.flush();

	expect(await storage.getAllKeys()).toEqual([]);
});

test.each([
	['corrupt', '{"sequence":'],
	['of an unknown kind', JSON.stringify({ sequence: 1, kind: 'unknown' })],
])('a stored item that is %s is dropped', async (_, json) => {
	const storage = createMemoryStorage();
	await storage.setItem('outbox:1', json);
	const { outbox } = createOfflineOutbox(storage);

	await outbox.ready;

	expect(outbox.store.getState().items).toEqual([]);
});

describe('on a full disk', () => {
	function createUnwritableOutbox() {
		const setup = createOfflineOutbox();
		jest.spyOn(setup.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
		return setup;
	}

	test('a sharing change is still sent', async () => {
		const { outbox, connect, sentPayloads } = createUnwritableOutbox();

		await outbox.enqueue('sharing', 'stop');
		await connect();

		expect(sentPayloads).toEqual(['stop']);
	});

	test('an upload is rejected, so that its anchor does not advance', async () => {
		const { outbox } = createUnwritableOutbox();

		await expect(outbox.enqueue('readings', 'batch')).rejects.toThrow('Disk full');
	});
});
