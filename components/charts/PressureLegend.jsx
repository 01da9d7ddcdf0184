import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function PressureLegend() {
	return (
		<View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
			<View className="h-2 w-2 rounded-full bg-pressure" />
			<Text variant="caption">Systolic</Text>
			<View className="ml-3 h-2 w-2 rounded-full bg-foreground" />
			<Text variant="caption">Diastolic</Text>
		</View>
	);
}
