import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { usePendingInvite } from '@/hooks/usePendingInvite';
import { useNeedsOnboarding } from '@/queries/onboarding';

export default function TabsLayout() {
	const needsOnboarding = useNeedsOnboarding();
	usePendingInvite(!needsOnboarding);

	if (needsOnboarding) return <Redirect href="/onboarding" />;
	return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
