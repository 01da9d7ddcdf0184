import { View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { fitPointsToSquare } from '@/lib/routes';

const SIZE = 48;
const PADDING = 9;
const STREET_GRID_PATH = 'M8 0 18 48M30 0 40 48M0 18 48 8M0 41 48 31';

/** The shape of a route over a decorative street grid, with a dot at its end. */
export function RouteThumbnail({ points }) {
	const { colors } = useTheme();
	const vertices = fitPointsToSquare(points, SIZE, PADDING);
	const end = vertices.at(-1);
	return (
		<View aria-hidden className="overflow-hidden rounded-[10px] bg-background">
			<Svg width={SIZE} height={SIZE}>
				<Path d={STREET_GRID_PATH} stroke={colors.border} strokeOpacity={0.6} strokeWidth={1.5} />
				{end && (
					<>
						<Polyline
							points={vertices.map(({ x, y }) => `${x},${y}`).join(' ')}
							fill="none"
							stroke={colors.tint}
							strokeWidth={3}
							strokeLinecap="round"
							strokeLinejoin="round"
						/>
						<Circle
							cx={end.x}
							cy={end.y}
							r={3}
							fill={colors.white}
							stroke={colors.tint}
							strokeWidth={2}
						/>
					</>
				)}
			</Svg>
		</View>
	);
}
