import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { createFakeWidgets } from '@/dev/fakes/widgets';
import {
	buildHeartRateReading,
	buildLocatedFriend,
	buildTestSnapshot,
	buildTravellingFriend,
} from '@/jest/widgetBuilders';
import { EMPTY_SNAPSHOT } from '@/lib/widgetSnapshot';
import { createMemoryStorage } from '@/stores/memoryStorage';

import { createWidgetSync } from '../widgetSync';

const RELOAD_INTERVAL_MS = 40 * MINUTE_MS;

jest.useFakeTimers();

/** Starts a sync in the background that has published `initialSources`. */
async function startSync(initialSources) {
	const storage = createMemoryStorage();
	const adapter = createFakeWidgets({ storage });
	adapter.getMinReloadIntervalMs = () => RELOAD_INTERVAL_MS;
	let sources = initialSources;
	const options = { adapter, storage, getSnapshot: () => buildTestSnapshot(sources) };
	const sync = await createWidgetSync(options);
	await sync.publish();
	const reloadWidgets = jest.spyOn(adapter, 'reloadWidgets');
	return {
		adapter,
		sync,
		listReloads: () => reloadWidgets.mock.calls.flat(2),
		restartSync: () => createWidgetSync(options),
		publishSources(changedSources) {
			sources = changedSources;
			return sync.publish();
		},
	};
}

describe('reloads', () => {
	test('are not spent on unchanged data, also after a relaunch', async () => {
		const { listReloads, restartSync } = await startSync({ friends: [buildLocatedFriend()] });
		jest.advanceTimersByTime(HOUR_MS);

		await (await restartSync()).publish();

		expect(listReloads()).toEqual([]);
	});

	test('go only to the widgets whose data has changed', async () => {
		const { listReloads, publishSources } = await startSync();

		await publishSources({ readings: [buildHeartRateReading()] });

		expect(listReloads()).toEqual(['HeartRate']);
	});

	test('of a new value wait for the interval', async () => {
		const { adapter, publishSources, sync } = await startSync({
			readings: [buildHeartRateReading({ value: 66 })],
		});

		await publishSources({ readings: [buildHeartRateReading({ value: 90 })] });
		expect(adapter.readText('HeartRate')).toContain('66');

		jest.advanceTimersByTime(RELOAD_INTERVAL_MS);
		await sync.publish();
		expect(adapter.readText('HeartRate')).toContain('90');
	});

	test.each([
		['sharing is turned off', () => ({ location: undefined })],
		[
			'the location becomes approximate',
			({ location }) => ({ location: { ...location, isApproximate: true } }),
		],
		[
			'sharing gets an end time',
			({ access }) => ({ access: { ...access, locationEndsAt: Date.now() + HOUR_MS } }),
		],
	])('do not wait when %s', async (_, getChanges) => {
		const friend = buildLocatedFriend();
		const { listReloads, publishSources } = await startSync({ friends: [friend] });

		await publishSources({ friends: [{ ...friend, ...getChanges(friend) }] });

		expect(listReloads()).toEqual(['FriendsMap', 'FriendDistance']);
	});
});

test('a burst of changes is written once at its start and once at its end', async () => {
	const { adapter, sync } = await startSync();
	const saveSnapshot = jest.spyOn(adapter, 'saveSnapshot');

	for (let count = 0; count < 50; count += 1) sync.requestPublish();
	await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

	expect(saveSnapshot).toHaveBeenCalledTimes(2);
});

test('a publish after close cannot restore the data', async () => {
	const { adapter, sync } = await startSync({ friends: [buildTravellingFriend()] });

	await Promise.all([sync.close(), sync.publish()]);

	expect(adapter.store.getState()).toMatchObject({ snapshot: EMPTY_SNAPSHOT, liveTrips: [] });
});

test('a trip that the user has dismissed does not return to the lock screen', async () => {
	const { adapter, sync } = await startSync({ friends: [buildTravellingFriend()] });

	await adapter.dismissLiveTrip('trip-1');
	await sync.publish();

	expect(adapter.listLiveTrips()).toEqual([]);
});

test('a trip that the system refused to start is started by the next publish', async () => {
	const { adapter, publishSources, sync } = await startSync();
	jest.spyOn(adapter, 'showLiveTrip').mockResolvedValueOnce(false);

	await publishSources({ friends: [buildTravellingFriend()] });
	await sync.publish();

	expect(adapter.listLiveTrips()).toMatchObject([{ id: 'trip-1' }]);
});
