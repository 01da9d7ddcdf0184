import { useMemo } from 'react';

import { getDestination } from '@/lib/trips';
import { useTripPath } from '@/queries/trips';

import { RouteLine } from './BaseMap';
import { DestinationMarker } from './markers';

/** An active trip: solid as far as the traveller's `location`, then dashed to the destination. */
export function TripRoute({ ownerId, trip, location }) {
	const path = useTripPath(ownerId, trip.id);
	const travelledPoints = useMemo(
		() => [...(path ?? []), ...(location ? [location] : [])],
		[location, path],
	);
	const destination = getDestination(trip);
	return (
		<>
			<RouteLine points={travelledPoints} />
			<RouteLine points={[...travelledPoints.slice(-1), destination]} isDashed />
			<DestinationMarker position={destination} label={`Destination: ${trip.destName}`} />
		</>
	);
}
