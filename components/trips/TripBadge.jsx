import { View } from 'react-native';

import { TRAVEL_MODES } from './travelModes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { cn } from '@/lib/cn';
import { formatSilence, formatTimeLeft, needsAttention } from '@/lib/trips';

/** A pill such as "Union Station · 12 min". A long destination gives way to the time. */
export function TripBadge({ trip }) {
	const now = useNow();
	const isWarning = needsAttention(trip, now);
	const textClassName = cn('font-semibold', isWarning ? 'text-warning' : 'text-tint');
	return (
		<View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-background px-2.5 py-1.5">
			<Icon icon={TRAVEL_MODES[trip.mode].icon} color={isWarning ? 'warning' : 'tint'} size={13} />
			<View className="shrink flex-row">
				<Text variant="caption" numberOfLines={1} className={cn('shrink', textClassName)}>
					{trip.destName}
				</Text>
				<Text
					variant="caption"
					maxFontSizeMultiplier={1.3}
					className={cn('shrink-0', textClassName)}
				>
					{` · ${formatSilence(trip, now) ?? formatTimeLeft(trip, now)}`}
				</Text>
			</View>
		</View>
	);
}
