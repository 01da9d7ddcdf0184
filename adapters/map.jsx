import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import GoogleMap, {
	Circle,
	Marker as GoogleMarker,
	Polyline,
	PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MAP_COLORS } from '@/constants/mapColors';
import { getDistanceM } from '@/lib/geo';
import { getMetresPerPoint } from '@/lib/mapCamera';

const CAMERA_ANIMATION_MS = 400;
const MARKER_TRACKING_MS = 600;
const DASH_LENGTH = 6;
const MAX_DASH_COUNT = 500;

const CameraContext = createContext(null);

const convertToCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const convertToPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function convertCamera({ center, zoom }) {
	return { center: convertToCoordinate(center), zoom, heading: 0, pitch: 0 };
}

function buildMapStyle({ land, street, park, water, label }) {
	const hidden = [{ visibility: 'off' }];
	return [
		{ elementType: 'geometry', stylers: [{ color: land }] },
		{ elementType: 'labels.icon', stylers: hidden },
		{ elementType: 'labels.text.fill', stylers: [{ color: label }] },
		{ elementType: 'labels.text.stroke', stylers: [{ color: land }] },
		{ featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: label }] },
		{ featureType: 'administrative.land_parcel', stylers: hidden },
		{ featureType: 'poi', elementType: 'labels', stylers: hidden },
		{ featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
		{ featureType: 'road', elementType: 'geometry', stylers: [{ color: street }] },
		{ featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
	];
}

const MAP_STYLES = { dark: buildMapStyle(MAP_COLORS.dark), light: buildMapStyle(MAP_COLORS.light) };

/**
 * Fills its parent, and moves to `camera` whenever that is a new object. `onGesture` receives the
 * camera after the user has moved the map, and `camera` can then be null to leave it there.
 * The camera's centre and Google's attribution stay between `insetTop` and `insetBottom`.
 */
function MapView({
	camera,
	scheme,
	insetTop = 0,
	insetBottom = 0,
	isInteractive = true,
	onPress,
	onGesture,
	children,
}) {
	const mapRef = useRef(null);
	const [isReady, setIsReady] = useState(false);
	const [initialCamera] = useState(() => convertCamera(camera));
	const [restingCamera, setRestingCamera] = useState(camera);
	const isMotionReduced = useReducedMotion();

	useEffect(() => {
		if (!isReady || !camera) return;
		if (isMotionReduced) mapRef.current.setCamera(convertCamera(camera));
		else mapRef.current.animateCamera(convertCamera(camera), { duration: CAMERA_ANIMATION_MS });
	}, [camera, isMotionReduced, isReady]);

	async function reportCamera(isGesture) {
		const { center, zoom } = await mapRef.current.getCamera();
		const newCamera = { center: convertToPosition(center), zoom };
		setRestingCamera(newCamera);
		if (isGesture) onGesture?.(newCamera);
	}

	function handlePress({ nativeEvent }) {
		if (nativeEvent.action !== 'marker-press') onPress?.(convertToPosition(nativeEvent.coordinate));
	}

	return (
		<CameraContext value={restingCamera}>
			<GoogleMap
				ref={mapRef}
				provider={PROVIDER_GOOGLE}
				style={StyleSheet.absoluteFill}
				customMapStyle={MAP_STYLES[scheme]}
				userInterfaceStyle={scheme}
				initialCamera={initialCamera}
				// On Android, setting the padding of a map that is not ready throws.
				mapPadding={isReady ? { top: insetTop, bottom: insetBottom, left: 0, right: 0 } : undefined}
				scrollEnabled={isInteractive}
				zoomEnabled={isInteractive}
				rotateEnabled={false}
				pitchEnabled={false}
				toolbarEnabled={false}
				moveOnMarkerPress={false}
				showsIndoors={false}
				onMapReady={() => setIsReady(true)}
				onPress={handlePress}
				onRegionChangeComplete={(region, { isGesture }) =>
					reportCamera(isGesture).catch(console.warn)
				}
			>
				{children}
			</GoogleMap>
		</CameraContext>
	);
}

/**
 * Draws `children` at `position`, which is `anchorY` of the way down their height. Google Maps
 * draws a snapshot of them, and renews it only for a moment after `appearanceKey` changes.
 */
function Marker({ position, anchorY = 0.5, appearanceKey, label, zIndex, onPress, children }) {
	const [snapshotKey, setSnapshotKey] = useState(null);

	useEffect(() => {
		const timer = setTimeout(() => setSnapshotKey(appearanceKey), MARKER_TRACKING_MS);
		return () => clearTimeout(timer);
	}, [appearanceKey]);

	return (
		<GoogleMarker
			coordinate={convertToCoordinate(position)}
			anchor={{ x: 0.5, y: anchorY }}
			tracksViewChanges={snapshotKey !== appearanceKey}
			accessibilityLabel={label}
			zIndex={zIndex}
			onPress={onPress}
		>
			{/* The marker takes its size from one native child, which view flattening would remove. */}
			<View collapsable={false}>{children}</View>
		</GoogleMarker>
	);
}

/** Android takes the dash length in pixels. iOS takes it in metres, and allocates every dash. */
function getDashLength(points, camera) {
	if (Platform.OS === 'android') return 3 * DASH_LENGTH;
	const minLengthM = getDistanceM(points[0], points.at(-1)) / MAX_DASH_COUNT;
	return Math.max(minLengthM, DASH_LENGTH * getMetresPerPoint(camera));
}

function Line({ points, color, isDashed = false }) {
	const camera = use(CameraContext);
	const coordinates = useMemo(() => points.map(convertToCoordinate), [points]);
	const dashLength = isDashed && getDashLength(points, camera);
	return (
		<Polyline
			coordinates={coordinates}
			strokeColor={color}
			strokeWidth={isDashed ? 4 : 5}
			lineDashPattern={isDashed ? [dashLength, dashLength] : undefined}
			geodesic={isDashed}
		/>
	);
}

function Disc({ center, radiusM, color, fillColor }) {
	return (
		<Circle
			center={convertToCoordinate(center)}
			radius={radiusM}
			strokeColor={color}
			strokeWidth={1}
			fillColor={fillColor}
		/>
	);
}

export const map = { MapView, Marker, Line, Disc };
