import { addEventListener } from '@react-native-community/netinfo';

export const network = {
	/** Calls `listener` with whether the phone has a network, at once and on each change. */
	subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
