import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Map from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Pressable, View } from 'react-native';

import { ActiveTripBar } from '@/components/trips/ActiveTripBar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { mergeClassNames } from '@/lib/classNames';
import { useUnreadCount } from '@/queries/chats';

const TABS = [
	{ name: 'index', label: 'Circle', icon: UsersRound },
	{ name: 'map', label: 'Map', icon: Map },
	{ name: 'chats', label: 'Chats', icon: MessageCircle },
	{ name: 'health', label: 'My Health', icon: HeartPulse },
	{ name: 'more', label: 'More', icon: LayoutGrid },
];

function Tab({ label, icon, unreadCount, isSelected, onPress }) {
	return (
		<Pressable
			role="tab"
			aria-selected={isSelected}
			aria-label={unreadCount ? `${label}, ${unreadCount} unread` : label}
			className="min-h-[52px] flex-1 items-center justify-center gap-0.5 active:opacity-60"
			onPress={onPress}
		>
			<View>
				<Icon icon={icon} color={isSelected ? 'tint' : 'muted'} size={25} />
				<CountBadge count={unreadCount} className="absolute -top-1 left-4" />
			</View>
			<Text
				maxFontSizeMultiplier={1.1}
				className={mergeClassNames(
					'font-medium text-micro',
					isSelected ? 'text-tint' : 'text-muted',
				)}
			>
				{label}
			</Text>
		</Pressable>
	);
}

export function TabBar({ state, navigation, insets }) {
	const { haptics } = useApp().adapters;
	const unreadCount = useUnreadCount();

	function selectTab(name) {
		haptics.playSelection();
		const route = state.routes.find((candidate) => candidate.name === name);
		navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
		navigation.navigate(name);
	}

	return (
		<View className="bg-background" style={{ paddingBottom: insets.bottom }}>
			<ActiveTripBar />
			<View role="tablist" className="flex-row border-t border-border">
				{TABS.map(({ name, label, icon }) => (
					<Tab
						key={name}
						label={label}
						icon={icon}
						unreadCount={name === 'chats' ? unreadCount : 0}
						isSelected={state.routes[state.index].name === name}
						onPress={() => selectTab(name)}
					/>
				))}
			</View>
		</View>
	);
}
