import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { ChatCard } from '@/components/chat/ChatCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useChats } from '@/queries/chats';

const getChatId = (chat) => chat.id;
const renderChat = ({ item }) => <ChatCard chat={item} />;

export default function ChatsScreen() {
	const query = useChats();
	const hasChats = query.data?.length > 0;
	return (
		<Screen
			kind="tab"
			isScrollable={!hasChats}
			onRefresh={query.refetch}
			header={<TabHeader title="Chats" />}
		>
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton />}
				errorTitle="Couldn’t load your chats"
			>
				{(chats) =>
					hasChats ? (
						<FlashList
							data={chats}
							keyExtractor={getChatId}
							renderItem={renderChat}
							maintainVisibleContentPosition={{ disabled: true }}
							contentContainerStyle={{ paddingHorizontal: 16 }}
							refreshControl={<PullToRefresh onRefresh={query.refetch} />}
						/>
					) : (
						<EmptyState
							icon={MessageCircle}
							title="No chats yet"
							message="Everyone in your circle gets a chat here, for messages, reactions and nudges."
							action={{ label: 'Add a friend', onPress: () => router.push('/add-friend') }}
						/>
					)
				}
			</QueryContent>
		</Screen>
	);
}
