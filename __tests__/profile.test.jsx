import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { buildProfile } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton, typeText } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

const STATUS_LABEL = 'What’s happening?';
const PHOTO = { uri: 'file:///cache/photo.jpg', name: 'avatar.jpg', type: 'image/jpeg' };
const AVATAR_URL = '/api/users/1/avatar?version=1';

const buildStatus = (fields) => ({
	emoji: '☕',
	text: 'Slow morning',
	expiresAt: Date.now() + DAY_MS,
	...fields,
});

async function openSheet(rowName, options) {
	const app = await renderApp({ path: '/more', ...options });
	await pressButton(rowName);
	return app;
}

describe('status', () => {
	const routes = { 'PUT /me/status': ({ body }) => buildProfile({ status: buildStatus(body) }) };

	test('sharing closes the sheet and shows the new status', async () => {
		await openSheet(/^Status/, { routes });

		fireEvent.press(await screen.findByRole('radio', { name: '🏃' }));
		await typeText(STATUS_LABEL, 'Out for a run ');
		await pressButton('Share status');

		await waitFor(() => expect(screen.queryByText('Your status')).toBeNull());
		expect(screen.getByText('🏃 Out for a run')).toBeOnTheScreen();
	});

	test('an emoji from the keyboard replaces the current one', async () => {
		await openSheet(/^Status/);

		await typeText('Emoji', '🙂🦊');

		expect(screen.getByLabelText('Emoji')).toHaveDisplayValue('🦊');
	});

	test('a text of 61 characters is refused beside the field', async () => {
		await openSheet(/^Status/);

		await typeText(STATUS_LABEL, 'a'.repeat(61));
		await pressButton('Share status');

		expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
	});

	test('a failed save keeps the text', async () => {
		const { fakes } = await openSheet(/^Status/);
		await typeText(STATUS_LABEL, 'On the train');
		await fakes.network.setHasNetwork(false);

		await pressButton('Share status');

		await screen.findByText(/You’re offline/);
		expect(screen.getByLabelText(STATUS_LABEL)).toHaveDisplayValue('On the train');
	});

	test('clearing removes it', async () => {
		await openSheet(/^Status/, {
			profile: { status: buildStatus() },
			routes: { 'DELETE /me/status': buildProfile() },
		});

		await pressButton('Clear status');

		expect(await screen.findByText('Tell friends what you’re up to')).toBeOnTheScreen();
	});

	test('an expired status is not shown', async () => {
		await renderApp({ path: '/more', profile: { status: buildStatus({ expiresAt: 1 }) } });

		expect(await screen.findByText('Tell friends what you’re up to')).toBeOnTheScreen();
	});
});

describe('closing a sheet', () => {
	test('without changes, it does not ask', async () => {
		await openSheet(/^Status/);

		await pressButton('Close');

		await waitFor(() => expect(screen.queryByText('Your status')).toBeNull());
	});

	test('"Keep editing" keeps the typed text', async () => {
		await openSheet(/^Status/);
		await typeText(STATUS_LABEL, 'Half a thought');

		await pressButton('Close');
		await pressButton('Keep editing');

		expect(screen.getByLabelText(STATUS_LABEL)).toHaveDisplayValue('Half a thought');
	});

	test('"Discard" closes it', async () => {
		await openSheet('Alex, edit profile');
		await typeText('Name', 'Alexandra');

		await pressButton('Close');
		await pressButton('Discard');

		expect(await screen.findByRole('button', { name: 'Alex, edit profile' })).toBeOnTheScreen();
	});
});

describe('edit profile', () => {
	const pickPhoto = (photo) => (fakes) =>
		jest.spyOn(fakes.photoPicker, 'pickPhoto').mockResolvedValue(photo);

	test('a saved name appears on the More tab', async () => {
		await openSheet('Alex, edit profile', {
			routes: { 'PATCH /me': ({ body }) => buildProfile(body) },
		});

		await typeText('Name', 'Alexandra');
		await pressButton('Save');

		expect(
			await screen.findByRole('button', { name: 'Alexandra, edit profile' }),
		).toBeOnTheScreen();
	});

	test('a chosen photo is uploaded', async () => {
		await openSheet('Alex, edit profile', {
			beforeLaunch: pickPhoto(PHOTO),
			routes: { 'PUT /me/avatar': buildProfile({ avatarUrl: AVATAR_URL }) },
		});

		await pressButton('Add a photo');

		expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
	});

	test('cancelling the picker uploads nothing', async () => {
		const { server } = await openSheet('Alex, edit profile', { beforeLaunch: pickPhoto(null) });

		await pressButton('Add a photo');

		await waitFor(() => expect(screen.getByRole('button', { name: 'Add a photo' })).toBeEnabled());
		expect(server.listRequests('PUT /me/avatar')).toEqual([]);
	});

	test('a refused photo is explained', async () => {
		await openSheet('Alex, edit profile', {
			beforeLaunch: pickPhoto(PHOTO),
			routes: { 'PUT /me/avatar': () => Promise.reject(createErrorResponse(422, 'image_invalid')) },
		});

		await pressButton('Add a photo');

		expect(await screen.findByText('Choose a JPEG or PNG picture.')).toBeOnTheScreen();
	});

	test('the photo can be removed', async () => {
		await openSheet('Alex, edit profile', {
			profile: { avatarUrl: AVATAR_URL },
			routes: { 'DELETE /me/avatar': buildProfile() },
		});

		await pressButton('Remove photo');

		expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
	});
});
