import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useGoBack } from '@/hooks/useGoBack';
import { showToast } from '@/lib/toast';
import { useDeleteRoute } from '@/queries/routes';

/** Deletes `route` after a confirmation, then leaves the screen. */
export function DeleteRouteButton({ route }) {
	const goBack = useGoBack();
	const deleteRoute = useDeleteRoute(route.id);
	const [isConfirming, setIsConfirming] = useState(false);
	const closeDialog = () => setIsConfirming(false);

	function handleDeleted() {
		showToast('Route deleted');
		goBack();
	}

	return (
		<>
			<IconButton
				icon={Trash}
				label="Delete route"
				color="destructive"
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmDialog
				isOpen={isConfirming}
				title="Delete this route?"
				message="This can’t be undone."
				confirmLabel="Delete"
				isLoading={deleteRoute.isPending}
				onConfirm={() =>
					deleteRoute.mutate(undefined, { onSuccess: handleDeleted, onSettled: closeDialog })
				}
				onClose={closeDialog}
			/>
		</>
	);
}
