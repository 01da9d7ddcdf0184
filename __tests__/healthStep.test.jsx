import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { METRICS } from '@/constants/metrics';
import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

async function openHealthStep(beforeLaunch) {
	const app = await renderApp({ profile: { isOnboarded: false }, beforeLaunch });
	await screen.findByLabelText('Step 1 of 5');
	await pressButton('Not now');
	await screen.findByLabelText('Step 2 of 5');
	return app;
}

test('only the selected metrics are requested', async () => {
	const { fakes } = await openHealthStep();
	fireEvent.press(screen.getByRole('switch', { name: 'Blood pressure' }));

	await pressButton('Continue');

	await screen.findByLabelText('Step 3 of 5');
	expect(Object.keys(fakes.health.store.getState().permissions)).toEqual(
		METRICS.filter((metric) => metric !== 'bp'),
	);
});

test('a metric that is turned off after going back stays off', async () => {
	await openHealthStep();
	await pressButton('Continue');
	await screen.findByLabelText('Step 3 of 5');
	await pressButton('Back');
	fireEvent.press(await screen.findByRole('switch', { name: 'Steps' }));

	await pressButton('Not now');
	await pressButton('Back');

	expect(await screen.findByRole('switch', { name: 'Steps' })).not.toBeChecked();
});

test('skipping shows no permission prompt', async () => {
	const { fakes } = await openHealthStep();

	await pressButton('Not now');

	await screen.findByLabelText('Step 3 of 5');
	expect(fakes.health.getPromptCount()).toBe(0);
});

test('a phone without the health store is sent to install it', async () => {
	const { fakes } = await openHealthStep(({ health }) => health.setAvailability('missing'));

	await pressButton('Get Health');

	await waitFor(() => expect(fakes.health.getSettingsOpenCount()).toBe(1));
});
