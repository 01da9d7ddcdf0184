import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatFollowers, formatSilence } from '@/lib/trips';
import { useCircle } from '@/queries/circle';
import { useFinishTrip } from '@/queries/trips';

import { TRAVEL_MODES } from './travelModes';
import { TripHeadline } from './TripHeadline';

/** The user's own `trip`: its ETA, its followers, and the two ways to finish it. */
export function OwnTripSummary({ trip }) {
	const now = useNow();
	const finishTrip = useFinishTrip(trip.id);
	const [stateToConfirm, setStateToConfirm] = useState(null);
	const { data: followerNames = [] } = useCircle((friends) =>
		friends.filter(({ id }) => trip.followerIds.includes(id)).map((friend) => friend.displayName),
	);
	const silence = formatSilence(trip, now);

	const closeDialog = () => setStateToConfirm(null);
	function confirmFinish() {
		closeDialog();
		finishTrip.mutate(stateToConfirm);
	}

	return (
		<View className="gap-2">
			<View className="flex-row items-center gap-2.5">
				<IconTile icon={TRAVEL_MODES[trip.mode].icon} size={36} />
				<TripHeadline
					trip={trip}
					now={now}
					title={`To ${trip.destName}`}
					subtitle={formatFollowers(followerNames)}
					isCompact
				/>
			</View>
			{silence && (
				<Text variant="caption" className="font-semibold text-warning">
					{silence}
				</Text>
			)}
			<View className="flex-row gap-2.5">
				<Button
					variant="secondary"
					size="small"
					label="I’m here"
					className="flex-1"
					onPress={() => setStateToConfirm('arrived')}
				/>
				<Button
					variant="destructive"
					size="small"
					label="End trip"
					className="flex-1"
					onPress={() => setStateToConfirm('ended')}
				/>
			</View>
			<Dialog
				isOpen={stateToConfirm === 'arrived'}
				onClose={closeDialog}
				title={`Arrived at ${trip.destName}?`}
				message="We’ll tell your followers that you got there, and end the trip."
				cancelLabel="Not yet"
			>
				<Button label="I’ve arrived" onPress={confirmFinish} />
			</Dialog>
			<ConfirmDialog
				isOpen={stateToConfirm === 'ended'}
				onClose={closeDialog}
				title="End this trip?"
				message="We’ll tell your followers that you stopped sharing it."
				cancelLabel="Keep sharing"
				confirmLabel="Stop sharing"
				onConfirm={confirmFinish}
			/>
		</View>
	);
}
