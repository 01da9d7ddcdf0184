import { useLocalSearchParams } from 'expo-router';

import { StartTripForm } from '@/components/trips/start/StartTripForm';
import { StartTripGate } from '@/components/trips/start/StartTripGate';
import { useStartTrip } from '@/queries/trips';

export default function StartTripScreen() {
	const { friendId } = useLocalSearchParams();
	const startTrip = useStartTrip();
	return (
		<StartTripGate isStarting={startTrip.isPending || startTrip.isSuccess}>
			{(friends) => <StartTripForm friends={friends} friendId={friendId} startTrip={startTrip} />}
		</StartTripGate>
	);
}
