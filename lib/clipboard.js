import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from './toast';

/** Copies `text` to the clipboard, then shows `confirmation`. */
export function copyText(text, confirmation) {
	return setStringAsync(text).then(() => showToast(confirmation), showErrorToast);
}
