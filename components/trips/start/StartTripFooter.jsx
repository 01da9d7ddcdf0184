import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import { mergeClassNames } from '@/lib/classNames';
import { isAtDestination } from '@/lib/destinations';
import { getErrorMessage } from '@/lib/errors';
import { formatTravelTime } from '@/lib/trips';
import { useTravelTimes } from '@/queries/trips';

/** The Start button with the estimate, under what it will do or why it cannot. */
export function StartTripFooter({ destination, mode, hasFollowers, startTrip, onStart }) {
	const position = useOwnPosition();
	const isOffline = useIsOffline();
	const durationMs = useTravelTimes(position, destination).data?.[mode];

	const isTooClose = isAtDestination(position, destination);
	const errorMessage = isTooClose
		? ERROR_MESSAGES.destination_too_close
		: startTrip.error && getErrorMessage(startTrip.error);
	const note = hasFollowers
		? 'Followers see your precise location until the trip ends.'
		: 'Choose at least one friend to follow your trip.';

	return (
		<>
			<Text
				role={errorMessage ? 'alert' : undefined}
				variant="caption"
				className={mergeClassNames('text-center', errorMessage && 'text-destructive')}
			>
				{errorMessage ?? note}
			</Text>
			<Button
				label={
					durationMs && !isTooClose ? `Start · about ${formatTravelTime(durationMs)}` : 'Start'
				}
				disabled={isOffline || isTooClose || !hasFollowers}
				isLoading={startTrip.isPending || startTrip.isSuccess}
				onPress={onStart}
			/>
		</>
	);
}
