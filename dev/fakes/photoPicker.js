import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoPicker } from '@/adapters/photoPicker';

/** A browser's `FormData` takes a `File`, where a phone's takes a URI. */
async function pickBrowserFile() {
	const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
	return canceled ? null : assets[0].file;
}

export function createFakePhotoPicker() {
	return { pickPhoto: Platform.OS === 'web' ? pickBrowserFile : photoPicker.pickPhoto };
}
