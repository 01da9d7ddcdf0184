const { captureScreen } = require('../support/capture');
const { expect, test } = require('../support/fixtures');

test('the notifications step of onboarding', async ({ members, openPhone }) => {
	const member = await members.create('New member');
	await member.sendRequest('PATCH', '/me', { isOnboarded: false });
	const page = await openPhone(member);
	for (const stepNumber of [1, 2, 3]) {
		await expect(page.getByLabel(`Step ${stepNumber} of 5`)).toBeVisible();
		await page.getByRole('button', { name: 'Not now' }).click();
	}
	await expect(page.getByText('Hear from your circle')).toBeVisible();
	await captureScreen(page, 'onboarding-notifications');
});
