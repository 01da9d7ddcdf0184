import { createStore } from 'zustand';

import { METRICS } from '@/constants/metrics';
import { createFakeHealth } from '@/dev/fakes/health';
import { ApiError } from '@/lib/errors';
import { createMemoryStorage } from '@/stores/memoryStorage';
import { createHealthImport, INITIAL_HEALTH_STATE } from '@/sync/healthImport';
import { createOutbox } from '@/sync/outbox';

const openOutboxes = [];

afterEach(() => openOutboxes.splice(0).forEach((outbox) => outbox.close()));

async function createGrantedHealth() {
	const health = createFakeHealth({ storage: createMemoryStorage() });
	await health.grantAll();
	return health;
}

/**
 * Creates a health import on a real outbox. `runImport` imports and sends, and resolves to the
 * `readings` and `deletedRecordIds` that were sent since its previous call.
 */
export async function setUpHealthImport(options = {}) {
	const { storage = createMemoryStorage(), enabledMetrics = METRICS } = options;
	const health = options.health ?? (await createGrantedHealth());
	const store = createStore(() => ({ ...INITIAL_HEALTH_STATE, enabledMetrics }));
	const network = { isOnline: true };
	const sentBatches = [];

	const outbox = createOutbox({ storage });
	openOutboxes.push(outbox);
	outbox.register('readings', {
		async send(batch) {
			if (!network.isOnline) throw new ApiError('offline');
			sentBatches.push(batch);
		},
	});
	const { importChanges } = await createHealthImport({ health, outbox, storage, store });

	async function runImport() {
		await importChanges();
		await outbox.flush();
		const batches = sentBatches.splice(0);
		return {
			readings: batches.flatMap((batch) => batch.readings),
			deletedRecordIds: batches.flatMap((batch) => batch.deletedRecordIds),
		};
	}

	return { health, network, outbox, runImport, storage, store };
}

export function countDistinctInstants(readings) {
	return new Set(readings.map(({ measuredAt }) => measuredAt)).size;
}
