import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { IconButton } from '@/components/ui/IconButton';
import { useOwnPosition } from '@/hooks/useOwnPosition';

/** A small map from the user's position to `destination`. */
export function DestinationPreview({ destination, onMovePin }) {
	const position = useOwnPosition();
	const points = useMemo(() => (position ? [position] : []), [position]);
	// A small phone keeps room for the followers below.
	const height = useWindowDimensions().height / 5;
	return (
		<View className="overflow-hidden rounded-card" style={{ height }}>
			<RouteMap points={points} destination={destination} isInteractive={false} />
			<IconButton
				icon={Pencil}
				iconSize={18}
				label="Move the pin"
				className="absolute right-2 top-2 border border-border bg-background"
				onPress={onMovePin}
			/>
		</View>
	);
}
