import { useState } from 'react';
import { Platform } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/List';
import { useDeleteAccount } from '@/queries/signOut';

const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';

export function DeleteAccountRow() {
	const [isConfirming, setIsConfirming] = useState(false);
	const deleteAccount = useDeleteAccount();
	const closeDialog = () => setIsConfirming(false);
	return (
		<>
			<ListRow isDestructive title="Delete account" onPress={() => setIsConfirming(true)} />
			<ConfirmDialog
				isOpen={isConfirming}
				title="Delete your account?"
				message={`Friends stop seeing you right away. Your readings, routes and messages are erased within 30 days. This can’t be undone.\n\nA Plus subscription keeps renewing until you cancel it in ${STORE_NAME}.`}
				confirmLabel="Delete my account"
				isLoading={deleteAccount.isPending}
				onConfirm={() => deleteAccount.mutate(undefined, { onError: closeDialog })}
				onClose={closeDialog}
			/>
		</>
	);
}
