import { use } from 'react';
import { G, Path } from 'react-native-svg';

import { projectPosition } from '@/lib/mapCamera';

import { Layer, ViewportContext } from './overlays';

const ANGLE_DEGREES = -14;
const TILE_SIZE = 576;
const BLOCK_SIZE = 48;

const buildStreetPath = (offsets) =>
	offsets.map((offset) => `M${offset} 0V${TILE_SIZE}M0 ${offset}H${TILE_SIZE}`).join('');

const STREETS = buildStreetPath(
	Array.from({ length: TILE_SIZE / BLOCK_SIZE }, (_, index) => index * BLOCK_SIZE),
);
const AVENUES = buildStreetPath([96, 384]);
const PARKS = 'M148 148h88v40h-88zM388 244h88v88h-88zM4 340h40v88h-40z';
const RIVER = 'M0 510C110 510 170 470 288 470S466 510 576 510';

/** Returns the indexes of the tiles that cover `radius` around `center` on one axis. */
function listTileIndexes(center, radius) {
	const first = Math.floor((center - radius) / TILE_SIZE);
	const last = Math.floor((center + radius) / TILE_SIZE);
	return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** One tile of streets, parks and a river, repeated. It is the same at every whole zoom level. */
export function StreetGrid({ colors }) {
	const { camera, origin, size } = use(ViewportContext);
	const wholeZoom = Math.floor(camera.zoom);
	const scale = 2 ** (camera.zoom - wholeZoom);
	const world = projectPosition(camera.center, { center: { lat: 0, lng: 0 }, zoom: wholeZoom });
	const angle = (ANGLE_DEGREES * Math.PI) / 180;
	const centerX = (world.x * Math.cos(angle) + world.y * Math.sin(angle)) % TILE_SIZE;
	const centerY = (world.y * Math.cos(angle) - world.x * Math.sin(angle)) % TILE_SIZE;
	const radius = Math.hypot(origin.x, Math.max(origin.y, size.height - origin.y)) / scale;

	const tileOffsets = listTileIndexes(centerX, radius).flatMap((column) =>
		listTileIndexes(centerY, radius).map(
			(row) => `${column * TILE_SIZE - centerX} ${row * TILE_SIZE - centerY}`,
		),
	);
	const transform = `translate(${origin.x} ${origin.y}) rotate(${ANGLE_DEGREES}) scale(${scale})`;
	return (
		<Layer>
			{tileOffsets.map((offset, index) => (
				<G key={index} transform={`${transform} translate(${offset})`}>
					<Path d={STREETS} stroke={colors.street} strokeWidth={2} />
					<Path
						d={RIVER}
						stroke={colors.water}
						strokeWidth={34}
						strokeLinecap="square"
						fill="none"
					/>
					<Path d={AVENUES} stroke={colors.street} strokeWidth={6} />
					<Path d={PARKS} fill={colors.park} />
				</G>
			))}
		</Layer>
	);
}
