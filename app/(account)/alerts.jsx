import { AlertSections } from '@/components/alerts/AlertSections';
import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useAlertSettings } from '@/queries/alerts';

export default function AlertsScreen() {
	const query = useAlertSettings();
	return (
		<Screen
			header={<Header title="Alerts" />}
			offlineMessage="Changing alerts needs a connection."
			onRefresh={query.refetch}
		>
			<NotificationPermissionBanner />
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton count={5} />}
				errorTitle="Couldn’t load your alerts"
			>
				{(settings) => <AlertSections settings={settings} />}
			</QueryContent>
		</Screen>
	);
}
