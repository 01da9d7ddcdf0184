const { expect, test } = require('../support/fixtures');
const { uploadHeartRates } = require('../support/readings');

async function shareHeartRates(owner, viewer) {
	await owner.shareWith(viewer, { heartRate: true });
	await uploadHeartRates(owner, [
		{ value: 150, ageDays: 30 },
		{ value: 60, ageDays: 2 },
	]);
}

test('acceptance 04: Plus opens 90 days in direct friendships only', async ({
	members,
	openPhone,
}) => {
	const alex = await members.create('Alex');
	const bea = await members.createFriend(alex, 'Bea', { hasPlus: true });
	const cleo = await members.createFriend(bea, 'Cleo');
	await members.makeFriends(alex, cleo);
	await shareHeartRates(bea, alex);
	await shareHeartRates(alex, cleo);

	const alexPhone = await openPhone(alex, { path: `/friends/${bea.id}` });
	await alexPhone.getByRole('radio', { name: '90 days', exact: true }).click();
	await expect(alexPhone.getByRole('slider', { name: '90-day range: 60 to 150' })).toBeVisible();

	const cleoPhone = await openPhone(cleo, { path: `/friends/${alex.id}` });
	await expect(cleoPhone.getByRole('slider', { name: '7-day range: 60 bpm' })).toBeVisible();
	await cleoPhone.getByRole('radio', { name: '90 days, needs Plus' }).click();
	await expect(cleoPhone).toHaveURL(/\/paywall\?reason=history/);
	await expect(
		cleo.sendRequest('GET', `/users/${alex.id}/history?metric=hr&range=quarter`),
	).rejects.toThrow(/history_locked/);
});

test('an open chart follows a friend’s new reading', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const bea = await members.createFriend(alex, 'Bea');
	await shareHeartRates(bea, alex);
	const page = await openPhone(alex, { path: `/friends/${bea.id}` });
	await expect(page.getByRole('slider', { name: '7-day range: 60 bpm' })).toBeVisible();

	await uploadHeartRates(bea, [{ value: 90, ageDays: 0 }]);

	await expect(page.getByRole('slider', { name: '7-day range: 60 to 90 bpm' })).toBeVisible();
});

test('dragging across a chart selects the day under the finger', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	await uploadHeartRates(alex, [{ value: 60, ageDays: 2 }]);
	const page = await openPhone(alex, { path: '/health' });
	const chart = page.getByRole('slider');
	await chart.hover();
	const { x, y } = await chart.boundingBox();

	await page.mouse.down();
	await page.mouse.move(x + 10, y + 76, { steps: 10 });

	await expect(chart).toHaveAttribute('aria-valuenow', '0');
});

test('pressing a tile scrolls its chart into view on a small phone', async ({
	members,
	openPhone,
}) => {
	const viewer = await members.seed();
	const friend = await members.loadSeeded('Maya');
	const page = await openPhone(viewer, { path: `/friends/${friend.id}` });
	await page.setViewportSize({ width: 320, height: 480 });

	await page.getByRole('button', { name: /^Blood pressure,/ }).click();

	await expect(page.getByText('7-day average', { exact: true })).toBeInViewport();
});
