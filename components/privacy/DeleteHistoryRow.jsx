import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/List';
import { showToast } from '@/lib/toast';

/** A row that runs `mutation` after showing `warning`. `subject` is "health" or "location". */
export function DeleteHistoryRow({ subject, icon, description, warning, mutation }) {
	const [isConfirming, setIsConfirming] = useState(false);
	const closeDialog = () => setIsConfirming(false);

	function deleteHistory() {
		mutation.mutate(undefined, {
			onSuccess: () => showToast(`Your ${subject} history was deleted`),
			onSettled: closeDialog,
		});
	}

	return (
		<>
			<ListRow
				isDestructive
				icon={icon}
				iconColor="destructive"
				title={`Delete ${subject} history`}
				description={description}
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmDialog
				isOpen={isConfirming}
				onClose={closeDialog}
				title={`Delete your ${subject} history?`}
				message={warning}
				confirmLabel="Delete"
				isLoading={mutation.isPending}
				onConfirm={deleteHistory}
			/>
		</>
	);
}
