import Navigation from 'lucide-react-native/icons/navigation';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDistanceText } from '@/hooks/useDistanceText';

/** How far away a friend's `location` is. `isCompact` leaves out the word "away". */
export function DistanceLabel({ location, isCompact }) {
	const text = useDistanceText(location, { isCompact });
	return (
		<View className="shrink flex-row items-center gap-1.5">
			<Icon icon={Navigation} color="muted" size={13} />
			<Text variant="caption" className="shrink">
				{text}
			</Text>
		</View>
	);
}
