import { ChatThread } from '@/components/chat/ChatThread';
import { FriendGate } from '@/components/friend/FriendGate';

export default function ChatScreen() {
	return <FriendGate>{(friend) => <ChatThread key={friend.id} friend={friend} />}</FriendGate>;
}
