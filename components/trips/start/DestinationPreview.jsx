import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { View } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { IconButton } from '@/components/ui/IconButton';
import { useOwnPosition } from '@/hooks/useOwnPosition';

/** A small map from the user's position to `destination`. */
export function DestinationPreview({ destination, onMovePin }) {
	const position = useOwnPosition();
	const points = useMemo(() => (position ? [position] : []), [position]);
	return (
		<View className="h-[170px] overflow-hidden rounded-card">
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
