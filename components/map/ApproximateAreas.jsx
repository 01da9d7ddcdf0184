import { useAccount } from '@/hooks/useAccount';
import { useTheme } from '@/hooks/useTheme';

/** A disc for each approximate location of `friends`. Equal locations share one. */
export function ApproximateAreas({ friends }) {
	const { Disc } = useAccount().adapters.map;
	const { colors } = useTheme();
	const locationsByKey = new Map(
		friends
			.filter(({ location }) => location.isApproximate)
			.map(({ location }) => [`${location.lat},${location.lng}`, location]),
	);
	return Array.from(locationsByKey, ([key, location]) => (
		<Disc
			key={key}
			center={location}
			radiusM={location.accuracyM}
			color={`${colors.tint}80`}
			fillColor={`${colors.tint}26`}
		/>
	));
}
