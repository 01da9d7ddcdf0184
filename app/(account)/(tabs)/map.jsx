import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FriendsMap } from '@/components/map/FriendsMap';
import { FriendsSheet, getSnapHeights, RESTING_SNAP_INDEX } from '@/components/map/FriendsSheet';
import { MapControls } from '@/components/map/MapControls';
import { MapNotices } from '@/components/map/MapNotices';
import { useAccount } from '@/hooks/useAccount';
import { useMapFocus } from '@/hooks/useMapFocus';
import { useViewSize } from '@/hooks/useViewSize';
import { useCircle } from '@/queries/circle';

export default function MapScreen() {
	const { haptics } = useAccount().adapters;
	const query = useCircle();
	const safeAreaTop = useSafeAreaInsets().top;
	const [size, handleLayout] = useViewSize();
	const [noticesHeight, setNoticesHeight] = useState(0);
	const [snapIndex, setSnapIndex] = useState(RESTING_SNAP_INDEX);
	const [focus, setFocus] = useMapFocus();

	// Pins and sheet mount after the first paint, in a render that React can interrupt.
	const isPainted = useDeferredValue(true, false);

	const locatedFriends = query.data?.filter(({ location }) => location) ?? [];
	const selectedId = focus.friendIds?.length === 1 ? focus.friendIds[0] : undefined;
	const insetTop = safeAreaTop + noticesHeight;
	const snapHeights = getSnapHeights(size.height - insetTop);

	function changeFocus(newFocus) {
		haptics.playSelection();
		setFocus(newFocus);
		setSnapIndex(RESTING_SNAP_INDEX);
	}

	return (
		<View className="flex-1 overflow-hidden bg-background" onLayout={handleLayout}>
			<FriendsMap
				friends={locatedFriends}
				hasPins={isPainted}
				focus={focus}
				selectedId={selectedId}
				size={size}
				fitHeight={size.height - insetTop - snapHeights[RESTING_SNAP_INDEX]}
				insetTop={insetTop}
				insetBottom={snapHeights[snapIndex]}
				onFocusChange={changeFocus}
			/>
			<View
				className="absolute inset-x-0"
				style={{ top: safeAreaTop }}
				onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}
			>
				<MapNotices />
			</View>
			<MapControls
				top={insetTop}
				hasFriends={locatedFriends.length > 0}
				onFocusChange={changeFocus}
			/>
			{isPainted && (
				<FriendsSheet
					query={query}
					selectedId={selectedId}
					snapHeights={snapHeights}
					snapIndex={snapIndex}
					onSnap={setSnapIndex}
					onFocusChange={changeFocus}
				/>
			)}
		</View>
	);
}
