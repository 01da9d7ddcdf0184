import { screen } from '@testing-library/react-native';

import { pressButton } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';
import { useUnreadCount } from '@/queries/chats';

jest.mock('@/queries/chats', () => ({
	...jest.requireActual('@/queries/chats'),
	useUnreadCount: jest.fn(),
}));

test('"Try again" reopens the app after a render error', async () => {
	useUnreadCount.mockImplementation(() => {
		throw new Error('Render error');
	});
	await renderApp();
	await screen.findByText('Something went wrong');
	useUnreadCount.mockReturnValue(0);

	await pressButton('Try again');

	expect(await screen.findByText('Add your first friend')).toBeOnTheScreen();
});
