import { useState } from 'react';
import { ScrollView, useColorScheme, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { ThemeScope } from '@/components/shell/ThemeScope';
import { Button } from '@/components/ui/Button';
import { THEMES } from '@/hooks/useTheme';

import { BillingControls } from './BillingControls';
import { HealthControls } from './HealthControls';
import { LocationControls } from './LocationControls';
import { MemberControls } from './MemberControls';
import { PhoneControls } from './PhoneControls';
import { PushControls } from './PushControls';
import { WatchControls } from './WatchControls';
import { WidgetControls } from './WidgetControls';

const CONTROL_GROUPS = [
	MemberControls,
	PhoneControls,
	HealthControls,
	WatchControls,
	LocationControls,
	PushControls,
	BillingControls,
	WidgetControls,
];

function DeveloperPanel({ fakes }) {
	const [isOpen, setIsOpen] = useState(false);
	const theme = THEMES[useColorScheme()] ?? THEMES.light;
	return (
		<ThemeScope theme={theme}>
			<View
				className="border-t border-border bg-background"
				style={{ paddingBottom: initialWindowMetrics?.insets.bottom }}
			>
				<Button
					variant="link"
					size="small"
					label={isOpen ? 'Close developer panel' : 'Developer panel'}
					onPress={() => setIsOpen(!isOpen)}
				/>
				{isOpen && (
					<ScrollView className="h-72" contentContainerClassName="gap-2.5 px-4 pb-4">
						{CONTROL_GROUPS.map((Controls, index) => (
							<Controls key={index} fakes={fakes} />
						))}
					</ScrollView>
				)}
			</View>
		</ThemeScope>
	);
}

/** Puts the panel below `App`, so that it covers no control. */
export function addDeveloperPanel(App, fakes) {
	return function DevelopmentApp() {
		return (
			<View className="flex-1">
				<View className="flex-1">
					<App />
				</View>
				<DeveloperPanel fakes={fakes} />
			</View>
		);
	};
}
