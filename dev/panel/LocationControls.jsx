import axios from 'axios';
import { useStore } from 'zustand';

import { showErrorToast, showToast } from '@/lib/toast';
import { TOKENS_KEY } from '@/stores/session';

import { PanelButton, PanelSection } from './controls';
import { HOME_POSITION } from '../fakes/location';

// About 200 m each, at the latitude of `HOME_POSITION`.
const MOVES = {
	North: { lat: 0.0018, lng: 0 },
	East: { lat: 0, lng: 0.0025 },
	South: { lat: -0.0018, lng: 0 },
	West: { lat: 0, lng: -0.0025 },
};
const PERMISSION_LABELS = {
	undetermined: 'Not asked',
	denied: 'Denied',
	whileUsing: 'While using',
	always: 'Always',
};
const TRIP_STEP_COUNT = 20;

async function fetchActiveTrip({ secureStorage, serverUrl }) {
	const tokens = JSON.parse(await secureStorage.getItem(TOKENS_KEY));
	if (!tokens) return undefined;
	const headers = { Authorization: `Bearer ${tokens.accessToken}` };
	return (await axios.get(`${serverUrl}/api/me/trip`, { headers })).data.trip;
}

/** Returns positions from `start` to the destination of `trip`, with one turn halfway. */
function buildTripPath(start, { destLat, destLng }) {
	return Array.from({ length: TRIP_STEP_COUNT }, (_, index) => {
		const progress = (2 * (index + 1)) / TRIP_STEP_COUNT;
		return {
			lat: start.lat + (destLat - start.lat) * Math.min(1, progress),
			lng: start.lng + (destLng - start.lng) * Math.max(0, progress - 1),
		};
	});
}

export function LocationControls({ fakes }) {
	const { location } = fakes;
	const { permission, position, updateMode } = useStore(location.store);
	const { isPlaying } = useStore(location.playbackStore);

	async function playTrip() {
		const trip = await fetchActiveTrip(fakes);
		if (trip) location.playPath(buildTripPath(position, trip));
		else showToast('Share a trip first');
	}

	return (
		<>
			<PanelSection title={`Location: ${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`}>
				{Object.entries(MOVES).map(([direction, { lat, lng }]) => (
					<PanelButton
						key={direction}
						label={direction}
						onPress={() => location.moveTo({ lat: position.lat + lat, lng: position.lng + lng })}
					/>
				))}
				<PanelButton label="Back to the start" onPress={() => location.moveTo(HOME_POSITION)} />
				{isPlaying ? (
					<PanelButton label="Stop moving" onPress={() => location.playPath([])} />
				) : (
					<PanelButton label="Play the trip" onPress={() => playTrip().catch(showErrorToast)} />
				)}
			</PanelSection>
			<PanelSection title={`Location permission (background updates: ${updateMode ?? 'off'})`}>
				{Object.entries(PERMISSION_LABELS).map(([value, label]) => (
					<PanelButton
						key={value}
						label={label}
						variant={value === permission ? 'primary' : 'secondary'}
						onPress={() => location.setPermission(value)}
					/>
				))}
			</PanelSection>
		</>
	);
}
