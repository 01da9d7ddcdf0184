import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { mergeClassNames } from '@/lib/classNames';
import { formatSilence, formatTimeLeft, needsAttention } from '@/lib/trips';

import { TRAVEL_MODES } from './travelModes';

/** A pill such as "Union Station · 12 min". A long destination is truncated, the time never. */
export function TripBadge({ trip }) {
	const now = useNow();
	const isWarning = needsAttention(trip, now);
	const silence = formatSilence(trip, now);
	const textClassName = mergeClassNames('font-semibold', isWarning ? 'text-warning' : 'text-tint');
	return (
		<View className="max-w-full rounded-card bg-background px-2.5 py-1.5">
			<View className="flex-row items-center">
				<Icon
					icon={TRAVEL_MODES[trip.mode].icon}
					color={isWarning ? 'warning' : 'tint'}
					size={13}
				/>
				<Text
					variant="caption"
					numberOfLines={1}
					className={mergeClassNames('shrink pl-1.5', textClassName)}
				>
					{trip.destName}
				</Text>
				<Text
					variant="caption"
					maxFontSizeMultiplier={1.3}
					className={mergeClassNames('shrink-0', textClassName)}
				>
					{` · ${formatTimeLeft(trip, now)}`}
				</Text>
			</View>
			{silence && (
				<Text variant="caption" className="pl-[19px] text-warning">
					{silence}
				</Text>
			)}
		</View>
	);
}
