import { createContext, use } from 'react';

export const AccountContext = createContext(null);

/** Returns the open account (see `createAccount`). Only routes under `app/(account)` have one. */
export function useAccount() {
	return use(AccountContext);
}
