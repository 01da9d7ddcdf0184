const { expect, test } = require('../support/fixtures');

test('a change made offline is saved after reconnecting', async ({ members, openPhone }) => {
	const alex = await members.create('Alex');
	const maya = await members.createFriend(alex, 'Maya');
	await alex.shareWith(maya, { heartRate: true });
	const alexPhone = await openPhone(alex, { path: `/friends/${maya.id}/sharing` });
	const mayaPhone = await openPhone(maya);
	await expect(mayaPhone.getByText('No recent reading')).toBeVisible();
	await expect(alexPhone.getByRole('switch', { name: 'Heart rate' })).toBeChecked();

	await alexPhone.callFake('network.setHasNetwork', false);
	await alexPhone.getByRole('switch', { name: 'Heart rate' }).click();
	await expect(alexPhone.getByText('Not saved yet')).toBeVisible();
	await alexPhone.callFake('network.setHasNetwork', true);

	await expect(mayaPhone.getByText('No recent reading')).toBeHidden();
});
