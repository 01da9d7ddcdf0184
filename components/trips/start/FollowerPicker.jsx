import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useExtendSharing } from '@/queries/sharing';

const COLLAPSED_ROW_COUNT = 8;

function FollowerRow({ friend, isChosen, onChange }) {
	const extendSharing = useExtendSharing(friend.id);
	const { displayName, policy } = friend;
	const rowProps = { title: displayName, leading: <Avatar person={friend} size={36} /> };

	if (!policy.trips) {
		const allowButton = (
			<Button
				variant="link"
				size="small"
				label="Allow trips"
				aria-label={`Allow trips for ${displayName}`}
				className="-my-1 px-0"
				isLoading={extendSharing.isPending}
				onPress={() => extendSharing.mutate({ trips: true }, { onSuccess: () => onChange(true) })}
			/>
		);
		return <ListRow {...rowProps} trailing={allowButton} />;
	}

	const isUsuallyApproximate = isChosen && policy.location && policy.isLocationApproximate;
	return (
		<ListRow
			{...rowProps}
			role="checkbox"
			aria-checked={isChosen}
			description={isUsuallyApproximate && 'Precise, not approximate, on this trip'}
			trailing={
				<Icon
					icon={isChosen ? CircleCheck : Circle}
					color={isChosen ? 'tint' : 'muted'}
					size={24}
				/>
			}
			onPress={() => onChange(!isChosen)}
		/>
	);
}

/** Lists `friends`: `firstId`, then those who may follow trips, then the rest. */
export function FollowerPicker({ friends, followerIds, firstId, setChosenIds }) {
	const [isExpanded, setIsExpanded] = useState(false);
	// Taken once, so that a row stays in position after "Allow trips".
	const [initiallyAllowedIds] = useState(
		() => new Set(friends.filter(({ policy }) => policy.trips).map(({ id }) => id)),
	);

	const getRank = ({ id }) => (id === firstId ? 2 : Number(initiallyAllowedIds.has(id)));
	const rankedFriends = [...friends].sort((first, second) => getRank(second) - getRank(first));
	const listedFriends = rankedFriends.filter(
		({ id }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || followerIds.includes(id),
	);

	function setIsChosen(friendId, isChosen) {
		setChosenIds((ids) => (isChosen ? [...ids, friendId] : ids.filter((id) => id !== friendId)));
	}

	return (
		<Section title="Who can follow">
			<List>
				{listedFriends.map((friend) => (
					<FollowerRow
						key={friend.id}
						friend={friend}
						isChosen={followerIds.includes(friend.id)}
						onChange={(isChosen) => setIsChosen(friend.id, isChosen)}
					/>
				))}
				{listedFriends.length < friends.length && (
					<Button
						variant="link"
						label={`Show all ${friends.length} friends`}
						onPress={() => setIsExpanded(true)}
					/>
				)}
			</List>
		</Section>
	);
}
