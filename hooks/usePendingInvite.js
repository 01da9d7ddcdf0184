import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from './useApp';

/** Opens Add Friend with the code of an invite link, once the user is signed in and `isReady`. */
export function usePendingInvite(isReady) {
	const router = useRouter();
	const { invite, session } = useApp();
	const code = useStore(invite, (state) => state.code);
	// Preview mode has an account without tokens.
	const isSignedIn = useStore(session.store, ({ tokens }) => Boolean(tokens));

	useEffect(() => {
		if (!code || !isSignedIn || !isReady) return;
		invite.setState({ code: null });
		router.navigate({ pathname: '/add-friend', params: { code } });
	}, [code, invite, isReady, isSignedIn, router]);
}
