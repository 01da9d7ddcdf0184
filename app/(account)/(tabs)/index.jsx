import { FlashList } from '@shopify/flash-list';

import { AddFriendButton } from '@/components/circle/AddFriendButton';
import { EmptyCircle } from '@/components/circle/EmptyCircle';
import { FriendCard } from '@/components/circle/FriendCard';
import { OwnStatusCard } from '@/components/circle/OwnStatusCard';
import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { PauseBanner } from '@/components/sharing/PauseBanner';
import { TabHeader } from '@/components/ui/Header';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useCircle } from '@/queries/circle';

const getFriendId = (friend) => friend.id;
const renderFriend = ({ item }) => <FriendCard friend={item} />;

export default function CircleScreen() {
	const query = useCircle();
	const hasFriends = query.data?.length > 0;
	return (
		<Screen
			kind="tab"
			isScrollable={!hasFriends}
			onRefresh={query.refetch}
			header={
				<>
					<TabHeader title="Circle" trailing={<AddFriendButton />} />
					<PauseBanner />
					<LocationPermissionBanner isForegroundAccepted className="mx-4 mb-2.5" />
				</>
			}
		>
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton />}
				errorTitle="Couldn’t load your circle"
			>
				{(friends) =>
					hasFriends ? (
						<FlashList
							data={friends}
							keyExtractor={getFriendId}
							renderItem={renderFriend}
							ListHeaderComponent={OwnStatusCard}
							maintainVisibleContentPosition={{ disabled: true }}
							contentContainerStyle={{ paddingHorizontal: 16 }}
							refreshControl={<PullToRefresh onRefresh={query.refetch} />}
						/>
					) : (
						<EmptyCircle />
					)
				}
			</QueryContent>
		</Screen>
	);
}
