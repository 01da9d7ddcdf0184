import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { SAVED_DESTINATION_NAMES } from '@/lib/destinations';

import { DESTINATION_ICONS } from './destinationIcons';

function Shortcut({ icon, label, accessibilityLabel = label, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={accessibilityLabel}
			className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-full bg-card px-2 active:opacity-70"
			onPress={onPress}
		>
			<Icon icon={icon} size={15} />
			<Text className="font-medium">{label}</Text>
		</Pressable>
	);
}

/** Home, Work and pin drop. `onPickPin(kind)` also sets a Home or Work that is not saved yet. */
export function DestinationShortcuts({ onChoose, onPickPin }) {
	const saved = useStore(useAccount().trips.store);
	return (
		<View className="flex-row flex-wrap gap-1.5">
			{Object.entries(SAVED_DESTINATION_NAMES).map(([kind, name]) => (
				<Shortcut
					key={kind}
					icon={saved[kind] ? DESTINATION_ICONS[kind] : Plus}
					label={name}
					accessibilityLabel={saved[kind] ? name : `Set ${name}`}
					onPress={() => (saved[kind] ? onChoose(saved[kind]) : onPickPin(kind))}
				/>
			))}
			<Shortcut icon={DESTINATION_ICONS.pin} label="Drop a pin" onPress={() => onPickPin('pin')} />
		</View>
	);
}
