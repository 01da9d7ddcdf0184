const { expect, test: base } = require('@playwright/test');

const { createMemberFactory } = require('./members');
const { startServer } = require('./server');

const TOKENS_STORAGE_KEY = 'dev:keychain:tokens';

const test = base.extend({
	server: [
		async ({}, use) => {
			const server = await startServer();
			await use(server);
			await server.stop();
		},
		{ scope: 'worker', timeout: 120_000 },
	],

	members: ({ server }, use) => use(createMemberFactory(server)),

	/** Advances the server and every open phone together, then runs the server's jobs. */
	clock: async ({ server }, use) => {
		const clock = {
			pages: [],
			offset: 0,
			getTime: () => Date.now() + clock.offset,
			async advance(milliseconds) {
				clock.offset += milliseconds;
				await server.sendRequest('POST', '/dev/clock', { milliseconds });
				for (const page of clock.pages) await page.clock.fastForward(milliseconds);
				await server.sendRequest('POST', '/dev/jobs');
			},
		};
		await use(clock);
		await server.sendRequest('DELETE', '/dev/clock');
	},

	/**
	 * Opens the app in a browser context of its own, signed in as `member` if given, and returns
	 * the page. `page.callFake('network.setHasNetwork', false)` calls a control of a fake adapter.
	 * `beforeLoad(page)` can intercept requests. An uncaught error in the app fails the test.
	 */
	openPhone: async ({ browser, clock, server }, use) => {
		const pageErrors = [];
		const contexts = [];

		await use(
			async (member, { path = '/', hasPanel = false, hasTestClock = true, beforeLoad } = {}) => {
				const tokens =
					member && (await server.sendRequest('POST', '/dev/sessions', { email: member.email }));
				const localStorage = tokens
					? [{ name: TOKENS_STORAGE_KEY, value: JSON.stringify(tokens) }]
					: [];
				const context = await browser.newContext({
					baseURL: server.url,
					storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
				});
				contexts.push(context);
				const page = await context.newPage();
				page.on('pageerror', (error) => pageErrors.push(error.stack));
				page.callFake = (name, ...args) =>
					page.evaluate(
						([[adapter, control], values]) => globalThis.nearbeatFakes[adapter][control](...values),
						[name.split('.'), args],
					);

				await page.addInitScript((options) => (globalThis.nearbeatOptions = options), {
					serverUrl: server.url,
					hasPanel,
				});
				if (hasTestClock) {
					await page.clock.install({ time: clock.getTime() });
					clock.pages.push(page);
				}
				await beforeLoad?.(page);
				await page.goto(path);
				return page;
			},
		);

		await Promise.all(contexts.map((context) => context.close()));
		expect(pageErrors).toEqual([]);
	},
});

module.exports = { expect, test };
