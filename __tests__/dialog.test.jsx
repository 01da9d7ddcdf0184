import { screen } from '@testing-library/react-native';

import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

async function openDialog() {
	await renderApp({ path: '/add-friend' });
	await pressButton('Get a new code');
	await screen.findByRole('button', { name: 'Replace my code' });
}

test('an open dialog hides the screen behind it from screen readers', async () => {
	await openDialog();

	expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});

test('closing a dialog exposes the screen behind it again', async () => {
	await openDialog();

	await pressButton('Cancel');

	expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});
