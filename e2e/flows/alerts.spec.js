const { expect, test } = require('../support/fixtures');
const { uploadHeartRates } = require('../support/readings');
const { startTrip } = require('../support/trips');

const MINUTE_MS = 60 * 1000;

let alex;
let maya;

test.beforeEach(async ({ members }) => {
	alex = await members.create('Alex');
	maya = await members.createFriend(alex, 'Maya', { hasPlus: true });
});

/** Clicks `control`, and waits until the server has saved the change. */
async function changeAlert(page, control) {
	const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
	await control.click();
	await response;
}

async function fetchNotificationBodies(page) {
	await page.callFake('background.triggerWake');
	return (await page.callFake('push.listPresented')).map(({ body }) => body);
}

test("a reading above the chosen level reaches a free friend's phone", async ({ openPhone }) => {
	await maya.shareWith(alex, { heartRate: true });
	await uploadHeartRates(maya, [{ value: 80, ageDays: 0.01 }]);
	const page = await openPhone(alex, { path: '/alerts' });
	await changeAlert(page, page.getByRole('switch', { name: 'High heart rate' }));
	await changeAlert(page, page.getByRole('button', { name: /Lower the level for high/ }));

	await uploadHeartRates(maya, [{ value: 118, ageDays: 0 }]);

	await expect
		.poll(() => fetchNotificationBodies(page))
		.toEqual(['Has a heart-rate reading above the level you set.']);
});

test('a follower is alerted when a trip runs late', async ({ clock, openPhone }) => {
	const page = await openPhone(alex, { path: '/alerts' });
	await changeAlert(page, page.getByRole('switch', { name: 'Trip running late' }));
	const trip = await startTrip(maya, [alex]);

	await clock.advance(trip.etaAt - trip.startedAt + 31 * MINUTE_MS);

	await expect
		.poll(() => fetchNotificationBodies(page))
		.toContain('Is running late and hasn’t arrived yet.');
});

test('a departure sends nothing once departures and arrivals are off', async ({ openPhone }) => {
	const page = await openPhone(alex, { path: '/alerts' });
	await changeAlert(page, page.getByRole('switch', { name: 'Departures and arrivals' }));

	await startTrip(maya, [alex]);

	expect(await fetchNotificationBodies(page)).toEqual([]);
});
