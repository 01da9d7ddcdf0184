import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { ApiError } from '@/lib/errors';
import { createMemoryStorage } from '@/stores/memoryStorage';
import { createOutbox } from '@/sync/outbox';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The outbox starts offline. `connect` flushes it to a server that refuses the payload "invalid". */
function createOfflineOutbox(storage = createMemoryStorage()) {
	const sentPayloads = [];
	const onRefusal = jest.fn();
	const send = jest.fn().mockRejectedValue(new ApiError('offline'));
	const outbox = createOutbox({ storage, onRefusal });
	for (const kind of ['sharing', 'locations', 'readings']) outbox.register(kind, { send });
	outbox.register('message', { send, keepsRefused: true });

	async function connect() {
		await outbox.flush();
		send.mockImplementation(async (payload) => {
			if (payload === 'invalid') throw new ApiError('validation_failed', 422);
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

	expect(outbox.store.getState().items).toEqual([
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
