import { useMutation } from '@tanstack/react-query';

import { useApp } from '@/hooks/useApp';

export function useSendSignInCode() {
	const { signInApi } = useApp();
	return useMutation({
		mutationFn: (email) => signInApi.sendSignInCode({ email }),
		meta: { isErrorInline: true },
	});
}

export function useSignIn() {
	const { adapters, preferences, session, signInApi } = useApp();
	return useMutation({
		async mutationFn({ email, code }) {
			const tokens = await signInApi.signIn({ email, code, deviceName: adapters.deviceName });
			await preferences.setState({ pendingSetupUserId: tokens.userId });
			await session.saveTokens(tokens);
		},
		meta: { isErrorInline: true },
	});
}
