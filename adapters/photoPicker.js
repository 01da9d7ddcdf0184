import { launchImageLibraryAsync } from 'expo-image-picker';

export const photoPicker = {
	/** Resolves to a square JPEG or PNG as a `FormData` file, or to null when the user cancels. */
	async pickPhoto() {
		const { canceled, assets } = await launchImageLibraryAsync({
			mediaTypes: ['images'],
			// Only with editing does iOS re-encode HEIC as JPEG. Android needs a quality below 1.
			allowsEditing: true,
			quality: 0.8,
			aspect: [1, 1],
		});
		if (canceled) return null;

		// On Android, the asset's `mimeType` can be that of the original, not of the file at `uri`.
		const { uri } = assets[0];
		return uri.endsWith('.png')
			? { uri, name: 'avatar.png', type: 'image/png' }
			: { uri, name: 'avatar.jpg', type: 'image/jpeg' };
	},
};
