import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

import { METRIC_LABELS } from './metricLabels';

export function MetricTitle({ metric, isShort = false }) {
	const { title, shortTitle = title, icon, color } = METRIC_LABELS[metric];
	const { colors } = useTheme();
	return (
		<View className="shrink flex-row items-center gap-1.5">
			<Icon icon={icon} color={color} size={15} isFilled={metric === 'hr'} />
			<Text variant="caption" className="shrink font-semibold" style={{ color: colors[color] }}>
				{isShort ? shortTitle : title}
			</Text>
		</View>
	);
}
