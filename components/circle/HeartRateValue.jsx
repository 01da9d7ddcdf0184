import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useNow } from '@/hooks/useNow';
import { mergeClassNames } from '@/lib/classNames';
import { formatAge, isReadingStale } from '@/lib/time';

/** The latest heart rate with its age. `measurement` is undefined when there is none. */
export function HeartRateValue({ measurement }) {
	const now = useNow();
	const isCompact = useIsCompact();
	if (!measurement) {
		return (
			<Text variant="caption" className="max-w-[36%] text-right">
				No recent reading
			</Text>
		);
	}

	const bpm = Math.round(measurement.value);
	const isStale = isReadingStale(measurement.measuredAt, now);
	const age = `${isStale ? 'last reading · ' : ''}${formatAge(measurement.measuredAt, now)}`;
	return (
		<View
			accessible
			role="img"
			aria-label={`${bpm} bpm · ${age}`}
			className="max-w-[52%] items-end"
		>
			<View className="flex-row items-center gap-1.5">
				<Icon icon={Heart} color={isStale ? 'muted' : 'heart'} size={15} isFilled />
				<Text variant="value" className={mergeClassNames(isStale && 'text-muted')}>
					{bpm}
					<Text variant="caption" className="tracking-normal">
						{' '}
						bpm
					</Text>
				</Text>
			</View>
			<Text variant="caption" className="text-right">
				{isCompact ? age.replace(' · ', '\n') : age}
			</Text>
		</View>
	);
}
