import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { NotFound } from '@/components/shell/NotFound';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LEGAL_PAGES } from '@/constants/legal';

export default function LegalScreen() {
	const { name } = useLocalSearchParams();
	if (!Object.hasOwn(LEGAL_PAGES, name)) return <NotFound />;

	const { title, summary, sections } = LEGAL_PAGES[name];
	return (
		<Screen
			kind="sheet"
			header={<Header isSheet title={title} />}
			contentClassName="gap-5 px-5 pt-2"
		>
			<Text variant="subtitle">{summary}</Text>
			{sections.map((section) => (
				<View key={section.title} className="gap-1">
					<Text role="heading" variant="heading">
						{section.title}
					</Text>
					<Text selectable className="leading-[22px] text-muted">
						{section.text}
					</Text>
				</View>
			))}
		</Screen>
	);
}
