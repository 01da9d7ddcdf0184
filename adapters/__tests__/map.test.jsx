import { act, fireEvent, render, screen } from '@testing-library/react-native';
import GoogleMap, { Marker as GoogleMarker } from 'react-native-maps';

import { map } from '@/adapters/map';

const CAMERA = { center: { lat: 43.65, lng: -79.38 }, zoom: 14 };
const NATIVE_CAMERA = {
	center: { latitude: 48.85, longitude: 2.35 },
	zoom: 11,
	heading: 0,
	pitch: 0,
};

const mockHandle = { animateCamera: jest.fn(), getCamera: async () => NATIVE_CAMERA };

jest.mock('react-native-maps', () => {
	const { useImperativeHandle } = require('react');
	function MockMap({ ref, children }) {
		useImperativeHandle(ref, () => mockHandle);
		return children;
	}
	return { __esModule: true, default: MockMap, Marker: () => null, PROVIDER_GOOGLE: 'google' };
});

const getGoogleMap = () => screen.UNSAFE_getByType(GoogleMap);

describe('MapView', () => {
	const renderMap = (props) => render(<map.MapView camera={CAMERA} scheme="dark" {...props} />);

	test('pads the attribution above the sheet only once the map is ready', () => {
		renderMap({ insetBottom: 268 });
		expect(getGoogleMap().props.mapPadding).toBeUndefined();

		fireEvent(getGoogleMap(), 'mapReady');

		expect(getGoogleMap().props.mapPadding.bottom).toBe(268);
	});

	test('animates to a new camera', () => {
		renderMap();
		fireEvent(getGoogleMap(), 'mapReady');

		screen.rerender(<map.MapView camera={{ center: { lat: 48.85, lng: 2.35 }, zoom: 11 }} />);

		expect(mockHandle.animateCamera).toHaveBeenLastCalledWith(NATIVE_CAMERA, expect.anything());
	});

	test.each([
		[true, [[{ center: { lat: 48.85, lng: 2.35 }, zoom: 11 }]]],
		[false, []],
	])(
		'after a move with isGesture %s, the calls of onGesture are %j',
		async (isGesture, expected) => {
			const onGesture = jest.fn();
			renderMap({ onGesture });

			await act(() => getGoogleMap().props.onRegionChangeComplete({}, { isGesture }));

			expect(onGesture.mock.calls).toEqual(expected);
		},
	);
});

describe('Marker', () => {
	const buildMarker = (appearanceKey) => (
		<map.Marker position={CAMERA.center} appearanceKey={appearanceKey} />
	);
	const isTracking = () => screen.UNSAFE_getByType(GoogleMarker).props.tracksViewChanges;

	beforeEach(() => {
		jest.useFakeTimers();
		render(buildMarker('12 min'));
		act(() => jest.runOnlyPendingTimers());
	});
	afterEach(() => jest.useRealTimers());

	test('stops tracking its view once it is drawn', () => {
		expect(isTracking()).toBe(false);
	});

	test('tracks its view again when its appearance changes', () => {
		screen.rerender(buildMarker('11 min'));

		expect(isTracking()).toBe(true);
	});
});
