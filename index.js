import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { modelName } from 'expo-device';

import { registerAndroidWidgets } from '@/adapters/androidWidgets';
import { background } from '@/adapters/background';
import { billing } from '@/adapters/billing';
import { files } from '@/adapters/files';
import { haptics } from '@/adapters/haptics';
import { health } from '@/adapters/health';
import { location } from '@/adapters/location';
import { map } from '@/adapters/map';
import { network } from '@/adapters/network';
import { photoPicker } from '@/adapters/photoPicker';
import { push } from '@/adapters/push';
import { secureStorage } from '@/adapters/secureStorage';
import { watch } from '@/adapters/watch';
import { widgets } from '@/adapters/widgets';
import { createApp } from '@/createApp';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL is not set. See .env.example.');

registerAndroidWidgets();
registerRootComponent(
	createApp({
		serverUrl,
		deviceName: modelName ?? 'Phone',
		storage: AsyncStorage,
		background,
		billing,
		files,
		haptics,
		health,
		location,
		map,
		network,
		photoPicker,
		push,
		secureStorage,
		watch,
		widgets,
	}),
);
