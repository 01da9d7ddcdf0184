import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/List';
import { showErrorToast } from '@/lib/toast';
import { useFlushOutbox, useSignOut } from '@/queries/signOut';

const DIALOGS = {
	confirmation: {
		title: 'Sign out?',
		message:
			'This phone stops sending updates, and any trip you’re sharing ends. Friends can still see what you’ve already shared.',
		confirmLabel: 'Sign out',
	},
	unsent: {
		title: 'Some things haven’t been sent',
		message:
			'Messages, readings or sharing changes still waiting on this phone will be lost. Anything you tried to stop sharing may stay visible to friends.',
		confirmLabel: 'Sign out anyway',
	},
	unreachable: {
		title: 'We can’t reach Nearbeat',
		message:
			'You can still sign out of this phone. A trip you’re sharing won’t end right away, and this phone stays on your list of devices.',
		confirmLabel: 'Sign out anyway',
	},
};

const isUnreachable = ({ code, status }) => ['offline', 'timeout'].includes(code) || status >= 500;

export function SignOutRow() {
	const [dialogName, setDialogName] = useState(null);
	const flushOutbox = useFlushOutbox();
	const signOut = useSignOut();

	function closeDialog() {
		// Detaches the callback of a running flush, so that it does not go on to sign out.
		flushOutbox.reset();
		setDialogName(null);
	}

	function onError(error) {
		if (isUnreachable(error)) return setDialogName('unreachable');
		closeDialog();
		showErrorToast(error);
	}

	function confirmDialog() {
		if (dialogName !== 'confirmation') return signOut.mutate({ isForced: true }, { onError });
		flushOutbox.mutate(undefined, {
			onSuccess: (isEverythingSent) =>
				isEverythingSent
					? signOut.mutate({ isForced: false }, { onError })
					: setDialogName('unsent'),
		});
	}

	return (
		<>
			<ListRow isDestructive title="Sign out" onPress={() => setDialogName('confirmation')} />
			<ConfirmDialog
				{...DIALOGS[dialogName]}
				isOpen={dialogName !== null}
				isLoading={flushOutbox.isPending || signOut.isPending}
				onConfirm={confirmDialog}
				onClose={closeDialog}
			/>
		</>
	);
}
