import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/List';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/time';
import { useUnblockPerson } from '@/queries/safety';

export function BlockedPersonRow({ person }) {
	const now = useNow();
	const unblockPerson = useUnblockPerson();
	const [isConfirming, setIsConfirming] = useState(false);
	const closeDialog = () => setIsConfirming(false);

	return (
		<>
			<ListRow
				leading={<Avatar person={person} size={40} />}
				title={person.displayName}
				description={`Blocked ${formatAge(person.blockedAt, now)}`}
				trailing={
					<Button
						variant="link"
						size="small"
						label="Unblock"
						aria-label={`Unblock ${person.displayName}`}
						className="px-0"
						onPress={() => setIsConfirming(true)}
					/>
				}
			/>
			<Dialog
				isOpen={isConfirming}
				onClose={closeDialog}
				title={`Unblock ${person.displayName}?`}
				message="They’ll be able to send you a request. You won’t be friends again unless you both agree."
			>
				<Button
					label="Unblock"
					isLoading={unblockPerson.isPending}
					onPress={() => unblockPerson.mutate(person.id, { onSettled: closeDialog })}
				/>
			</Dialog>
		</>
	);
}
