import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Share, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAccountAction } from '@/hooks/usePreview';
import { copyText } from '@/lib/clipboard';
import { buildInvitationText, formatInviteCode } from '@/lib/invite';
import { useProfile, useRegenerateInviteCode } from '@/queries/profile';

function shareInvitation(inviteCode) {
	const message = buildInvitationText(inviteCode);
	Share.share({ message }).catch(() => copyText(message, 'Invitation copied.'));
}

export function InviteCodeCard() {
	const { inviteCode } = useProfile();
	const regenerateCode = useRegenerateInviteCode();
	const [isConfirming, setIsConfirming] = useState(false);
	const closeDialog = () => setIsConfirming(false);
	const copyCode = useAccountAction(() => copyText(inviteCode, 'Code copied.'));
	const shareCode = useAccountAction(() => shareInvitation(inviteCode));

	return (
		<Card className="gap-3 pt-2.5">
			<View className="flex-row items-center pl-1">
				<Text
					selectable
					variant="value"
					aria-label={`Your code: ${[...inviteCode].join(' ')}`}
					className="flex-1 tracking-[2px]"
				>
					{formatInviteCode(inviteCode)}
				</Text>
				<IconButton
					icon={RefreshCw}
					label="Get a new code"
					color="muted"
					iconSize={18}
					onPress={() => setIsConfirming(true)}
				/>
			</View>
			<View className="flex-row gap-2.5">
				<Button
					variant="secondary"
					size="small"
					icon={Copy}
					label="Copy"
					className="flex-1 bg-background"
					onPress={copyCode}
				/>
				<Button
					size="small"
					icon={ShareIcon}
					label="Share"
					className="flex-1"
					onPress={shareCode}
				/>
			</View>
			<ConfirmDialog
				isOpen={isConfirming}
				title="Get a new code?"
				message="Your current code and its links will stop working. Your friends stay."
				confirmLabel="Replace my code"
				isLoading={regenerateCode.isPending}
				onConfirm={() => regenerateCode.mutate(undefined, { onSettled: closeDialog })}
				onClose={closeDialog}
			/>
		</Card>
	);
}
