import { screen } from '@testing-library/react-native';

import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

async function openLocationStep(beforeLaunch) {
	const app = await renderApp({ profile: { isOnboarded: false }, beforeLaunch });
	await pressButton('Not now');
	await screen.findByLabelText('Step 2 of 5');
	await pressButton('Not now');
	await screen.findByText('See who’s nearby');
	return app;
}

test('onboarding asks for "while using", then for "always"', async () => {
	const { fakes } = await openLocationStep();

	await pressButton('Allow location');
	await screen.findByRole('button', { name: 'Allow always', busy: false });
	await pressButton('Allow always');

	await screen.findByLabelText('Step 4 of 5');
	expect(fakes.location.store.getState().permission).toBe('always');
});

test('a denied prompt goes on without asking for "always"', async () => {
	await openLocationStep(({ location }) => location.setIsPromptAccepted(false));

	await pressButton('Allow location');

	expect(await screen.findByLabelText('Step 4 of 5')).toBeOnTheScreen();
});
