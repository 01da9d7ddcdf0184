import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
	...jest.requireActual('expo-font'),
	useFonts: () => [true, null],
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({
	...jest.requireActual('expo-linking'),
	createURL: (path) => `nearbeat://${path.replace(/^\//, '')}`,
	getLinkingURL: () => 'nearbeat://',
}));
jest.mock('socket.io-client', () => ({ io: require('./fakeServer').createFakeSocket }));
jest.mock('@/routeContext', () => ({
	routeContext: require('expo-router/build/testing-library/mock-config').getMockContext('./app'),
}));

// FlashList draws nothing until it has measured its views.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: () => screenLayout,
		measureFirstChildLayout: () => screenLayout,
		measureItemLayout: () => ({ ...screenLayout, height: 80 }),
	};
});

jest.mock('@gorhom/bottom-sheet', () => ({
	__esModule: true,
	...require('@gorhom/bottom-sheet/mock'),
}));
