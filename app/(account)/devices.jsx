import Smartphone from 'lucide-react-native/icons/smartphone';

import { ExitPreviewRow } from '@/components/preview/ExitPreviewSection';
import { DeviceRow } from '@/components/privacy/DeviceRow';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { Header } from '@/components/ui/Header';
import { List, ListRow } from '@/components/ui/List';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useIsPreview } from '@/hooks/usePreview';
import { useSessions } from '@/queries/sessions';

function DeviceSections({ sessions }) {
	const isPreview = useIsPreview();
	const currentSession = sessions.find((session) => session.isCurrent);
	const otherSessions = sessions.filter((session) => !session.isCurrent);
	return (
		<>
			<Section title="This device">
				<List>
					<ListRow icon={Smartphone} title={currentSession.deviceName} description="Active now" />
					{isPreview ? <ExitPreviewRow /> : <SignOutRow />}
				</List>
			</Section>
			<Section
				title="Other devices"
				note={
					otherSessions.length > 0
						? 'Sign out any device that you don’t recognize or no longer use.'
						: 'You aren’t signed in anywhere else.'
				}
			>
				{otherSessions.length > 0 && (
					<List>
						{otherSessions.map((session) => (
							<DeviceRow key={session.id} session={session} />
						))}
					</List>
				)}
			</Section>
		</>
	);
}

export default function DevicesScreen() {
	const query = useSessions();
	return (
		<Screen header={<Header title="Devices" />} onRefresh={query.refetch}>
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton count={2} />}
				errorTitle="Couldn’t load your devices"
			>
				{(sessions) => <DeviceSections sessions={sessions} />}
			</QueryContent>
		</Screen>
	);
}
