import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAP_COLORS } from '@/constants/mapColors';
import { MIN_ZOOM, unprojectOffset } from '@/lib/mapCamera';

import { ViewportContext } from './overlays';
import { StreetGrid } from './StreetGrid';

const MAX_ZOOM = 19;
const MAX_TAP_DISTANCE = 6;
const WHEEL_DELTA_PER_ZOOM = 300;

const clampZoom = (zoom) => Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));

/** Returns the midpoint of the first two touches and the distance between them. */
function measureTouches({ touches: [first, second = first] }) {
	return {
		x: (first.pageX + second.pageX) / 2,
		y: (first.pageY + second.pageY) / 2,
		spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
	};
}

/** Stands in for the Google map: a street grid with pan, pinch, wheel zoom and taps. */
export function StreetMap({
	camera: requestedCamera,
	scheme,
	insetTop = 0,
	insetBottom = 0,
	isInteractive = true,
	onPress,
	onGesture,
	children,
}) {
	const [size, setSize] = useState(useWindowDimensions());
	const [userMove, setUserMove] = useState(null);
	const gesture = useRef(null);

	const isMovedByUser = !requestedCamera || userMove?.from === requestedCamera;
	const camera = isMovedByUser ? userMove.to : requestedCamera;
	const origin = { x: size.width / 2, y: (insetTop + size.height - insetBottom) / 2 };
	const moveCamera = (to) => setUserMove({ from: requestedCamera, to });

	function startGesture({ nativeEvent }) {
		gesture.current = {
			camera,
			touches: measureTouches(nativeEvent),
			offset: { x: nativeEvent.locationX - origin.x, y: nativeEvent.locationY - origin.y },
			isTap: nativeEvent.touches.length === 1,
		};
	}

	function continueGesture({ nativeEvent }) {
		const start = gesture.current;
		const { x, y, spread } = measureTouches(nativeEvent);
		const shift = { x: start.touches.x - x, y: start.touches.y - y };
		const scale = spread > 0 && start.touches.spread > 0 ? spread / start.touches.spread : 1;
		start.isTap &&= Math.hypot(shift.x, shift.y) <= MAX_TAP_DISTANCE;
		moveCamera({
			center: unprojectOffset(shift, start.camera),
			zoom: clampZoom(start.camera.zoom + Math.log2(scale)),
		});
	}

	function finishGesture() {
		const { isTap, offset } = gesture.current;
		if (isTap) onPress?.(unprojectOffset(offset, camera));
		else onGesture?.(camera);
	}

	function zoomByWheel({ deltaY }) {
		const zoomedCamera = {
			...camera,
			zoom: clampZoom(camera.zoom - deltaY / WHEEL_DELTA_PER_ZOOM),
		};
		moveCamera(zoomedCamera);
		onGesture?.(zoomedCamera);
	}

	return (
		<View
			style={[
				StyleSheet.absoluteFill,
				{ overflow: 'hidden', userSelect: 'none', backgroundColor: MAP_COLORS[scheme].land },
			]}
			onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
		>
			<ViewportContext value={{ camera, origin, size }}>
				<StreetGrid colors={MAP_COLORS[scheme]} />
				{isInteractive && (
					<View
						testID="street-map"
						style={StyleSheet.absoluteFill}
						onStartShouldSetResponder={() => true}
						onResponderStart={startGesture}
						onResponderMove={continueGesture}
						onResponderRelease={finishGesture}
						onWheel={zoomByWheel}
					/>
				)}
				{children}
			</ViewportContext>
		</View>
	);
}
