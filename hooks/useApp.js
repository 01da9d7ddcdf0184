import { createContext, use } from 'react';

export const AppContext = createContext(null);

/** Returns what `createApp` provides, whether or not anyone is signed in. */
export function useApp() {
	return use(AppContext);
}
