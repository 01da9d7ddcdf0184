import { useAccount } from '@/hooks/useAccount';
import { useTheme } from '@/hooks/useTheme';

/** The map adapter's view, in the current theme. */
export function BaseMap(props) {
	const { MapView } = useAccount().adapters.map;
	return <MapView scheme={useTheme().scheme} {...props} />;
}

/** A line through `points` in the tint colour. */
export function RouteLine({ points, isDashed }) {
	const { Line } = useAccount().adapters.map;
	const { colors } = useTheme();
	return points.length > 1 && <Line points={points} color={colors.tint} isDashed={isDashed} />;
}
