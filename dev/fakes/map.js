import { Disc, Line, Marker } from './streetMap/overlays';
import { StreetMap } from './streetMap/StreetMap';

export function createFakeMap() {
	return { MapView: StreetMap, Marker, Line, Disc };
}
