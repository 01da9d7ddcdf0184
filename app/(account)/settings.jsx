import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';

import { ExitPreviewSection } from '@/components/preview/ExitPreviewSection';
import { RecordRoutesRow } from '@/components/routes/RecordRoutesRow';
import { AboutSection } from '@/components/settings/AboutSection';
import { DeleteAccountRow } from '@/components/settings/DeleteAccountRow';
import { PermissionsSection } from '@/components/settings/PermissionsSection';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { Header } from '@/components/ui/Header';
import { List, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useIsPreview } from '@/hooks/usePreview';
import { useProfile } from '@/queries/profile';

export default function SettingsScreen() {
	const router = useRouter();
	const { email } = useProfile();
	const isPreview = useIsPreview();
	return (
		<Screen header={<Header title="Settings" />}>
			<PermissionsSection />
			<Section title="Your data and safety">
				<List>
					<RecordRoutesRow />
					<ListRow
						icon={Ban}
						iconColor="muted"
						title="Blocked people"
						onPress={() => router.push('/blocked')}
					/>
				</List>
			</Section>
			<Section title="Theme">
				<ThemePicker />
			</Section>
			<AboutSection />
			{isPreview ? (
				<ExitPreviewSection />
			) : (
				<Section title="Account" note={`Signed in as ${email}`}>
					<List>
						<SignOutRow />
						<DeleteAccountRow />
					</List>
				</Section>
			)}
		</Screen>
	);
}
