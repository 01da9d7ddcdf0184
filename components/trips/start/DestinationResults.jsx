import SearchX from 'lucide-react-native/icons/search-x';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import { searchDestinations } from '@/lib/destinations';
import { formatDistance, getDistanceM } from '@/lib/geo';
import { isBlank } from '@/lib/text';

import { DESTINATION_ICONS } from './destinationIcons';

const SUGGESTION_COUNT = 6;

function DestinationList({ title, destinations, onChoose }) {
	const position = useOwnPosition();
	const formatDetails = (destination) =>
		[destination.city, position && formatDistance(getDistanceM(position, destination))]
			.filter(Boolean)
			.join(' · ');

	if (destinations.length === 0) return null;
	return (
		<Section title={title}>
			<List>
				{destinations.map((destination) => (
					<ListRow
						key={[destination.kind, destination.lat, destination.lng].join()}
						icon={DESTINATION_ICONS[destination.kind]}
						title={destination.name}
						description={formatDetails(destination)}
						trailing={null}
						onPress={() => onChoose(destination)}
					/>
				))}
			</List>
		</Section>
	);
}

/** The matches of `searchText`, or without it the recent and the nearest destinations. */
export function DestinationResults({ searchText, onChoose, onPickPin }) {
	const position = useOwnPosition();
	const { home, work, recentDestinations } = useStore(useAccount().trips.store);

	if (isBlank(searchText)) {
		const nearestPlaces = searchDestinations('', position, recentDestinations)
			.filter((place) => !recentDestinations.includes(place))
			.slice(0, position ? SUGGESTION_COUNT : 0);
		return (
			<>
				<DestinationList title="Recent" destinations={recentDestinations} onChoose={onChoose} />
				<DestinationList title="Nearest places" destinations={nearestPlaces} onChoose={onChoose} />
			</>
		);
	}

	const ownDestinations = [home, work, ...recentDestinations].filter(Boolean);
	const matches = searchDestinations(searchText, position, ownDestinations);
	if (matches.length > 0) return <DestinationList destinations={matches} onChoose={onChoose} />;
	return (
		<EmptyState
			icon={SearchX}
			title="No place by that name"
			message="Search knows major stations, airports and landmarks. For anywhere else, use the map."
			action={{ label: 'Choose on the map', variant: 'secondary', onPress: onPickPin }}
		/>
	);
}
