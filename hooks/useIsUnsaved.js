import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/constants/time';

import { useIsOffline } from './useIsOffline';

const NOTICE_DELAY_MS = 2 * SECOND_MS;

/** Tells whether to mark a queued change as not saved: at once offline, otherwise after a delay. */
export function useIsUnsaved(isQueued) {
	const isOffline = useIsOffline();
	const [isDelayed, setIsDelayed] = useState(false);

	useEffect(() => {
		if (!isQueued) return undefined;
		const timer = setTimeout(() => setIsDelayed(true), NOTICE_DELAY_MS);
		return () => {
			clearTimeout(timer);
			setIsDelayed(false);
		};
	}, [isQueued]);

	return isQueued && (isOffline || isDelayed);
}
