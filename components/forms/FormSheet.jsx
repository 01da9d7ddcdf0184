import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';

/**
 * A sheet that closes once `isSaved`. While `hasChanges`, the close button, a swipe and Android's
 * back button ask first. Other props go to `Screen`.
 */
export function FormSheet({ title, hasChanges, isSaved, children, ...props }) {
	const navigation = useNavigation();
	const closeSheet = useEffectEvent(useGoBack());
	const [blockedAction, setBlockedAction] = useState(null);

	usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));
	useEffect(() => {
		if (isSaved) closeSheet();
	}, [isSaved]);

	function discardChanges() {
		setBlockedAction(null);
		navigation.dispatch(blockedAction);
	}

	return (
		<Screen
			kind="sheet"
			header={<Header isSheet title={title} />}
			offlineMessage="You can save when you’re back."
			{...props}
		>
			{children}
			<ConfirmDialog
				isOpen={blockedAction !== null}
				title="Discard your changes?"
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				onConfirm={discardChanges}
				onClose={() => setBlockedAction(null)}
			/>
		</Screen>
	);
}
