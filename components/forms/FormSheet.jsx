import { useEffect, useEffectEvent } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';

import { DiscardGuard } from './DiscardGuard';

/**
 * A sheet that closes once `isSaved`, and asks before closing while `hasChanges`. Other props go
 * to `Screen`.
 */
export function FormSheet({ title, hasChanges, isSaved, children, ...props }) {
	const closeSheet = useEffectEvent(useGoBack());

	useEffect(() => {
		if (isSaved) closeSheet();
	}, [isSaved]);

	return (
		<Screen
			kind="sheet"
			header={<Header isSheet title={title} />}
			offlineMessage="You can save when you’re back."
			{...props}
		>
			{children}
			<DiscardGuard hasChanges={hasChanges && !isSaved} />
		</Screen>
	);
}
