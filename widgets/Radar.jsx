import { OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { getBearing } from '@/lib/geo';

import { buildSvg } from './icons';
import { Avatar, Label } from './parts';

const PIN_SIZE = 24;
const HALO_RADIUS = 17;
const INNER_RING_RADIUS = 22;

/**
 * Gives each pin a ring of its own, nearest first, so that 1 km and 300 km both fit. Without
 * `position`, the first pin is the centre.
 */
function placePins(pins, position, size) {
	const center = size / 2;
	const origin = position ?? pins[0].coordinates;
	const ringCount = position ? pins.length : pins.length - 1;
	const outerRadius = center - HALO_RADIUS;
	const ringGap = ringCount > 1 ? (outerRadius - INNER_RING_RADIUS) / (ringCount - 1) : 0;

	return pins.map((pin, index) => {
		const isCenter = !position && index === 0;
		const radius = isCenter ? 0 : outerRadius - (pins.length - 1 - index) * ringGap;
		const angle = (getBearing(origin, pin.coordinates) * Math.PI) / 180;
		const x = center + radius * Math.sin(angle);
		const y = center - radius * Math.cos(angle);
		return { pin, radius, x, y };
	});
}

function buildBackgroundSvg({ placements, hasPosition, size, colors }) {
	const center = size / 2;
	const buildCircle = (radius, attributes, { x = center, y = center } = {}) =>
		`<circle cx="${x}" cy="${y}" r="${radius}" ${attributes}/>`;
	const halos = placements
		.filter(({ pin }) => pin.isApproximate)
		.map((placement) =>
			buildCircle(HALO_RADIUS, `fill="${placement.pin.person.color}" opacity="0.35"`, placement),
		);
	const shapes = [
		buildCircle(center, `fill="${colors.card}"`),
		`<path d="M${center} 15V${size}M0 ${center}H${size}" stroke="${colors.border}"/>`,
		...placements.map(({ radius }) => buildCircle(radius, `fill="none" stroke="${colors.border}"`)),
		...halos,
		hasPosition
			? buildCircle(5, `fill="${colors.primary}" stroke="${colors.white}" stroke-width="2"`)
			: '',
	];
	return buildSvg(size, shapes.join(''));
}

/** Plots `pins` by their bearing, with north at the top. A widget cannot host a map. */
export function Radar({ pins, position, size, colors }) {
	const placements = placePins(pins, position, size);
	const svg = buildBackgroundSvg({ placements, hasPosition: Boolean(position), size, colors });
	return (
		<OverlapWidget style={{ width: size, height: size }}>
			<SvgWidget svg={svg} style={{ width: size, height: size }} />
			<Label
				text="N"
				size={9}
				weight="semibold"
				color={colors.muted}
				style={{ width: size, marginTop: 2, textAlign: 'center' }}
			/>
			{placements.map(({ pin, x, y }) => (
				<Avatar
					key={pin.person.id}
					person={pin.person}
					size={PIN_SIZE}
					colors={colors}
					style={{
						marginLeft: x - PIN_SIZE / 2,
						marginTop: y - PIN_SIZE / 2,
						borderWidth: 1.5,
						borderColor: colors.white,
					}}
				/>
			))}
		</OverlapWidget>
	);
}
