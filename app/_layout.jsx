import '../global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { PortalHost } from '@rn-primitives/portal';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppTheme } from '@/components/shell/AppTheme';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { ToastHost } from '@/components/shell/ToastHost';
import { DialogBackground } from '@/components/ui/DialogBackground';
import { useApp } from '@/hooks/useApp';

export { ErrorBoundary };

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
	const { accounts } = useApp();
	const { account, hasFailed } = useStore(accounts.store);
	const [areFontsLoaded, fontError] = useFonts(FONTS);
	const isReady = (account !== undefined || hasFailed) && (areFontsLoaded || Boolean(fontError));

	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	if (!isReady) return null;
	if (hasFailed) return <ErrorBoundary retry={accounts.loadAccount} />;
	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<KeyboardProvider>
				<AppTheme>
					<DialogBackground>
						<Stack screenOptions={{ headerShown: false }}>
							<Stack.Protected guard={Boolean(account)}>
								<Stack.Screen name="(account)" />
							</Stack.Protected>
							<Stack.Protected guard={!account}>
								<Stack.Screen name="(auth)" />
							</Stack.Protected>
							{/* The paywall sheet links here, and iOS would push a card behind an open sheet. */}
							<Stack.Screen name="legal/[name]" options={{ presentation: 'modal' }} />
						</Stack>
					</DialogBackground>
					<PortalHost />
					<ToastHost />
				</AppTheme>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
