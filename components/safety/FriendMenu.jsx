import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/lib/toast';
import { useRemoveFriend } from '@/queries/circle';
import { useBlockPerson } from '@/queries/safety';

/** The "…" button with report, block and, for a friend, remove. */
export function FriendMenu({ person, isFriend = false }) {
	const { id, displayName: name } = person;
	const router = useRouter();
	const [openDialog, setOpenDialog] = useState(null);
	const blockPerson = useBlockPerson();
	const removeFriend = useRemoveFriend();
	const closeDialog = () => setOpenDialog(null);

	function openReport() {
		closeDialog();
		router.push({ pathname: '/report', params: { userId: id, name } });
	}

	// Success unmounts this menu, and `mutate` skips the callbacks of an unmounted component.
	function endRelation(mutation, successMessage) {
		mutation.mutateAsync(id).then(() => {
			closeDialog();
			showToast(successMessage);
			if (isFriend) router.dismissTo('/');
		}, closeDialog);
	}

	return (
		<>
			<IconButton
				icon={Ellipsis}
				label={`More options for ${name}`}
				onPress={() => setOpenDialog('menu')}
			/>
			<Dialog isOpen={openDialog === 'menu'} onClose={closeDialog} title={name}>
				<Button variant="secondary" icon={Flag} label="Report" onPress={openReport} />
				{isFriend && (
					<Button
						variant="destructive"
						icon={UserRoundMinus}
						label="Remove friend"
						onPress={() => setOpenDialog('remove')}
					/>
				)}
				<Button
					variant="destructive"
					icon={Ban}
					label="Block"
					onPress={() => setOpenDialog('block')}
				/>
			</Dialog>
			<ConfirmDialog
				isOpen={openDialog === 'remove'}
				onClose={closeDialog}
				title={`Remove ${name}?`}
				message="Sharing stops both ways, and your chat won’t come back if you add each other again. They aren’t notified."
				confirmLabel="Remove"
				isLoading={removeFriend.isPending}
				onConfirm={() => endRelation(removeFriend, `${name} was removed`)}
			/>
			<ConfirmDialog
				isOpen={openDialog === 'block'}
				onClose={closeDialog}
				title={`Block ${name}?`}
				message={
					isFriend
						? 'Sharing stops both ways, your chat is hidden and they can’t add you again. They aren’t notified.'
						: 'Their request goes away and they can’t send you another. They aren’t notified.'
				}
				confirmLabel="Block"
				isLoading={blockPerson.isPending}
				onConfirm={() => endRelation(blockPerson, `${name} is blocked`)}
			/>
		</>
	);
}
