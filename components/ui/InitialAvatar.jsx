import { View } from 'react-native';

import { getInitial } from '@/lib/text';

import { Text } from './Text';

export function InitialAvatar({ name, color, size }) {
	return (
		<View
			aria-hidden
			className="items-center justify-center rounded-full"
			style={{ width: size, height: size, backgroundColor: color }}
		>
			<Text
				allowFontScaling={false}
				className="font-semibold text-white"
				style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
			>
				{getInitial(name)}
			</Text>
		</View>
	);
}
