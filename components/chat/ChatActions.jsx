import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smile from 'lucide-react-native/icons/smile';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState } from 'react';

import { ActionTile } from '@/components/friend/ActionTile';
import { Dialog } from '@/components/ui/Dialog';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { showToast } from '@/lib/toast';
import { useSendMessage, useSendNudge } from '@/queries/messages';

import { ReactionBar } from './ReactionBar';

/** The Message, React and Nudge tiles of the Friend page. */
export function ChatActions({ friend }) {
	const { haptics } = useAccount().adapters;
	const isOffline = useIsOffline();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const sendMessage = useSendMessage(friend.id);
	const sendNudge = useSendNudge(friend.id);

	function sendReaction(body) {
		const notice = isOffline
			? `${body} will send when you’re back online`
			: `Sent ${body} to ${friend.displayName}`;
		haptics.playSelection();
		setIsPickerOpen(false);
		sendMessage.mutate({ kind: 'reaction', body }, { onSuccess: () => showToast(notice) });
	}

	function nudgeFriend() {
		if (sendNudge.isPending) return;
		const notice = `You nudged ${friend.displayName}`;
		sendNudge.mutate(undefined, { onSuccess: () => showToast(notice) });
	}

	return (
		<>
			<ActionTile
				icon={MessageCircle}
				label="Message"
				onPress={() => router.push(`/chats/${friend.id}`)}
			/>
			<ActionTile icon={Smile} label="React" onPress={() => setIsPickerOpen(true)} />
			<ActionTile icon={Vibrate} label="Nudge" onPress={nudgeFriend} />
			<Dialog
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				title={`React to ${friend.displayName}`}
			>
				<ReactionBar onSelect={sendReaction} />
			</Dialog>
		</>
	);
}
