import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { createFakeLocation, HOME_POSITION } from '@/dev/fakes/location';
import { buildFriend } from '@/jest/builders';
import { ApiError } from '@/lib/errors';
import { createMemoryStorage } from '@/stores/memoryStorage';

import { createLocationSync } from '../locationSync';
import { createOutbox } from '../outbox';

const NO_DEMAND = { viewers: [], trip: null, isRecording: false };
const VIEWER = buildFriend({ policy: { location: true } });
const SHARING = { viewers: [VIEWER] };

const getPosition = (northM) => ({ ...HOME_POSITION, lat: HOME_POSITION.lat + northM / 111_195 });
const TRIP = { destLat: getPosition(2000).lat, destLng: HOME_POSITION.lng };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts the sync on a fake phone. `requests` lists the outbox payloads that were sent. */
async function startPhone({
	permission = 'always',
	isForeground = true,
	storage = createMemoryStorage(),
	...initialDemand
} = {}) {
	let demand = { ...NO_DEMAND, ...initialDemand };
	const adapter = createFakeLocation({ storage });
	await adapter.setPermission(permission);
	await adapter.setIsForeground(isForeground);
	const outbox = createOutbox({ storage });
	const wake = jest.fn();
	const sync = await createLocationSync({
		adapter,
		outbox,
		storage,
		wake,
		getDemand: () => demand,
	});
	adapter.setUpdateHandler(sync.handleBackgroundUpdate);
	adapter.subscribe(sync.refresh);

	const phone = {
		adapter,
		outbox,
		storage,
		sync,
		wake,
		isOnline: true,
		requests: [],
		async setDemand(changes) {
			demand = { ...demand, ...changes };
			await sync.reconcile();
			await sync.flush();
		},
		async moveNorthTo(northM) {
			jest.setSystemTime(Date.now() + SECOND_MS);
			await adapter.moveTo(getPosition(northM));
			await sync.flush();
		},
		async reconnect() {
			phone.isOnline = true;
			await outbox.flush();
		},
	};
	async function send(payload) {
		if (!phone.isOnline) throw new ApiError('offline');
		phone.requests.push(payload);
	}
	outbox.register('locations', { send });
	outbox.register('trip', { send });

	await phone.setDemand({});
	phone.requests = [];
	return phone;
}

describe('without a viewer, a trip or recording', () => {
	test('the own position follows the phone', async () => {
		const phone = await startPhone();

		await phone.moveNorthTo(500);

		expect(phone.sync.store.getState().position).toMatchObject(getPosition(500));
	});

	test('nothing is uploaded', async () => {
		const phone = await startPhone();

		await phone.moveNorthTo(500);

		expect(phone.requests).toEqual([]);
	});

	test('background updates stop', async () => {
		const phone = await startPhone(SHARING);

		await phone.setDemand(NO_DEMAND);

		expect(phone.adapter.store.getState().updateMode).toBeNull();
	});
});

describe('a first point', () => {
	test('is uploaded for a new viewer although the phone has not moved', async () => {
		const phone = await startPhone(SHARING);

		await phone.setDemand({ viewers: [VIEWER, buildFriend()] });

		expect(phone.requests).toMatchObject([{ points: [HOME_POSITION] }]);
	});

	test('is uploaded when sharing resumes', async () => {
		const phone = await startPhone(SHARING);
		await phone.setDemand(NO_DEMAND);

		await phone.setDemand(SHARING);

		expect(phone.requests).toHaveLength(1);
	});

	test('is not dated before the policy change when the phone clock is behind', async () => {
		const phone = await startPhone(SHARING);
		const updatedAt = Date.now() + 3 * SECOND_MS;

		await phone.setDemand({ viewers: [{ ...VIEWER, policy: { ...VIEWER.policy, updatedAt } }] });

		expect(phone.requests).toMatchObject([{ points: [{ recordedAt: updatedAt }] }]);
	});

	test('is not dated before the start of recording when the phone clock is behind', async () => {
		const phone = await startPhone();
		const recordingSince = Date.now() + 3 * SECOND_MS;

		await phone.setDemand({ isRecording: true, recordingSince });

		expect(phone.requests).toMatchObject([{ points: [{ recordedAt: recordingSince }] }]);
	});

	test('is not uploaded if sharing stops before the fix arrives', async () => {
		const phone = await startPhone();
		phone.adapter.getCurrentPosition = () =>
			new Promise((resolve) => {
				setTimeout(resolve, SECOND_MS, { ...HOME_POSITION, accuracyM: 5, recordedAt: Date.now() });
			});
		phone.setDemand(SHARING);
		await jest.advanceTimersByTimeAsync(0);

		phone.setDemand(NO_DEMAND);
		await jest.advanceTimersByTimeAsync(SECOND_MS);

		expect(phone.requests).toEqual([]);
	});

	test('is not repeated after a relaunch', async () => {
		const { storage } = await startPhone(SHARING);
		const phone = await startPhone({ ...SHARING, storage, permission: 'denied' });

		await phone.adapter.setPermission('always');
		await phone.sync.flush();

		expect(phone.requests).toEqual([]);
	});
});

