import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Route from 'lucide-react-native/icons/route';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useActiveTrip } from '@/queries/trips';

import { FriendRow, NoFriendsOnMap, SelectedFriendActions } from './friendRows';

export const RESTING_SNAP_INDEX = 1;
const EXPANDED_SNAP_INDEX = 2;

const HEADER_HEIGHT = 72;
const MAX_RESTING_HEIGHT = 268;
// Room for the selected pin and Google's attribution.
const MIN_MAP_HEIGHT = 130;

const BACKGROUND_STYLE = { boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.18)', pointerEvents: 'none' };
const LIST_STYLE = { gap: 10, paddingHorizontal: 16, paddingBottom: 16 };

const getFriendId = (friend) => friend.id;

/** Returns the sheet's collapsed, resting and expanded heights within `availableHeight`. */
export function getSnapHeights(availableHeight) {
	const restingHeight = Math.min(MAX_RESTING_HEIGHT, Math.round(availableHeight / 2));
	return [HEADER_HEIGHT, restingHeight, Math.round(availableHeight - MIN_MAP_HEIGHT)];
}

function SheetBackground({ style }) {
	return <View className="rounded-t-[20px] bg-background" style={[style, BACKGROUND_STYLE]} />;
}

function SheetHeader({ selectedFriend, isExpanded, onToggle, onDeselect }) {
	const hasActiveTrip = Boolean(useActiveTrip());
	const params = selectedFriend && { friendId: selectedFriend.id };
	return (
		<View className="flex-row items-end gap-3 px-4 pb-2.5" style={{ height: HEADER_HEIGHT }}>
			<View className="absolute inset-x-0 top-1.5 items-center">
				<View className="h-[5px] w-9 rounded-full bg-border" />
			</View>
			<Pressable
				role="button"
				aria-label={selectedFriend ? 'Back to all friends' : 'Friends'}
				aria-expanded={selectedFriend ? undefined : isExpanded}
				className="min-h-11 flex-1 flex-row items-center active:opacity-60"
				onPress={selectedFriend ? onDeselect : onToggle}
			>
				{selectedFriend && <Icon icon={ChevronLeft} size={26} />}
				<Text variant="subtitle" numberOfLines={1} className="shrink">
					Friends
				</Text>
			</Pressable>
			{!hasActiveTrip && (
				<Button
					size="small"
					icon={Route}
					label="Share a trip"
					onPress={() => router.push({ pathname: '/start-trip', params })}
				/>
			)}
		</View>
	);
}

/** The draggable list of the friends on the map, or only the friend `selectedId` with actions. */
export function FriendsSheet({ query, selectedId, snapHeights, snapIndex, onSnap, onFocusChange }) {
	const friends = query.data?.filter(({ location, trip }) => location || trip) ?? [];
	const selectedFriend = friends.find(({ id }) => id === selectedId);
	const isExpanded = snapIndex === EXPANDED_SNAP_INDEX;
	const selectFriend = ({ id }) => onFocusChange({ kind: 'friends', friendIds: [id] });
	const deselectFriend = () => onFocusChange({ kind: 'overview' });
	const toggleSheet = () => onSnap(isExpanded ? RESTING_SNAP_INDEX : EXPANDED_SNAP_INDEX);
	useAndroidBack(selectedFriend ? deselectFriend : isExpanded && toggleSheet);

	return (
		<BottomSheet
			index={snapIndex}
			snapPoints={snapHeights}
			enableDynamicSizing={false}
			animateOnMount={false}
			handleComponent={null}
			backgroundComponent={SheetBackground}
			// By default the sheet is one accessibility element, which hides its content.
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
			onChange={(index) => index >= 0 && onSnap(index)}
		>
			<SheetHeader
				selectedFriend={selectedFriend}
				isExpanded={isExpanded}
				onToggle={toggleSheet}
				onDeselect={deselectFriend}
			/>
			<BottomSheetFlatList
				data={selectedFriend ? [selectedFriend] : friends}
				keyExtractor={getFriendId}
				renderItem={({ item }) => <FriendRow friend={item} onPress={selectFriend} />}
				initialNumToRender={4}
				maxToRenderPerBatch={4}
				windowSize={3}
				contentContainerStyle={LIST_STYLE}
				ListEmptyComponent={<NoFriendsOnMap query={query} />}
				ListFooterComponent={selectedFriend && <SelectedFriendActions friend={selectedFriend} />}
			/>
		</BottomSheet>
	);
}
