import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** While `hasChanges`, the close button, a swipe and Android's back button ask first. */
export function DiscardGuard({ hasChanges, title = 'Discard your changes?' }) {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState(null);

	usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

	function discardChanges() {
		setBlockedAction(null);
		navigation.dispatch(blockedAction);
	}

	return (
		<ConfirmDialog
			isOpen={blockedAction !== null}
			title={title}
			confirmLabel="Discard"
			cancelLabel="Keep editing"
			onConfirm={discardChanges}
			onClose={() => setBlockedAction(null)}
		/>
	);
}