describe('while sharing', () => {
	test('only a move of 100 m is uploaded', async () => {
		const phone = await startPhone(SHARING);

		await phone.moveNorthTo(60);
		await phone.moveNorthTo(120);

		expect(phone.requests).toMatchObject([{ points: [getPosition(120)] }]);
	});

	test('an inaccurate point is dropped', async () => {
		const phone = await startPhone(SHARING);

		await phone.adapter.moveTo({ ...getPosition(900), accuracyM: 600 });

		expect(phone.requests).toEqual([]);
	});

	test('the permission "whileUsing" uploads in the foreground only', async () => {
		const phone = await startPhone({ ...SHARING, permission: 'whileUsing' });

		await phone.moveNorthTo(200);
		await phone.adapter.setIsForeground(false);
		await phone.moveNorthTo(400);

		expect(phone.requests).toMatchObject([{ points: [getPosition(200)] }]);
	});

	test('background updates wake the account at most every 5 minutes', async () => {
		const phone = await startPhone({ ...SHARING, isForeground: false });

		await phone.moveNorthTo(200);
		await phone.moveNorthTo(400);
		jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
		await phone.moveNorthTo(600);

		expect(phone.wake).toHaveBeenCalledTimes(2);
	});

	test('uploads continue after the phone clock is set back', async () => {
		const phone = await startPhone(SHARING);
		jest.setSystemTime(Date.now() - DAY_MS);
		const point = { ...getPosition(500), accuracyM: 5, recordedAt: Date.now() };

		await phone.sync.handleBackgroundUpdate([point]);

		expect(phone.requests).toMatchObject([{ points: [point] }]);
	});
});

describe('on a trip', () => {
	test('a stationary phone uploads every 5 minutes', async () => {
		const phone = await startPhone({ trip: TRIP });

		await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);

		expect(phone.requests).toHaveLength(2);
	});

	test('the permission "whileUsing" uploads in the background', async () => {
		const phone = await startPhone({ trip: TRIP, permission: 'whileUsing' });
		await phone.adapter.setIsForeground(false);

		await phone.moveNorthTo(200);

		expect(phone.requests).toHaveLength(1);
	});

	test('the geofence surrounds the destination', async () => {
		const phone = await startPhone({ trip: TRIP });

		expect(phone.adapter.store.getState().geofence).toEqual({ ...getPosition(2000), radiusM: 100 });
	});

	test('the trip updates start only once the app is in the foreground', async () => {
		const phone = await startPhone({ trip: TRIP, isForeground: false });
		expect(phone.adapter.store.getState().updateMode).toBeNull();

		await phone.adapter.setIsForeground(true);

		expect(phone.adapter.store.getState().updateMode).toBe('trip');
	});

	test('reaching the destination wakes the account at once', async () => {
		const phone = await startPhone({ trip: TRIP });
		await phone.adapter.setIsForeground(false);
		await phone.moveNorthTo(1890);
		phone.wake.mockClear();

		await phone.moveNorthTo(1910);

		expect(phone.wake).toHaveBeenCalledTimes(1);
	});

	test('closing stops the updates and the geofence', async () => {
		const phone = await startPhone({ trip: TRIP });

		await phone.sync.close();

		expect(phone.adapter.store.getState()).toMatchObject({ updateMode: null, geofence: null });
	});
});

describe('after being offline', () => {
	test('1,200 recorded points are sent in two requests', async () => {
		const phone = await startPhone({ isRecording: true });
		phone.isOnline = false;
		for (let step = 1; step <= 1200; step += 1) await phone.moveNorthTo(step * 150);

		await phone.reconnect();

		expect(phone.requests.map(({ points }) => points.length)).toEqual([1000, 200]);
	});

	test('only the newest point of a pin is sent', async () => {
		const phone = await startPhone(SHARING);
		phone.isOnline = false;
		await phone.moveNorthTo(200);
		await phone.moveNorthTo(400);

		await phone.reconnect();

		expect(phone.requests).toMatchObject([{ points: [getPosition(400)] }]);
	});

	test('a pin that nobody may see any longer is not sent', async () => {
		const phone = await startPhone(SHARING);
		phone.isOnline = false;
		await phone.moveNorthTo(200);
		await phone.setDemand(NO_DEMAND);

		await phone.reconnect();

		expect(phone.requests).toEqual([]);
	});

	test('a point recorded after the end of a trip is sent after that end', async () => {
		const phone = await startPhone({ trip: TRIP, isRecording: true });
		phone.isOnline = false;
		await phone.moveNorthTo(200);
		await phone.outbox.enqueue('trip', { state: 'ended' });
		await phone.setDemand({ trip: null });
		await phone.moveNorthTo(400);

		await phone.reconnect();

		expect(phone.requests).toMatchObject([
			{ points: [getPosition(200)] },
			{ state: 'ended' },
			{ points: [getPosition(400)] },
		]);
	});
});

describe('the sensor', () => {
	test('getCurrentPosition rejects when no fix arrives before the timeout', async () => {
		const phone = await startPhone();
		phone.adapter.getCurrentPosition = () => new Promise(() => {});

		const position = phone.sync.getCurrentPosition();
		jest.advanceTimersByTime(15 * SECOND_MS);

		await expect(position).rejects.toMatchObject({ code: 'position_unusable' });
	});

	test('a revoked permission clears the own position', async () => {
		const phone = await startPhone();

		await phone.adapter.setPermission('denied');

		expect(phone.sync.store.getState().position).toBeNull();
	});

	test('a second request for "always" opens the settings', async () => {
		const phone = await startPhone({ permission: 'whileUsing' });
		await phone.adapter.setIsPromptAccepted(false);
		await phone.sync.requestPermission('always');

		await phone.sync.requestPermission('always');

		expect(phone.adapter.getSettingsOpenCount()).toBe(1);
	});
});
