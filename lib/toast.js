import Toast from 'react-native-toast-message';

import { getErrorMessage } from './errors';

export function showToast(text) {
	Toast.show({ type: 'success', text1: text });
}

export function showErrorToast(error) {
	// In Preview mode a refusal is an explanation, not a failure.
	const type = error.code === 'account_required' ? 'info' : 'error';
	Toast.show({ type, text1: getErrorMessage(error) });
}

/** A hidden toast keeps its text off screen, so the text is replaced first. */
export function clearToast() {
	Toast.show({ type: 'info' });
	Toast.hide();
}
