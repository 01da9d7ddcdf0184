import { Platform } from 'react-native';

import { androidWidgets } from './androidWidgets';
import { iosWidgets } from './iosWidgets';

/**
 * The widgets, and the "live trips" on the lock screen. `showLiveTrip(trip)` starts or updates
 * one, and resolves to false when the system does not allow it.
 */
export const widgets = Platform.select({ ios: iosWidgets, android: androidWidgets });
