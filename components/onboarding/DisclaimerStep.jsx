import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { List, ListRow } from '@/components/ui/List';
import { DISCLAIMER_SECTIONS } from '@/constants/legal';

import { OnboardingStep } from './OnboardingStep';

const ROWS = [
	{ section: DISCLAIMER_SECTIONS.medical, icon: Stethoscope, iconColor: 'oxygen' },
	{ section: DISCLAIMER_SECTIONS.emergency, icon: Siren, iconColor: 'heart' },
	{ section: DISCLAIMER_SECTIONS.timing, icon: Clock, iconColor: 'warning' },
];

export function DisclaimerStep({ step, isFinishing }) {
	return (
		<OnboardingStep
			step={step}
			icon={Info}
			title="Before you start"
			message="Nearbeat is for feeling close."
			action={{ label: 'I understand', isLoading: isFinishing, onPress: step.goToNext }}
			skipLabel={null}
		>
			<List>
				{ROWS.map(({ section, ...iconProps }) => (
					<ListRow
						key={section.title}
						title={section.title}
						description={section.text}
						{...iconProps}
					/>
				))}
			</List>
		</OnboardingStep>
	);
}
