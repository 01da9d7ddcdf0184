import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/List';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/time';
import { useRevokeSession } from '@/queries/sessions';

/** Another signed-in device, with its sign-out. */
export function DeviceRow({ session: { id, deviceName, lastSeenAt } }) {
	const now = useNow();
	const revokeSession = useRevokeSession();
	const [isConfirming, setIsConfirming] = useState(false);
	const closeDialog = () => setIsConfirming(false);

	return (
		<>
			<ListRow
				icon={Smartphone}
				iconColor="muted"
				title={deviceName}
				description={`Active ${formatAge(lastSeenAt, now)}`}
				trailing={
					<Button
						variant="destructive"
						size="small"
						label="Sign out"
						aria-label={`Sign out ${deviceName}`}
						className="px-0"
						onPress={() => setIsConfirming(true)}
					/>
				}
			/>
			<ConfirmDialog
				isOpen={isConfirming}
				onClose={closeDialog}
				title={`Sign out ${deviceName}?`}
				message="It loses access to your account right away. Signing in again takes a code from your email."
				confirmLabel="Sign out device"
				isLoading={revokeSession.isPending}
				onConfirm={() => revokeSession.mutate(id, { onSettled: closeDialog })}
			/>
		</>
	);
}
