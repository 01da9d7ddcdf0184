const { expect } = require('@playwright/test');

/** Goes from Welcome to the first onboarding step, with the code that the SMTP sink received. */
async function signInByEmail(page, server, email) {
	await page.getByRole('button', { name: 'Continue with email' }).click();
	await page.getByRole('textbox', { name: 'Email' }).fill(email);
	await page.getByRole('button', { name: 'Send my code' }).click();
	const codeField = page.getByRole('textbox', { name: '6-digit code' });
	await expect(codeField).toBeVisible();
	const { code } = await server.sendRequest('GET', `/dev/codes/${email}`);
	await codeField.fill(code);
	await expect(page.getByRole('progressbar', { name: /^Step 1 of/ })).toBeVisible();
}

/** Skips the onboarding steps numbered `stepNumbers`, counted from 1. */
async function skipSteps(page, stepNumbers) {
	for (const stepNumber of stepNumbers) {
		await expect(page.getByRole('progressbar', { name: `Step ${stepNumber} of` })).toBeVisible();
		await page.getByRole('button', { name: 'Not now' }).click();
	}
}

module.exports = { signInByEmail, skipSteps };
