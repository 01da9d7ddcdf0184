import { fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { AccountContext } from '@/hooks/useAccount';

import { NotificationPermissionBanner } from '../NotificationPermissionBanner';

function renderBanner(permission) {
	const requestPermission = jest.fn(async () => {});
	const openSettings = jest.fn(async () => {});
	const account = {
		adapters: { push: { openSettings } },
		notifications: { store: createStore(() => ({ permission })), requestPermission },
	};
	render(
		<AccountContext value={account}>
			<NotificationPermissionBanner />
		</AccountContext>,
	);
	return { openSettings, requestPermission };
}

test('is absent while notifications are allowed', () => {
	renderBanner('granted');

	expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('requests the permission while the system can ask', () => {
	const { requestPermission } = renderBanner('undetermined');

	fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

	expect(requestPermission).toHaveBeenCalled();
});

test('opens the settings after a denial', () => {
	const { openSettings } = renderBanner('denied');

	fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

	expect(openSettings).toHaveBeenCalled();
});
