import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';

export function PanelSection({ title, children }) {
	return (
		<Section title={title}>
			<View className="flex-row flex-wrap gap-2">{children}</View>
		</Section>
	);
}

export function PanelButton(props) {
	return <Button variant="secondary" size="small" {...props} />;
}
