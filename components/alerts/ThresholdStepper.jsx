import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { THRESHOLD_STEP } from '@/constants/alerts';

/** Changes `value` within `range`. `name` tells a screen reader which threshold it is. */
export function ThresholdStepper({ name, label, value, range: { min, max }, onChange }) {
	return (
		<View className="flex-row items-center gap-2 pb-3 pl-[60px] pr-3.5">
			<View accessible aria-live="polite" className="flex-1">
				<Text variant="caption">{label}</Text>
				<Text variant="value">
					{value}
					<Text variant="caption" className="tracking-normal">
						{' bpm'}
					</Text>
				</Text>
			</View>
			<IconButton
				icon={Minus}
				label={`Lower the level for ${name}`}
				className="bg-border"
				disabled={value <= min}
				onPress={() => onChange(Math.max(value - THRESHOLD_STEP, min))}
			/>
			<IconButton
				icon={Plus}
				label={`Raise the level for ${name}`}
				className="bg-border"
				disabled={value >= max}
				onPress={() => onChange(Math.min(value + THRESHOLD_STEP, max))}
			/>
		</View>
	);
}
