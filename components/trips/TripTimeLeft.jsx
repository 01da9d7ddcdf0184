import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatEta, formatTimeLeft, isTripLate } from '@/lib/trips';

/** The time left of `trip` above its arrival time. `variant` is the text variant of the former. */
export function TripTimeLeft({ trip, now, variant }) {
	const isLate = isTripLate(trip, now);
	return (
		<View className="max-w-[50%] items-end">
			<Text
				variant={isLate ? 'body' : variant}
				className={cn('text-right font-bold', isLate ? 'text-warning' : 'text-tint')}
			>
				{formatTimeLeft(trip, now)}
			</Text>
			<Text variant="caption" className="text-right">
				{formatEta(trip, now)}
			</Text>
		</View>
	);
}
