import Toast from 'react-native-toast-message';

import { getErrorMessage } from './errors';

export function showToast(text) {
	Toast.show({ type: 'success', text1: text });
}

export function showErrorToast(error) {
	Toast.show({ type: 'error', text1: getErrorMessage(error) });
}

export function hideToast() {
	Toast.hide();
}
