const { expect } = require('@playwright/test');

const tab = (name) => ['tab', name];
const button = (name) => ['button', name];

const FRIEND = [button(/^Maya/)];
const START_TRIP = [tab('Map'), button('Share a trip')];
const PRIVACY = [tab('More'), button(/^Privacy/)];
const SETTINGS = [tab('More'), button(/^Settings/)];

/** Every screen of Preview mode: the controls that lead to it from Circle, and a text on it. */
const PREVIEW_SCREENS = {
	circle: { steps: [], text: 'Exam week' },
	friend: { steps: FRIEND, text: 'Blood pressure' },
	'friend-90-days': { steps: [...FRIEND, ['radio', '90 days']], text: '90-day range' },
	sharing: { steps: [...FRIEND, button(/^What you share/)], text: 'Stop sharing everything' },
	dialog: { steps: [...FRIEND, button(/^More options/)], text: 'Remove friend' },
	report: { steps: [...FRIEND, button(/^More options/), button('Report')], text: 'Send report' },
	'add-friend': { steps: [tab('More'), button(/^Invite a friend/)], text: 'Noor' },
	map: { steps: [tab('Map')], text: 'Maya is cycling' },
	'start-trip': { steps: START_TRIP, text: 'Nearest places' },
	'pin-picker': { steps: [...START_TRIP, button('Drop a pin')], text: 'Use this spot' },
	chats: { steps: [tab('Chats')], text: 'Climbing next week?' },
	chat: { steps: [tab('Chats'), button(/^Maya/)], text: 'Still on for ramen?' },
	nudge: { steps: [tab('Chats'), button(/^Jonas/)], text: 'Two exams down' },
	health: { steps: [tab('My Health')], text: 'Blood oxygen' },
	routes: { steps: [tab('My Health'), button(/^See all/)], text: 'CN Tower' },
	route: { steps: [tab('My Health'), button(/St\. Lawrence Market/)], text: 'Distance' },
	more: { steps: [tab('More')], text: 'Invite a friend' },
	'edit-profile': { steps: [tab('More'), button(/Robin/)], text: 'Save' },
	status: { steps: [tab('More'), button(/^Status/)], text: 'Share status' },
	privacy: { steps: PRIVACY, text: 'Pause all sharing' },
	devices: { steps: [...PRIVACY, button('Devices')], text: 'Robin’s tablet' },
	blocked: { steps: [...PRIVACY, button('Blocked')], text: 'No one is blocked' },
	'your-data': { steps: [...PRIVACY, button('Your data')], text: 'Everything in one zip' },
	alerts: { steps: [tab('More'), button(/^Alerts/)], text: '160' },
	plan: { steps: [tab('More'), button(/^Plan/)], text: 'Restore purchases' },
	settings: { steps: SETTINGS, text: 'Record my routes' },
	'health-data': { steps: [...SETTINGS, button(/^Health data/)], text: 'Missing a reading?' },
	legal: { steps: [...SETTINGS, button(/disclaimer/i)], text: 'medical device' },
};

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).last();

/** Goes from Welcome to `screen`, a value of `PREVIEW_SCREENS`. */
async function openPreviewScreen(page, { steps, text }) {
	await page.getByRole('button', { name: 'Preview with sample data' }).click();
	for (const [role, name] of steps) await page.getByRole(role, { name }).last().click();
	await expect(getVisibleText(page, text)).toBeVisible();
}

/** Presses the exit of the topmost banner, which fails if anything covers it. */
async function exitPreview(page) {
	await page.getByRole('button', { name: 'Exit preview', exact: true }).last().click();
	await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
}

module.exports = { exitPreview, getVisibleText, openPreviewScreen, PREVIEW_SCREENS };
