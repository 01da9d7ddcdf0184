import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { useActiveTrip } from '@/queries/trips';

import { OwnTripSummary } from './OwnTripSummary';

/** The user's own trip, above the tabs. It also tells of an ending that waits to be sent. */
export function ActiveTripBar() {
	const trip = useActiveTrip();
	const isOffline = useIsOffline();
	const hasQueuedFinish = useOutboxItems(({ kind }) => kind === 'trip').length > 0;

	if (trip) {
		return (
			<View className="border-t border-border px-4 py-2.5">
				<OwnTripSummary key={trip.id} trip={trip} />
			</View>
		);
	}
	if (!isOffline || !hasQueuedFinish) return null;
	return (
		<Banner
			icon={CloudUpload}
			title="Trip ended"
			message="Your friends will know when you’re back online."
			className="mx-4 my-2"
		/>
	);
}
