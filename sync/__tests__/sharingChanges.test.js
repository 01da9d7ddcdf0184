import { ApiError } from '@/lib/errors';
import { createMemoryStorage } from '@/stores/memoryStorage';
import { createOutbox } from '@/sync/outbox';
import { createSharingChanges } from '@/sync/sharingChanges';

const FRIEND_ID = 'maya';

const waitForTask = () => new Promise((resolve) => setTimeout(resolve));

let outbox;
afterEach(() => outbox.close());

/** The server applies each change one task after it is sent, and checks `expectedUpdatedAt`. */
function createScenario() {
	const server = { policy: { heartRate: false, updatedAt: 1 }, changes: [], failure: null };
	outbox = createOutbox({ storage: createMemoryStorage(), onRefusal: jest.fn() });
	const sharing = createSharingChanges({
		outbox,
		getUpdatedAt: () => server.policy.updatedAt,
		async sendChange(friendId, { expectedUpdatedAt, ...change }) {
			await waitForTask();
			const { failure, policy } = server;
			if (failure) throw failure;
			if (expectedUpdatedAt && expectedUpdatedAt !== policy.updatedAt) {
				throw new ApiError('policy_changed', 409);
			}
			server.changes.push(change);
			server.policy = { ...policy, ...change, updatedAt: policy.updatedAt + 1 };
		},
	});
	const setSharing = (type, isOn) =>
		(isOn ? sharing.extendSharing : sharing.restrictSharing)(FRIEND_ID, { [type]: isOn });
	return { server, setSharing };
}

async function settleChanges(changes) {
	await Promise.all(changes);
	await outbox.flush();
}

describe.each([
	['in one task', false],
	['while requests are in flight', true],
])('taps %s', (_, isSpread) => {
	test.each([
		[[true, false]],
		[[false, true]],
		[[true, false, true]],
		[[false, true, false]],
		[[true, false, true, false, true, false]],
		[[false, true, false, true, false, true]],
	])('%j end with the last value', async (values) => {
		const { server, setSharing } = createScenario();
		const changes = [];

		for (const isOn of values) {
			changes.push(setSharing('heartRate', isOn));
			if (isSpread) await waitForTask();
		}
		await settleChanges(changes);

		expect(server.policy.heartRate).toBe(values.at(-1));
	});
});

test('an extension that is cancelled before its turn is never sent', async () => {
	const { server, setSharing } = createScenario();

	await settleChanges([
		setSharing('vitals', true),
		setSharing('heartRate', true),
		setSharing('heartRate', false),
	]);

	expect(server.changes).not.toContainEqual({ heartRate: true });
});

test('a restriction of another field does not make an extension conflict', async () => {
	const { server, setSharing } = createScenario();

	await settleChanges([setSharing('heartRate', true), setSharing('vitals', false)]);

	expect(server.policy).toMatchObject({ heartRate: true, vitals: false });
});

test('an extension does not wait for the uploads behind a restriction', async () => {
	const { server, setSharing } = createScenario();
	outbox.register('readings', { send: () => new Promise(() => {}) });
	await setSharing('vitals', false);
	await outbox.enqueue('readings', {});

	await setSharing('heartRate', true);

	expect(server.policy.heartRate).toBe(true);
});

test('an extension fails while an earlier restriction cannot be sent', async () => {
	const { server, setSharing } = createScenario();
	server.failure = new ApiError('offline');
	await setSharing('heartRate', false);

	await expect(setSharing('heartRate', true)).rejects.toMatchObject({ code: 'offline' });
});
