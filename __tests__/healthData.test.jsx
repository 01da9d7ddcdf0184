import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { METRICS } from '@/constants/metrics';
import { MINUTE_MS } from '@/constants/time';
import { USER_ID } from '@/jest/builders';
import { enableHealthImport, listUploadedReadings } from '@/jest/health';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { getLocalDate } from '@/lib/time';

const routes = { 'POST /readings': { rejected: [] } };

const renderHealthData = (beforeLaunch) =>
	renderApp({ path: '/health-data', routes, beforeLaunch });
const findSwitch = (name) => screen.findByRole('switch', { name });

function waitForUpload(server, reading) {
	return waitFor(() =>
		expect(listUploadedReadings(server)).toContainEqual(expect.objectContaining(reading)),
	);
}

test('turning a metric on imports its samples', async () => {
	const { server } = await renderHealthData(({ health }) =>
		health.addSample({ metric: 'spo2', value: 97 }),
	);

	fireEvent.press(await findSwitch('Blood oxygen'));

	await waitForUpload(server, { type: 'spo2', value: 97 });
});

test('turning all on shows one permission prompt', async () => {
	const { fakes } = await renderHealthData();

	await pressButton('Turn on all');

	await waitFor(() => expect(fakes.health.listObservedMetrics()).toEqual(METRICS));
	expect(fakes.health.getPromptCount()).toBe(1);
});

test('a new sample is uploaded as it arrives', async () => {
	const { fakes, server } = await renderHealthData(enableHealthImport);

	await act(() => fakes.health.addSample({ metric: 'hr', value: 72 }));

	await waitForUpload(server, { type: 'hr', value: 72 });
});

test('a metric turned off stops importing', async () => {
	const { fakes, server } = await renderHealthData(enableHealthImport);
	fireEvent.press(await findSwitch('Heart rate'));

	await act(() => fakes.health.addSample({ metric: 'hr', value: 72 }));
	await act(() => fakes.background.triggerWake());

	expect(listUploadedReadings(server)).toEqual([]);
});

test('the system permission alone imports nothing into an account', async () => {
	const { fakes, server } = await renderHealthData(({ health }) => health.grantAll());

	await act(() => fakes.health.addSample({ metric: 'hr', value: 72 }));
	await act(() => fakes.background.triggerWake());

	expect(listUploadedReadings(server)).toEqual([]);
});

test('signing out stops background delivery', async () => {
	const { fakes, server } = await renderHealthData(enableHealthImport);

	await act(async () => server.revokeSession());

	await waitFor(() => expect(fakes.health.listObservedMetrics()).toEqual([]));
});

test('a metric shows the age of its newest sample', async () => {
	await renderHealthData(async (fakes) => {
		await enableHealthImport(fakes);
		const measuredAt = Date.now() - 40 * MINUTE_MS;
		await fakes.health.addSample({ metric: 'hr', value: 72, measuredAt });
	});

	expect(await screen.findByText('Measured 40 min ago')).toBeOnTheScreen();
});

test('a denied metric says that it is not shared', async () => {
	await renderHealthData(async (fakes) => {
		await enableHealthImport(fakes, ['hr']);
		await fakes.health.addSample({ metric: 'hr', value: 72 });
		await fakes.health.setPermission('hr', 'denied');
	});

	expect(await screen.findByText('Not shared from health data')).toBeOnTheScreen();
});

test('the settings link opens the health store', async () => {
	const { fakes } = await renderHealthData();

	await pressButton('Open Health settings');

	await waitFor(() => expect(fakes.health.getSettingsOpenCount()).toBe(1));
});

test('a missing health store offers to install it', async () => {
	await renderHealthData(({ health }) => health.setAvailability('missing'));

	expect(await screen.findByRole('button', { name: 'Get Health' })).toBeOnTheScreen();
});

test('a failed import can be tried again', async () => {
	const { fakes, server } = await renderHealthData((phone) => enableHealthImport(phone, ['hr']));
	await act(() => fakes.background.triggerWake());
	jest.spyOn(fakes.health, 'readSamples').mockRejectedValueOnce(new Error('The query failed.'));
	await act(() => fakes.health.addSample({ metric: 'hr', value: 72 }));

	await pressButton('Try again');

	await waitForUpload(server, { value: 72 });
});

test('My Health offers to connect when its readings came from another phone', async () => {
	const today = getLocalDate(Date.now());
	const readings = [{ type: 'hr', value: 72, measuredAt: Date.now(), localDate: today }];
	await renderApp({
		path: '/health',
		routes: { [`GET /users/${USER_ID}/readings/latest`]: { today, readings } },
	});

	await pressButton(/Connect health data/);

	expect(await findSwitch('Heart rate')).not.toBeChecked();
});
