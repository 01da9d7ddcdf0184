import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { THRESHOLD_RANGES } from '@/constants/alerts';
import { useAlertRule } from '@/queries/alerts';

import { ThresholdStepper } from './ThresholdStepper';

function LockedRow(props) {
	const router = useRouter();
	return (
		<ListRow
			aria-label={`${props.title}, comes with Plus`}
			trailing={
				<View className="flex-row items-center gap-1 rounded-full bg-background px-2 py-1">
					<Icon icon={Lock} size={12} />
					<Text variant="caption" className="font-semibold text-tint">
						Plus
					</Text>
				</View>
			}
			onPress={() => router.push('/paywall?reason=alerts')}
			{...props}
		/>
	);
}

/** The switch of the rule `kind`, and its threshold if it has one. Takes the props of `ListRow`. */
export function AlertRow({ settings, kind, isFree = false, thresholdLabel, ...props }) {
	const { rule, updateRule } = useAlertRule(settings, kind);
	if (!isFree && !settings.hasPlusAlerts) return <LockedRow {...props} />;
	return (
		<>
			<SwitchRow isOn={rule.enabled} onChange={(enabled) => updateRule({ enabled })} {...props} />
			{rule.enabled && kind in THRESHOLD_RANGES && (
				<ThresholdStepper
					name={props.title.toLowerCase()}
					label={thresholdLabel}
					value={rule.threshold}
					range={THRESHOLD_RANGES[kind]}
					onChange={(threshold) => updateRule({ threshold })}
				/>
			)}
		</>
	);
}
