import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BaseMap } from '@/components/map/BaseMap';
import { DestinationMarker, DotMarker } from '@/components/map/markers';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import { useZodForm } from '@/hooks/useZodForm';
import { SAVED_DESTINATION_NAMES } from '@/lib/destinations';
import { STREET_ZOOM, WORLD_CAMERA } from '@/lib/mapCamera';
import { isBlank } from '@/lib/text';
import { pinFormSchema } from '@/schemas/pin';

import { StartTripSheet } from './StartTripGate';

// The name appears in notifications, which must not carry coordinates.
const DEFAULT_PIN_NAME = 'Pinned spot';

function PinPickerHeader({ title, onCancel }) {
	return (
		<View className="min-h-[56px] flex-row items-center">
			<View className="flex-1 items-start">
				<Button variant="link" size="small" label="Cancel" onPress={onCancel} />
			</View>
			<Text role="heading" variant="heading">
				{title}
			</Text>
			<View className="flex-1" />
		</View>
	);
}

/**
 * Chooses a destination of `kind` ("pin", "home" or "work") on a map, starting at `destination`.
 * `onRemove` deletes the saved Home or Work.
 */
export function PinPicker({ kind, initialName, destination, onChoose, onRemove, onCancel }) {
	const isSaved = useStore(useAccount().trips.store, (saved) => Boolean(saved[kind]));
	const position = useOwnPosition();
	const savedName = SAVED_DESTINATION_NAMES[kind];
	const [pin, setPin] = useState(destination ?? (savedName ? position : null));
	const [camera] = useState(() => {
		const center = destination ?? position;
		return center ? { center, zoom: STREET_ZOOM } : WORLD_CAMERA;
	});
	const { control, handleSubmit } = useZodForm(pinFormSchema, { name: savedName ?? initialName });
	useAndroidBack(onCancel);

	const submitPin = handleSubmit(({ name }) => {
		onChoose({ kind, name: isBlank(name) ? DEFAULT_PIN_NAME : name, lat: pin.lat, lng: pin.lng });
	});

	const footer = (
		<>
			{savedName ? (
				<Text variant="caption" className="text-center">
					Stays on this phone until you share a trip there.
				</Text>
			) : (
				<TextField
					control={control}
					name="name"
					label="Name your followers will see"
					placeholder={DEFAULT_PIN_NAME}
					returnKeyType="done"
				/>
			)}
			<Button
				label={savedName ? `Save as ${savedName}` : 'Use this spot'}
				disabled={!pin}
				onPress={submitPin}
			/>
			{isSaved && <Button variant="destructive" label={`Remove ${savedName}`} onPress={onRemove} />}
		</>
	);
	return (
		<StartTripSheet
			isScrollable={false}
			header={
				<PinPickerHeader
					title={savedName ? `Set ${savedName}` : 'Drop a pin'}
					onCancel={onCancel}
				/>
			}
			footer={footer}
		>
			<BaseMap camera={camera} onPress={setPin}>
				{position && <DotMarker position={position} label="Your location" hasHalo />}
				{pin && <DestinationMarker position={pin} label="Your pin" />}
			</BaseMap>
			<View className="pointer-events-none mt-2.5 self-center rounded-full border border-border bg-background px-3.5 py-2">
				<Text role="status" variant="caption" className="font-semibold text-foreground">
					{pin ? 'Tap the map to move the pin' : 'Tap the map to drop a pin'}
				</Text>
			</View>
		</StartTripSheet>
	);
}
