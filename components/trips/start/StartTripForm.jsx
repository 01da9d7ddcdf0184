import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { TRAVEL_MODES } from '@/components/trips/travelModes';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccount } from '@/hooks/useAccount';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import { useAccountAction } from '@/hooks/usePreview';
import { isAtDestination, isSavedDestination, SAVED_DESTINATION_NAMES } from '@/lib/destinations';
import { showToast } from '@/lib/toast';

import { BackgroundLocationHint } from './BackgroundLocationHint';
import { DestinationPreview } from './DestinationPreview';
import { DestinationResults } from './DestinationResults';
import { DestinationSearchField } from './DestinationSearchField';
import { DestinationShortcuts } from './DestinationShortcuts';
import { FollowerPicker } from './FollowerPicker';
import { PinPicker } from './PinPicker';
import { StartTripFooter } from './StartTripFooter';
import { StartTripSheet } from './StartTripGate';

const MODE_OPTIONS = Object.entries(TRAVEL_MODES).map(([value, mode]) => ({ value, ...mode }));

/** Chooses a destination, a mode and followers among `friends`. `friendId` starts out chosen. */
export function StartTripForm({ friends, friendId, startTrip }) {
	const { adapters, trips } = useAccount();
	const position = useOwnPosition();
	const [searchText, setSearchText] = useState('');
	const [destination, setDestination] = useState(null);
	const [pinKind, setPinKind] = useState(null);
	const [mode, setMode] = useState(trips.store.getState().lastMode);
	const [chosenIds, setChosenIds] = useState(friendId ? [friendId] : []);

	const followerIds = friends
		.filter(({ id, policy }) => policy.trips && chosenIds.includes(id))
		.map(({ id }) => id);

	function changeSearchText(text) {
		setSearchText(text);
		setDestination(null);
	}

	function chooseDestination(newDestination) {
		Keyboard.dismiss();
		startTrip.reset();
		setSearchText(newDestination.name);
		setDestination(newDestination);
		setPinKind(null);
	}

	const saveDestination = useAccountAction((pin) => {
		trips.store.setState({ [pin.kind]: pin });
		showToast(`${pin.name} saved`);
	});

	function choosePin(pin) {
		if (isSavedDestination(pin)) saveDestination(pin);
		// Home is usually saved at home, where it cannot be the destination.
		if (isSavedDestination(pin) && isAtDestination(position, pin)) {
			changeSearchText('');
			setPinKind(null);
		} else {
			chooseDestination(pin);
		}
	}

	function removeSavedDestination() {
		trips.store.setState({ [pinKind]: null });
		showToast(`${SAVED_DESTINATION_NAMES[pinKind]} removed`);
		changeSearchText('');
		setPinKind(null);
	}

	function showStartedTrip() {
		adapters.haptics.playSuccess();
		router.dismissTo('/map');
	}

	if (pinKind) {
		return (
			<PinPicker
				kind={pinKind}
				initialName={destination && isSavedDestination(destination) ? '' : searchText}
				destination={destination}
				onChoose={choosePin}
				onRemove={removeSavedDestination}
				onCancel={() => setPinKind(null)}
			/>
		);
	}

	const footer = destination && (
		<StartTripFooter
			destination={destination}
			mode={mode}
			hasFollowers={followerIds.length > 0}
			startTrip={startTrip}
			onStart={() =>
				startTrip.mutate({ destination, mode, followerIds }, { onSuccess: showStartedTrip })
			}
		/>
	);
	return (
		<StartTripSheet footer={footer}>
			<DestinationSearchField value={searchText} onChangeText={changeSearchText} />
			<DestinationShortcuts onChoose={chooseDestination} onPickPin={setPinKind} />
			{destination ? (
				<>
					<DestinationPreview
						destination={destination}
						onMovePin={() => setPinKind(isSavedDestination(destination) ? destination.kind : 'pin')}
					/>
					<SegmentedControl
						label="Travel mode"
						options={MODE_OPTIONS}
						value={mode}
						onChange={setMode}
					/>
					<BackgroundLocationHint />
					<FollowerPicker
						friends={friends}
						followerIds={followerIds}
						firstId={friendId}
						setChosenIds={setChosenIds}
					/>
				</>
			) : (
				<DestinationResults
					searchText={searchText}
					onChoose={chooseDestination}
					onPickPin={() => setPinKind('pin')}
				/>
			)}
		</StartTripSheet>
	);
}
