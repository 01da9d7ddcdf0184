import { useMemo, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import { clusterFriends, getFocusCamera } from '@/lib/mapFocus';
import { useActiveTrip } from '@/queries/trips';

import { ApproximateAreas } from './ApproximateAreas';
import { BaseMap } from './BaseMap';
import { FriendPin } from './FriendPin';
import { DotMarker } from './markers';
import { TripRoute } from './TripRoute';

// More chips than this would cover the map. Friends on a trip always have one.
const MAX_CHIP_COUNT = 6;
// Left out of the fitted width, so that no pin lies beneath the map's buttons.
const CONTROLS_WIDTH = 64;

/** Returns the same object while `camera` has the same values: the map moves for each new one. */
function useStableCamera(camera) {
	const { center: { lat, lng } = {}, zoom } = camera ?? {};
	return useMemo(
		() => (zoom === undefined ? null : { center: { lat, lng }, zoom }),
		[lat, lng, zoom],
	);
}

/**
 * The pins and trips of the user and of `friends`, who all have a location. The camera follows
 * `focus` until the user moves the map, and again once `focus` is a new object. It fits its
 * subject into `fitHeight` of the map's `size`.
 */
export function FriendsMap({
	friends,
	hasPins,
	focus,
	selectedId,
	size,
	fitHeight,
	insetTop,
	insetBottom,
	onFocusChange,
}) {
	const { userId } = useAccount();
	const user = { location: useOwnPosition(), trip: useActiveTrip() };
	const [gesture, setGesture] = useState(null);

	const scene = { friends, user, size: { width: size.width - CONTROLS_WIDTH, height: fitHeight } };
	const gestureCamera = gesture?.focus === focus ? gesture.camera : null;
	const followedCamera = useStableCamera(gestureCamera ? null : getFocusCamera(focus, scene));
	const camera = gestureCamera ?? followedCamera;
	const clusters = hasPins ? clusterFriends(friends, { camera, size, selectedId }) : [];

	/** Zooms in on a cluster. If that would not separate it, selects one of `members`. */
	function focusCluster(members) {
		const friendIds = members.map(({ id }) => id);
		const clusterFocus = { kind: 'friends', friendIds };
		const clusterCamera = getFocusCamera(clusterFocus, scene);
		const isSeparable = clusterFriends(members, { camera: clusterCamera, size }).length > 1;
		const nextId = friendIds.find((id) => id !== selectedId) ?? selectedId;
		onFocusChange(isSeparable ? clusterFocus : { kind: 'friends', friendIds: [nextId] });
	}

	return (
		<BaseMap
			camera={followedCamera}
			insetTop={insetTop}
			insetBottom={insetBottom}
			onGesture={(newCamera) => setGesture({ focus, camera: newCamera })}
		>
			<ApproximateAreas friends={clusters.flat()} />
			{user.trip && <TripRoute ownerId={userId} trip={user.trip} location={user.location} />}
			{friends.map(
				({ id, location, trip }) =>
					trip && <TripRoute key={trip.id} ownerId={id} trip={trip} location={location} />,
			)}
			{user.location && <DotMarker position={user.location} label="Your location" hasHalo />}
			{clusters.map((members) => (
				<FriendPin
					key={members[0].id}
					friend={members[0]}
					otherCount={members.length - 1}
					isSelected={members[0].id === selectedId}
					hasRoomForChip={clusters.length <= MAX_CHIP_COUNT}
					onPress={() => focusCluster(members)}
				/>
			))}
		</BaseMap>
	);
}
