import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '@/adapters/photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('cancelling resolves to null', async () => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await photoPicker.pickPhoto()).toBeNull();
});

test('it passes the options under which HEIC is re-encoded', async () => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

	await photoPicker.pickPhoto();

	expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
		allowsEditing: true,
		quality: 0.8,
	});
});

test.each([
	['file:///cache/1.jpeg', 'image/heic', 'image/jpeg'],
	['file:///cache/1.png', 'image/png', 'image/png'],
])('%s, picked as %s, is uploaded as %s', async (uri, mimeType, type) => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, mimeType }] });

	expect(await photoPicker.pickPhoto()).toMatchObject({ uri, type });
});
