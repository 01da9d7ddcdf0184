import { FriendGate } from '@/components/friend/FriendGate';
import { SharingControls } from '@/components/sharing/SharingControls';

export default function SharingScreen() {
	return <FriendGate>{(friend) => <SharingControls friend={friend} />}</FriendGate>;
}
