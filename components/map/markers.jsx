import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useAccount } from '@/hooks/useAccount';
import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/classNames';

/** The stacking order of markers. */
export const MARKER_LAYERS = { dot: 1, destination: 2, friend: 3, prominentFriend: 4 };

export function DestinationMarker({ position, label }) {
	const { Marker } = useAccount().adapters.map;
	const { scheme } = useTheme();
	return (
		<Marker
			position={position}
			label={label}
			appearanceKey={scheme}
			zIndex={MARKER_LAYERS.destination}
		>
			<View className="h-[34px] w-[34px] items-center justify-center rounded-full border-[3px] border-white bg-primary">
				<Icon icon={Flag} color="white" size={15} />
			</View>
		</Marker>
	);
}

/** A blue dot: with `hasHalo` the user's position, otherwise an end of a route. */
export function DotMarker({ position, label, hasHalo = false }) {
	const { Marker } = useAccount().adapters.map;
	const { scheme } = useTheme();
	return (
		<Marker position={position} label={label} appearanceKey={scheme} zIndex={MARKER_LAYERS.dot}>
			<View className={mergeClassNames('rounded-full', hasHalo && 'bg-tint/25 p-4')}>
				<View className="h-5 w-5 rounded-full border-[3px] border-white bg-primary" />
			</View>
		</Marker>
	);
}
