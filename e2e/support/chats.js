const { expect } = require('@playwright/test');
const { randomUUID } = require('node:crypto');

const { uploadHeartRates } = require('./readings');

const TWO_MINUTES_IN_DAYS = 2 / (24 * 60);

function sendText(sender, recipient, body) {
	const message = { id: randomUUID(), kind: 'text', body };
	return sender.sendRequest('POST', `/chats/${recipient.id}/messages`, message);
}

function sendNudge(sender, recipient) {
	return sender.sendRequest('POST', `/chats/${recipient.id}/nudges`, { id: randomUUID() });
}

async function listMessages(member, friend) {
	return (await member.sendRequest('GET', `/chats/${friend.id}/messages`)).messages;
}

/** Uploads a heart rate that was measured two minutes ago. */
function uploadHeartRate(member, value) {
	return uploadHeartRates(member, [{ value, ageDays: TWO_MINUTES_IN_DAYS }]);
}

/** Opens the phone of `member` on the chat with `friend`, and waits for its messages. */
async function openChat(openPhone, member, friend, options) {
	const page = await openPhone(member, { path: `/chats/${friend.id}`, ...options });
	await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
	await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
	return page;
}

async function typeAndSend(page, text) {
	await page.getByRole('textbox', { name: 'Message' }).fill(text);
	await page.getByRole('button', { name: 'Send', exact: true }).click();
}

module.exports = { listMessages, openChat, sendNudge, sendText, typeAndSend, uploadHeartRate };
