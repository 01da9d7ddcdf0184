import { useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { InitialAvatar } from '@/components/ui/InitialAvatar';
import { AVATAR_COLORS } from '@/lib/avatarColor';

const RING_SCALES = [1, 0.7, 0.43];
/** Offsets from the centre, as fractions of the diameter. */
const FACES = [
	{ name: 'M', x: -0.29, y: -0.23 },
	{ name: 'J', x: 0.345, y: -0.33 },
	{ name: 'P', x: 0.31, y: 0.24 },
	{ name: 'D', x: -0.365, y: 0.31 },
];

export function CircleIllustration() {
	const { width, height } = useWindowDimensions();
	const diameter = Math.min(width - 60, height - 400, 330);
	return (
		<View
			aria-hidden
			className="items-center justify-center"
			style={{ width: diameter, height: diameter }}
		>
			{RING_SCALES.map((scale) => (
				<View
					key={scale}
					className="absolute rounded-full border border-heart/15 bg-heart/5"
					style={{ width: diameter * scale, height: diameter * scale }}
				/>
			))}
			<BrandMark size={diameter * 0.24} />
			{FACES.map(({ name, x, y }, index) => (
				<View
					key={name}
					className="absolute"
					style={{ transform: [{ translateX: x * diameter }, { translateY: y * diameter }] }}
				>
					<InitialAvatar name={name} color={AVATAR_COLORS[index]} size={diameter * 0.14} />
				</View>
			))}
		</View>
	);
}
