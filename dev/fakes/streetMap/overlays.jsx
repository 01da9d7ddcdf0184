import { createContext, use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { getMetresPerPoint, projectPosition } from '@/lib/mapCamera';

/** Holds the map's `camera`, its `size`, and the `origin` at which the camera's centre is drawn. */
export const ViewportContext = createContext(null);

function projectToView(position, { camera, origin }) {
	const { x, y } = projectPosition(position, camera);
	return { x: origin.x + x, y: origin.y + y };
}

/** An SVG layer of the map's size that takes no touches. */
export function Layer({ children }) {
	const { width, height } = use(ViewportContext).size;
	return (
		<View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
			<Svg width={width} height={height}>
				{children}
			</Svg>
		</View>
	);
}

export function Marker({ position, anchorY = 0.5, label, zIndex, onPress, children }) {
	const { x, y } = projectToView(position, use(ViewportContext));
	const style = {
		position: 'absolute',
		zIndex,
		transform: [
			{ translateX: x },
			{ translateY: y },
			{ translateX: '-50%' },
			{ translateY: `${-100 * anchorY}%` },
		],
	};
	return onPress ? (
		<Pressable role="button" aria-label={label} style={style} onPress={onPress}>
			{children}
		</Pressable>
	) : (
		<View accessible role="img" aria-label={label} style={[style, { pointerEvents: 'none' }]}>
			{children}
		</View>
	);
}

export function Line({ points, color, isDashed = false }) {
	const viewport = use(ViewportContext);
	const coordinates = points.map((point) => {
		const { x, y } = projectToView(point, viewport);
		return `${x.toFixed(1)},${y.toFixed(1)}`;
	});
	return (
		<Layer>
			<Polyline
				testID={isDashed ? 'dashed-line' : 'solid-line'}
				points={coordinates.join(' ')}
				fill="none"
				stroke={color}
				strokeWidth={isDashed ? 4 : 5}
				strokeDasharray={isDashed ? '2 9' : undefined}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</Layer>
	);
}

export function Disc({ center, radiusM, color, fillColor }) {
	const viewport = use(ViewportContext);
	const { x, y } = projectToView(center, viewport);
	const radius = radiusM / getMetresPerPoint({ center, zoom: viewport.camera.zoom });
	return (
		<Layer>
			<Circle testID="disc" cx={x} cy={y} r={radius} stroke={color} fill={fillColor} />
		</Layer>
	);
}
