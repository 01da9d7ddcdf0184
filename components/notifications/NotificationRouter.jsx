import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';

function openPath(path) {
	// The tabs are at the bottom of the stack, and `navigate` would push a second copy of them.
	if (path.startsWith('/map') && router.canDismiss()) router.dismissTo(path);
	else router.navigate(path);
}

/** Opens the screen of a tapped notification. */
export function NotificationRouter() {
	const { push } = useAccount().adapters;
	useEffect(() => push.subscribeToTaps(openPath), [push]);
	return null;
}
