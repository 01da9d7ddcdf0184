import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionTile } from '@/components/friend/ActionTile';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatInviteCode } from '@/lib/invite';
import { showToast } from '@/lib/toast';
import { useProfile, useRegenerateInviteCode } from '@/queries/profile';

export function PrivacyShortcuts() {
	const router = useRouter();
	const { inviteCode } = useProfile();
	const regenerateCode = useRegenerateInviteCode();
	const [isConfirming, setIsConfirming] = useState(false);
	const closeDialog = () => setIsConfirming(false);

	function replaceCode() {
		regenerateCode.mutate(undefined, {
			onSuccess: (profile) => showToast(`Your new code is ${formatInviteCode(profile.inviteCode)}`),
			onSettled: closeDialog,
		});
	}

	return (
		<>
			<View className="flex-row gap-2 pt-1.5">
				<ActionTile icon={Smartphone} label="Devices" onPress={() => router.push('/devices')} />
				<ActionTile icon={KeyRound} label="New code" onPress={() => setIsConfirming(true)} />
				<ActionTile icon={Ban} label="Blocked" onPress={() => router.push('/blocked')} />
				<ActionTile
					icon={FolderArchive}
					label="Your data"
					onPress={() => router.push('/your-data')}
				/>
			</View>
			<ConfirmDialog
				isOpen={isConfirming}
				onClose={closeDialog}
				title="Get a new invite code?"
				message={`${formatInviteCode(inviteCode)} and the links you’ve sent will stop working. Your friends stay in your circle.`}
				confirmLabel="Replace my code"
				isLoading={regenerateCode.isPending}
				onConfirm={replaceCode}
			/>
		</>
	);
}
