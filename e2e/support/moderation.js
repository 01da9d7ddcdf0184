const { randomUUID } = require('node:crypto');

/** Enters the email of a new moderator on `page`, and returns the code that was mailed. */
async function requestModeratorCode(page, server) {
	const email = `moderator-${randomUUID().slice(0, 8)}@example.com`;
	await server.sendRequest('POST', '/dev/moderators', { email });
	await page.goto(`${server.url}/moderation/`);
	await page.getByLabel('Email').fill(email);
	await page.getByRole('button', { name: 'Send code' }).click();
	await page.getByLabel('Code').waitFor();
	return (await server.sendRequest('GET', `/dev/codes/${email}`)).code;
}

/** Signs `page` in as a new moderator, and leaves it on the report queue. */
async function signInModerator(page, server) {
	const code = await requestModeratorCode(page, server);
	await page.getByLabel('Code').fill(code);
	await page.getByRole('button', { name: 'Sign in' }).click();
	await page.getByRole('heading', { name: 'Reports' }).waitFor();
}

/** Presses the button `name` within `scope`, then the same button in its confirmation. */
async function confirmAction(scope, name) {
	await scope.getByRole('button', { name, exact: true }).click();
	await scope.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

module.exports = { confirmAction, requestModeratorCode, signInModerator };
