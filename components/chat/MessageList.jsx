import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import { buildThreadRows } from '@/lib/threadRows';
import { useUnsentMessages } from '@/queries/messages';

import { MessageRow } from './MessageRow';

const SCROLL_POSITION = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: 0.25,
	animateAutoScrollToBottom: false,
};

const getRowId = ({ message }) => message.id;
const getRowType = ({ message }) => message.kind;

function MessagesSkeleton() {
	return (
		<SkeletonGroup className="grow justify-end gap-1.5 pb-2">
			<Skeleton className="h-10 w-3/5 rounded-[20px]" />
			<Skeleton className="h-[60px] w-2/3 self-end rounded-[20px]" />
			<Skeleton className="h-10 w-1/2 rounded-[20px]" />
			<Skeleton className="h-10 w-2/5 self-end rounded-[20px]" />
		</SkeletonGroup>
	);
}

/** Its height is constant, so the messages stay in position as it changes. */
function EarlierMessages({ thread, onLoad }) {
	const isFailed = Boolean(thread.error) && !thread.isFetching;
	return (
		<View className="min-h-11 items-center">
			{(thread.hasNextPage || !thread.data) && (
				<Button
					variant="link"
					size="small"
					label={isFailed ? 'Couldn’t load more. Try again' : 'Earlier messages'}
					isLoading={thread.isFetching}
					onPress={thread.data ? onLoad : () => thread.refetch()}
				/>
			)}
		</View>
	);
}

/** The messages of `thread`, the query of `useThread`, followed by those in the outbox. */
export function MessageList({ ref, friend, thread }) {
	const { userId } = useAccount();
	const { id: friendId, displayName: friendName } = friend;
	const messages = thread.data;
	const unsentItems = useUnsentMessages(friendId);
	const rows = useMemo(
		() => buildThreadRows({ messages: messages ?? [], unsentItems, userId }),
		[messages, unsentItems, userId],
	);
	const renderRow = useCallback(
		({ item }) => <MessageRow {...item} friendId={friendId} friendName={friendName} />,
		[friendId, friendName],
	);

	function loadEarlierMessages() {
		// By default it would cancel a refetch that is catching up.
		if (thread.hasNextPage) thread.fetchNextPage({ cancelRefetch: false });
	}

	if (rows.length === 0) {
		return (
			<ScrollView contentContainerClassName="grow px-4">
				<QueryContent
					query={thread}
					skeleton={<MessagesSkeleton />}
					errorTitle="Couldn’t load this chat"
				>
					{() => (
						<EmptyState
							illustration={<Avatar person={friend} size={72} />}
							title="Say hello"
							message={`Write to ${friendName}, or just send a heart.`}
						/>
					)}
				</QueryContent>
			</ScrollView>
		);
	}
	return (
		<FlashList
			ref={ref}
			data={rows}
			keyExtractor={getRowId}
			getItemType={getRowType}
			renderItem={renderRow}
			ListHeaderComponent={<EarlierMessages thread={thread} onLoad={loadEarlierMessages} />}
			maintainVisibleContentPosition={SCROLL_POSITION}
			onStartReached={loadEarlierMessages}
			onStartReachedThreshold={1}
			keyboardDismissMode="interactive"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ paddingHorizontal: 16 }}
		/>
	);
}
