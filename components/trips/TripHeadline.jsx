import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { mergeClassNames } from '@/lib/classNames';
import { formatEta, formatTimeLeft, isTripLate } from '@/lib/trips';

/** `title` beside the time left of `trip`, above `subtitle` beside its arrival time. */
export function TripHeadline({ trip, now, title, subtitle, isCompact = false }) {
	const isLate = isTripLate(trip, now);
	return (
		<View className="flex-1">
			<View className="flex-row items-center gap-2">
				<Text
					variant={isCompact ? 'body' : 'heading'}
					numberOfLines={isCompact ? 1 : 2}
					className="min-w-0 flex-1 text-left font-semibold"
				>
					{title}
				</Text>
				<Text
					variant={isLate || isCompact ? 'body' : 'value'}
					maxFontSizeMultiplier={1.4}
					className={mergeClassNames('shrink-0 font-bold', isLate ? 'text-warning' : 'text-tint')}
				>
					{formatTimeLeft(trip, now)}
				</Text>
			</View>
			<View className="flex-row flex-wrap justify-between gap-x-2">
				<Text variant="caption" numberOfLines={1} className="shrink text-left">
					{subtitle}
				</Text>
				<Text variant="caption">{formatEta(trip, now)}</Text>
			</View>
		</View>
	);
}
