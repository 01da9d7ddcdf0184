import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';

import { SHARING_LABELS } from './sharingLabels';
import { PersonSummary } from '@/components/circle/PersonSummary';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/queries/profile';
import { useLatestReadings } from '@/queries/readings';
import { useIsPauseQueued } from '@/queries/sharingPause';
import { useOwnStatus } from '@/queries/status';
import { useActiveTrip } from '@/queries/trips';

function DetailLine({ icon, iconColor, text }) {
	return (
		<View className="flex-row items-center gap-1.5 pl-[60px]">
			<Icon icon={icon} color={iconColor} size={14} />
			<Text variant="caption" className="flex-1">
				{text}
			</Text>
		</View>
	);
}

/** Lists what is visible besides the card's own values, as `[type, text]`. */
function listDetails(shared, followedTrip, hasReadings) {
	const isApproximate = shared.isLocationApproximate && !followedTrip;
	return [
		shared.heartRate && !hasReadings && ['heartRate', 'Your latest heart rate'],
		shared.vitals && ['vitals', 'Your latest vitals'],
		(shared.location || followedTrip) && [
			'location',
			isApproximate ? 'Your area, about 2 km wide' : 'Where you are',
		],
		followedTrip && ['trips', `Your trip to ${followedTrip.destName}`],
	].filter(Boolean);
}

/** The user as `friend` sees them. It follows the server, so it ignores changes still unsent. */
export function FriendViewCard({ friend }) {
	const profile = useProfile();
	const status = useOwnStatus();
	const readings = useLatestReadings(profile.id).data?.readings;
	const trip = useActiveTrip();
	const isPauseQueued = useIsPauseQueued();

	const shared = profile.isSharingPaused && !isPauseQueued ? {} : friend.policy;
	const followedTrip = shared.trips && trip?.followerIds.includes(friend.id) ? trip : undefined;
	const details = listDetails(shared, followedTrip, Boolean(readings));

	return (
		<Card className="gap-1.5">
			<PersonSummary
				person={profile}
				name="You"
				status={status}
				isHeartRateShared={shared.heartRate && Boolean(readings)}
				heartRate={readings?.find(({ type }) => type === 'hr')}
			/>
			{details.map(([type, text]) => (
				<DetailLine key={type} {...SHARING_LABELS[type]} text={text} />
			))}
			{!shared.heartRate && details.length === 0 && (
				<DetailLine icon={EyeOff} iconColor="muted" text="No health data or location" />
			)}
		</Card>
	);
}
