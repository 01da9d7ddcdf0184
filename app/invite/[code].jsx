import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '@/hooks/useApp';
import { useHomePath } from '@/hooks/useHomePath';

/** Stores the code of an invite link for `usePendingInvite`, and leaves. */
export default function InviteScreen() {
	const router = useRouter();
	const homePath = useHomePath();
	const { code } = useLocalSearchParams();
	const { invite } = useApp();

	useEffect(() => {
		if (router.canGoBack()) router.back();
		else router.replace(homePath);
		invite.setState({ code });
	}, [code, homePath, invite, router]);

	return null;
}
