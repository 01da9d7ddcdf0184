const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const VIEWPORTS = [
	{ width: 320, height: 568 },
	{ width: 390, height: 844 },
];
const MIN_TARGET_SIZE = 44;
const SETTLE_DELAY_MS = 500;
// These concern the browser document, which a phone does not have.
const DOCUMENT_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

/** Names that stress a layout: long, without spaces, right-to-left, and emoji. */
const EXTREME_NAMES = [
	'Maximiliane Alexandra von Hohenzollern-S',
	'Donaudampfschifffahrtsgesellschaftskapit',
	'عبد الرحمن بن محمد الهاشمي',
	'👨‍👩‍👧‍👦 The Family 🎉',
];

function findSmallTargets(page) {
	const roles = ['button', 'link', 'switch', 'radio', 'checkbox', 'tab'];
	const selector = [...roles.map((role) => `[role=${role}]`), 'input', 'textarea'].join(',');
	return page
		.locator(selector)
		.evaluateAll(
			(elements, minSize) =>
				elements
					.filter(
						({ offsetWidth, offsetHeight }) =>
							offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
					)
					.map((element) => element.ariaLabel ?? element.textContent),
			MIN_TARGET_SIZE,
		);
}

async function findViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.withTags(['wcag2a', 'wcag2aa'])
		.disableRules(DOCUMENT_RULES)
		.analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map((node) => `${id}: ${node.html.slice(0, 120)} ${node.failureSummary}`),
	);
}

/** Saves the screen as `name` in both themes and sizes, and checks its accessibility. */
async function captureScreen(page, name) {
	for (const colorScheme of ['light', 'dark']) {
		await page.emulateMedia({ colorScheme });
		for (const viewport of VIEWPORTS) {
			await page.setViewportSize(viewport);
			await page.waitForTimeout(SETTLE_DELAY_MS);
			await page.screenshot({
				path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${viewport.width}.png`),
			});
		}
		expect.soft(await findViolations(page), `${name} in ${colorScheme}`).toEqual([]);
	}
	expect.soft(await findSmallTargets(page), `small targets in ${name}`).toEqual([]);
}

/** Builds a `beforeLoad` that leaves the requests matching `urlPattern` pending. */
const holdRequests = (urlPattern) => (page) => page.route(urlPattern, () => {});

/** Builds a `beforeLoad` that answers the requests matching `urlPattern` with a server error. */
const failRequests = (urlPattern) => (page) =>
	page.route(urlPattern, (route) =>
		route.fulfill({ status: 500, json: { code: 'internal_error' } }),
	);

module.exports = { captureScreen, EXTREME_NAMES, failRequests, holdRequests };
