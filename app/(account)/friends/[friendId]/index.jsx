import { FriendGate } from '@/components/friend/FriendGate';
import { FriendPage } from '@/components/friend/FriendPage';

export default function FriendScreen() {
	return <FriendGate>{(friend) => <FriendPage friend={friend} />}</FriendGate>;
}
