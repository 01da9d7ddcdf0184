import { LinearGradient } from 'expo-linear-gradient';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { Icon } from './Icon';

const GRADIENT_COLORS = ['#FF4F70', '#D30F45'];

export function BrandMark({ size = 72 }) {
	return (
		<LinearGradient
			colors={GRADIENT_COLORS}
			start={{ x: 0, y: 0 }}
			end={{ x: 1, y: 1 }}
			style={{
				width: size,
				height: size,
				borderRadius: size / 2,
				alignItems: 'center',
				justifyContent: 'center',
			}}
		>
			<Icon icon={HeartPulse} color="white" size={size * 0.56} />
		</LinearGradient>
	);
}
