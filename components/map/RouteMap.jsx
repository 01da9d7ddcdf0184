import { useMemo } from 'react';
import { View } from 'react-native';

import { useViewSize } from '@/hooks/useViewSize';
import { mergeClassNames } from '@/lib/classNames';
import { fitCamera } from '@/lib/mapCamera';

import { BaseMap, RouteLine } from './BaseMap';
import { DestinationMarker, DotMarker } from './markers';

const FIT_MARGIN = 32;

/**
 * Fills its parent with a map that fits the travelled `points`, drawn solid. A dashed line leads
 * from the last one to `destination`. Points and `destination` are `{ lat, lng }`.
 */
export function RouteMap({ points, destination, isInteractive, className }) {
	const [size, handleLayout] = useViewSize();
	const { lat, lng } = destination ?? {};
	const camera = useMemo(
		() => fitCamera(lat === undefined ? points : [...points, { lat, lng }], size, FIT_MARGIN),
		[points, lat, lng, size],
	);
	const lastPoints = points.slice(-1);

	return (
		<View className={mergeClassNames('flex-1 overflow-hidden', className)} onLayout={handleLayout}>
			<BaseMap camera={camera} isInteractive={isInteractive}>
				<RouteLine points={points} />
				{destination && <RouteLine points={[...lastPoints, destination]} isDashed />}
				{points.length > 0 && <DotMarker position={points[0]} label="Start" />}
				{destination ? (
					<DestinationMarker position={destination} label="Destination" />
				) : (
					points.length > 1 && <DestinationMarker position={points.at(-1)} label="End" />
				)}
			</BaseMap>
		</View>
	);
}
