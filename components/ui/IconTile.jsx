import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

/** An icon on a rounded square of the same colour, faded. */
export function IconTile({ icon, color = 'tint', size = 34 }) {
	const backgroundColor = `${useTheme().colors[color]}2E`;
	return (
		<View
			className="items-center justify-center"
			style={{ width: size, height: size, borderRadius: size * 0.27, backgroundColor }}
		>
			<Icon icon={icon} color={color} size={size * 0.53} />
		</View>
	);
}
