import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SHARING_TYPES } from '@/constants/sharing';
import { compareNames } from '@/lib/circle';
import { useProfile } from '@/queries/profile';

import { SHARING_LABELS } from './sharingLabels';
import { SharingMatrixRow } from './SharingMatrixRow';

const getFriendId = (friend) => friend.id;

function ColumnTitles() {
	return (
		<View
			aria-hidden
			className="flex-row items-end justify-end rounded-t-card bg-card p-1.5 pt-2.5"
		>
			{SHARING_TYPES.map((type) => (
				<Text
					key={type}
					allowFontScaling={false}
					className="w-12 text-center font-medium text-micro text-muted"
				>
					{SHARING_LABELS[type].title}
				</Text>
			))}
		</View>
	);
}

/** A scrolling list of every friend against every sharing type, below `header`. */
export function SharingMatrix({ friends, header, onRefresh }) {
	const { isSharingPaused } = useProfile();
	// In the Circle's order, a friend who starts a trip would move the rows under the user's finger.
	const sortedFriends = [...friends].sort(compareNames);
	return (
		<FlashList
			data={sortedFriends}
			keyExtractor={getFriendId}
			renderItem={({ item, index }) => (
				<SharingMatrixRow friend={item} isLast={index === friends.length - 1} />
			)}
			ListHeaderComponent={
				<View className="gap-2.5">
					{header}
					<Section title={isSharingPaused ? 'Who sees what once you resume' : 'Who sees what'}>
						<ColumnTitles />
					</Section>
				</View>
			}
			ListFooterComponent={
				<Section note="Tap an icon to turn it on or off. Tap a name to set a time limit or an approximate location." />
			}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
			refreshControl={<PullToRefresh onRefresh={onRefresh} />}
		/>
	);
}
