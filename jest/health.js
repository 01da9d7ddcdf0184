import { METRICS } from '@/constants/metrics';
import { createAccountStorage } from '@/stores/accountStorage';
import { createPersistedStore } from '@/stores/persistedStore';

import { USER_ID } from './builders';

/** Prepares a phone, in `beforeLaunch`, on which the user has turned `enabledMetrics` on. */
export async function enableHealthImport({ health, storage }, enabledMetrics = METRICS) {
	await health.grantAll();
	const store = createPersistedStore(createAccountStorage(storage, USER_ID), 'health', {});
	await store.ready;
	await store.setState({ enabledMetrics });
}

/** Returns the readings that the fake `server` has received, in order. */
export function listUploadedReadings(server) {
	return server.listRequests('POST /readings').flatMap(({ body }) => body.readings);
}
