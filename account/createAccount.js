import EventEmitter from 'eventemitter3';

import { showErrorToast } from '@/lib/toast';
import { createCachePersistence } from '@/queries/cachePersistence';
import { createQueryClient } from '@/queries/queryClient';
import { createOutbox } from '@/sync/outbox';

import { connectBilling } from './connectBilling';
import { connectCircle } from './connectCircle';
import { connectHealth } from './connectHealth';
import { connectLocation } from './connectLocation';
import { connectMessages } from './connectMessages';
import { connectNotifications } from './connectNotifications';
import { connectReadings } from './connectReadings';
import { connectSharing } from './connectSharing';
import { connectTrips } from './connectTrips';
import { connectWatch } from './connectWatch';
import { connectWidgets } from './connectWidgets';

/** Runs all `handlers`; one that fails does not stop the others. */
async function runHandlers(handlers) {
	const results = await Promise.allSettled(handlers.map(async (handler) => handler()));
	for (const { reason } of results) {
		if (reason && reason.name !== 'ApiError') console.error(reason);
	}
}

async function connectFeatures(account, { restoreCache, saveOnChange }) {
	const { events, outbox, queryClient } = account;
	connectCircle(account);
	// An unreadable cache is deleted by the library, and the account opens without it.
	await Promise.all([restoreCache().catch(console.warn), outbox.ready]);
	queryClient.invalidateQueries({ refetchType: 'none' });
	account.onClose(saveOnChange());
	events.emit('resume');

	account.sharing = connectSharing(account);
	connectReadings(account);
	account.messages = await connectMessages(account);
	account.trips = await connectTrips(account);
	account.health = await connectHealth(account);
	account.watch = await connectWatch(account);
	account.location = await connectLocation(account);
	account.notifications = await connectNotifications(account);
	account.billing = await connectBilling(account);
	account.widgets = await connectWidgets(account);
	events.emit('open');
}

/**
 * Creates everything that belongs to one user, without React, so background tasks can use it.
 *
 * `events` carries the server's socket events by their names, and three of the app's own:
 * - `open`: every feature is connected.
 * - `resume`: a wake-up is about to start. Listeners run synchronously.
 * - `idle`: a wake-up has finished. It waits for the promises of the listeners.
 */
export async function createAccount({ userId, api, adapters, storage, connection }) {
	const queryClient = createQueryClient();
	const { restoreCache, saveCache, saveOnChange } = createCachePersistence(queryClient, storage);
	const outbox = createOutbox({ storage, onRefusal: showErrorToast });
	const events = new EventEmitter();
	const wakeHandlers = [];
	const closeHandlers = [];

	const account = {
		userId,
		api,
		adapters,
		storage,
		connection,
		queryClient,
		outbox,
		events,

		/** Adds work for launch, return to the foreground, reconnect and each background wake-up. */
		onWake: (handler) => wakeHandlers.push(handler),
		/** Adds clean-up for sign-out. */
		onClose: (handler) => closeHandlers.push(handler),

		/** Catches up in both directions. Once it resolves, the system may suspend the app. */
		async wake() {
			events.emit('resume');
			await runHandlers([outbox.flush, ...wakeHandlers]);
			await outbox.flush();
			await runHandlers([saveCache, ...events.listeners('idle')]);
		},

		async close() {
			storage.close();
			outbox.close();
			events.removeAllListeners();
			await runHandlers(closeHandlers);
			queryClient.clear();
		},
	};

	try {
		await connectFeatures(account, { restoreCache, saveOnChange });
	} catch (error) {
		// Otherwise a second attempt would run beside this one's outbox and listeners.
		await account.close();
		throw error;
	}
	return account;
}
