import { METRICS } from '@/constants/metrics';
import { SECOND_MS } from '@/constants/time';
import { showErrorToast } from '@/lib/toast';
import { createInertAdapters } from '@/preview/createInertAdapters';
import { createSampleApi } from '@/preview/createSampleApi';
import { MAYA, USER } from '@/preview/people';
import { createAccountRequiredError, refuseAction } from '@/preview/refusal';
import { getTripState } from '@/preview/trips';
import { createAccountStorage } from '@/stores/accountStorage';
import { createConnectionStore } from '@/stores/connection';
import { createMemoryStorage } from '@/stores/memoryStorage';

import { createAccount } from './createAccount';

const TRIP_UPDATE_INTERVAL_MS = 2 * SECOND_MS;

/** The outbox items that the app queues by itself. Any other kind is a user's action. */
const AUTOMATIC_KINDS = ['locations', 'readings', 'readReceipt'];

/** Refuses the actions that take effect on the phone before, or without, a call to `api`. */
function refuseLocalWrites({ health, outbox }) {
	const { enqueue } = outbox;
	outbox.enqueue = (kind, payload) =>
		AUTOMATIC_KINDS.includes(kind) ? enqueue(kind, payload) : refuseAction();
	health.disableMetric = () => showErrorToast(createAccountRequiredError());
}

function emitTripEvents(events, openedAt) {
	const { location, trip } = getTripState(openedAt, Date.now());
	events.emit('location:update', { friendId: MAYA.id, location });
	events.emit('trip:update', { friendId: MAYA.id, trip });
}

/** Opens an account on sample data. It exists only in memory, and needs no network. */
export async function openPreviewAccount(adapters) {
	const openedAt = Date.now();
	const account = await createAccount({
		userId: USER.id,
		api: createSampleApi(openedAt),
		adapters: createInertAdapters(adapters, openedAt),
		storage: createAccountStorage(createMemoryStorage(), USER.id),
		connection: createConnectionStore(),
	});
	account.isPreview = true;
	refuseLocalWrites(account);
	await account.health.store.setState({ enabledMetrics: METRICS });

	/** Moves the sample trip until the returned function is called. */
	account.listen = () => {
		const timer = setInterval(
			() => emitTripEvents(account.events, openedAt),
			TRIP_UPDATE_INTERVAL_MS,
		);
		return () => clearInterval(timer);
	};
	return account;
}
