import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';

import { Icon } from '@/components/ui/Icon';
import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';

const REASON_TITLES = {
	harassment: 'Harassment or pressure',
	spam: 'Spam',
	impersonation: 'Pretending to be someone',
	other: 'Something else',
};

export function ReasonField({ control }) {
	const {
		field: { value, onChange },
		fieldState: { error },
	} = useController({ control, name: 'reason' });
	return (
		<Section title="What’s wrong?">
			<List role="radiogroup" aria-label="Reason">
				{Object.entries(REASON_TITLES).map(([reason, title]) => (
					<ListRow
						key={reason}
						role="radio"
						aria-checked={reason === value}
						title={title}
						trailing={
							reason === value ? (
								<Icon icon={CircleCheck} size={22} />
							) : (
								<Icon icon={Circle} color={error ? 'destructive' : 'muted'} size={22} />
							)
						}
						onPress={() => onChange(reason)}
					/>
				))}
			</List>
		</Section>
	);
}
