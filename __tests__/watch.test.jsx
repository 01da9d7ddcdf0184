import { act, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { USER_ID } from '@/jest/builders';
import { enableHealthImport, listUploadedReadings } from '@/jest/health';
import { renderApp } from '@/jest/renderApp';

const routes = { 'POST /readings': { rejected: [] } };
const buildSamples = () => [{ value: 88, measuredAt: Date.now() }];

const renderWithHeartRate = (options) =>
	renderApp({ routes, beforeLaunch: (fakes) => enableHealthImport(fakes, ['hr']), ...options });

const waitForNoPendingBatch = (watch) =>
	waitFor(async () => expect(await watch.listPendingBatches()).toEqual([]));

test('a delivered sample is uploaded with the watch as its source', async () => {
	const { fakes, server } = await renderWithHeartRate();

	await act(() => fakes.watch.deliverSamples(buildSamples()));

	await waitFor(() =>
		expect(listUploadedReadings(server)).toMatchObject([
			{ type: 'hr', value: 88, source: 'watch' },
		]),
	);
});

test('a sample that arrived before launch is uploaded', async () => {
	const { server } = await renderWithHeartRate({
		async beforeLaunch(fakes) {
			await enableHealthImport(fakes, ['hr']);
			await fakes.watch.deliverSamples(buildSamples(), { userId: USER_ID });
		},
	});

	await waitFor(() => expect(listUploadedReadings(server)).toMatchObject([{ value: 88 }]));
});

test('a batch stays pending when the outbox cannot store it', async () => {
	const { fakes, storage } = await renderWithHeartRate();
	const { setItem } = storage;
	const failWrite = jest.fn().mockRejectedValue(new Error('The disk is full.'));
	storage.setItem = (key, value) => (key.includes('outbox:') ? failWrite() : setItem(key, value));

	await act(() => fakes.watch.deliverSamples(buildSamples()));

	await waitFor(() => expect(failWrite).toHaveBeenCalled());
	expect(await fakes.watch.listPendingBatches()).toHaveLength(1);
});

test('a batch meant for another account is discarded', async () => {
	const { fakes, server } = await renderWithHeartRate();

	await act(() => fakes.watch.deliverSamples(buildSamples(), { userId: 'another-user' }));

	await waitForNoPendingBatch(fakes.watch);
	expect(listUploadedReadings(server)).toEqual([]);
});

test('a batch is discarded while heart rate is off', async () => {
	const { fakes, server } = await renderApp({ routes });

	await act(() => fakes.watch.deliverSamples(buildSamples()));

	await waitForNoPendingBatch(fakes.watch);
	expect(listUploadedReadings(server)).toEqual([]);
});

test('signing out signs the watch out', async () => {
	const { fakes, server } = await renderWithHeartRate();
	expect(fakes.watch.getContext()).toEqual({ userId: USER_ID, isSyncEnabled: true });

	await act(async () => server.revokeSession());

	await waitFor(() => expect(fakes.watch.getContext()).toEqual({ isSyncEnabled: false }));
});

test('My Health shows when the watch last synced', async () => {
	const { fakes } = await renderWithHeartRate({ path: '/health' });

	await act(() =>
		fakes.watch.deliverSamples(buildSamples(), { receivedAt: Date.now() - 5 * MINUTE_MS }),
	);

	expect(await screen.findByText('Synced 5 min ago')).toBeOnTheScreen();
});
