import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { Header } from '@/components/ui/Header';
import { List, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SHARING_TYPES } from '@/constants/sharing';
import { RETENTION_DAYS } from '@/constants/time';
import { useRestrictSharing, useSharePolicy } from '@/queries/sharing';

import { FriendViewCard } from './FriendViewCard';
import { PauseBanner } from './PauseBanner';
import { OFFLINE_SHARING_MESSAGE } from './sharingLabels';
import { SharingSwitch } from './SharingSwitch';

const STOP_ALL_CHANGE = Object.fromEntries(SHARING_TYPES.map((type) => [type, false]));

function describeRules({ displayName, historyDays }) {
	const historyWindow =
		historyDays === RETENTION_DAYS
			? `${historyDays} days`
			: `${historyDays} days, or ${RETENTION_DAYS} if either of you has Plus`;
	return `Changes apply right away. With heart rate or vitals on, ${displayName} can look back ${historyWindow}. They aren’t told when you stop, but may be when you restart.`;
}

export function SharingControls({ friend }) {
	const { policy } = useSharePolicy(friend);
	const restrictSharing = useRestrictSharing(friend.id);

	return (
		<Screen
			offlineMessage={OFFLINE_SHARING_MESSAGE}
			header={
				<>
					<Header title={`Sharing with ${friend.displayName}`} />
					<PauseBanner />
				</>
			}
		>
			<Section title={`What ${friend.displayName} sees right now`}>
				<FriendViewCard friend={friend} />
			</Section>
			<Section title="You share" note={describeRules(friend)}>
				<List>
					{SHARING_TYPES.map((type) => (
						<SharingSwitch key={type} friend={friend} type={type} />
					))}
				</List>
				{policy.location && <LocationPermissionBanner />}
			</Section>
			{SHARING_TYPES.some((type) => policy[type]) && (
				<Section>
					<List>
						<ListRow
							isDestructive
							title="Stop sharing everything"
							onPress={() => restrictSharing.mutate(STOP_ALL_CHANGE)}
						/>
					</List>
				</Section>
			)}
		</Screen>
	);
}
