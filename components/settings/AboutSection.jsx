import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import { Linking } from 'react-native';

import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { CONTACT_EMAIL } from '@/constants/contact';
import { LEGAL_PAGES } from '@/constants/legal';
import { copyText } from '@/lib/clipboard';

/** Copies the address instead on a phone without a mail app. */
function composeEmail() {
	Linking.openURL(`mailto:${CONTACT_EMAIL}`).catch(() =>
		copyText(CONTACT_EMAIL, 'Address copied.'),
	);
}

export function AboutSection() {
	const router = useRouter();
	const version = Constants.expoConfig?.version;
	return (
		<Section title="About" note={version && `Nearbeat ${version}`}>
			<List>
				{Object.entries(LEGAL_PAGES).map(([name, { title }]) => (
					<ListRow key={name} title={title} onPress={() => router.push(`/legal/${name}`)} />
				))}
				<ListRow title="Contact us" description={CONTACT_EMAIL} onPress={composeEmail} />
			</List>
		</Section>
	);
}
