import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { NudgeBanner } from '@/components/chat/NudgeBanner';
import { NotificationRouter } from '@/components/notifications/NotificationRouter';
import { AccountGate } from '@/components/shell/AccountGate';
import { AccountContext } from '@/hooks/useAccount';
import { useApp } from '@/hooks/useApp';

export const unstable_settings = { anchor: '(tabs)' };

const SHEET_ROUTES = ['add-friend', 'status', 'edit-profile', 'start-trip', 'paywall', 'report'];

function getScreenOptions({ route }) {
	return { headerShown: false, presentation: SHEET_ROUTES.includes(route.name) ? 'modal' : 'card' };
}

export default function AccountLayout() {
	const { account } = useStore(useApp().accounts.store);

	useEffect(() => {
		account?.wake();
		return account?.listen();
	}, [account]);

	if (!account) return null;
	return (
		<AccountContext key={account.userId} value={account}>
			<QueryClientProvider client={account.queryClient}>
				<AccountGate>
					<Stack screenOptions={getScreenOptions} />
					<NotificationRouter />
					<NudgeBanner />
				</AccountGate>
			</QueryClientProvider>
		</AccountContext>
	);
}
