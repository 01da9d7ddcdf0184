import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';

export function PlusHeading({ title, message }) {
	return (
		<View className="items-center gap-1.5 pb-1.5">
			<BrandMark size={68} />
			<Text role="heading" variant="title" className="pt-1 text-center">
				{title}
			</Text>
			<Text className="text-center text-muted">{message}</Text>
		</View>
	);
}
