import { View } from 'react-native';

import { PersonSummary } from '@/components/circle/PersonSummary';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { mergeClassNames } from '@/lib/classNames';
import { getOwnHistoryDays } from '@/lib/readings';
import { useProfile } from '@/queries/profile';
import { useLatestReadings } from '@/queries/readings';
import { useIsPausedOnServer } from '@/queries/sharingPause';
import { useOwnStatus } from '@/queries/status';
import { useActiveTrip } from '@/queries/trips';

import { SHARING_LABELS } from './sharingLabels';

function DetailLabel({ type, isShared = true, text }) {
	const { icon, iconColor } = SHARING_LABELS[type];
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			<Icon icon={icon} color={isShared ? iconColor : 'muted'} size={14} />
			<Text variant="caption" className={mergeClassNames('shrink', isShared && 'text-foreground')}>
				{text}
			</Text>
		</View>
	);
}

function describeLocation({ location, isLocationApproximate }, isFollowingTrip) {
	if (!location && !isFollowingTrip) return 'No location';
	return isLocationApproximate && !isFollowingTrip ? 'Approximate area' : 'Precise location';
}

/**
 * The user as `friend` sees them. It follows the server, so it ignores changes still unsent.
 * Vitals and location always have a label, so that a response does not move the switches below.
 */
export function FriendViewCard({ friend }) {
	const profile = useProfile();
	const status = useOwnStatus();
	const { data: latest, isError } = useLatestReadings(profile.id);
	const trip = useActiveTrip();
	const shared = useIsPausedOnServer() ? {} : friend.policy;
	const isFollowingTrip = Boolean(shared.trips && trip?.followerIds.includes(friend.id));
	const heartRate = latest?.readings.find(({ type }) => type === 'hr');
	// A friend with Plus can see a reading that is too old for the user's own history window.
	const hasLongerWindow = friend.historyDays > getOwnHistoryDays(profile);
	const isHeartRateUnknown = latest ? !heartRate && hasLongerWindow : isError;

	return (
		<Card className="gap-3 pb-2.5">
			<PersonSummary
				person={profile}
				name="You"
				status={status}
				isHeartRateShared={shared.heartRate && Boolean(latest) && !isHeartRateUnknown}
				heartRate={heartRate}
			/>
			<View className="flex-row flex-wrap gap-x-4 gap-y-1.5 border-t border-border pt-2.5">
				{shared.heartRate && isHeartRateUnknown && (
					<DetailLabel type="heartRate" text="Latest heart rate" />
				)}
				<DetailLabel
					type="vitals"
					isShared={Boolean(shared.vitals)}
					text={shared.vitals ? 'Latest vitals' : 'No vitals'}
				/>
				<DetailLabel
					type="location"
					isShared={shared.location || isFollowingTrip}
					text={describeLocation(shared, isFollowingTrip)}
				/>
				{isFollowingTrip && <DetailLabel type="trips" text={`Trip to ${trip.destName}`} />}
			</View>
		</Card>
	);
}
