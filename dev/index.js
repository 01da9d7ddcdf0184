import './browser.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { createFakeAdapters } from './fakes/createFakeAdapters';
import { addDeveloperPanel } from './panel/addDeveloperPanel';

// End-to-end tests set these options before the bundle loads.
const { serverUrl, hasPanel } = {
	serverUrl: process.env.EXPO_PUBLIC_DEV_SERVER_URL || 'http://127.0.0.1:5050',
	hasPanel: true,
	...globalThis.nearbeatOptions,
};

const fakes = createFakeAdapters({ serverUrl, storage: AsyncStorage });
globalThis.nearbeatFakes = fakes;

const App = createApp(fakes);
registerRootComponent(hasPanel ? addDeveloperPanel(App, fakes) : App);
