// Android can open this screen before the app's root layout has loaded the styles.
import '../global.css';

import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { Linking, ScrollView, useColorScheme, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ThemeScope } from '@/components/shell/ThemeScope';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { InitialAvatar } from '@/components/ui/InitialAvatar';
import { List, ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { THEMES } from '@/hooks/useTheme';
import { APP_URL } from '@/lib/widgetSnapshot';

function FriendList({ friends, friendId, onChoose }) {
	return (
		<>
			<View className="gap-1 py-3">
				<Text role="heading" variant="title">
					Choose a friend
				</Text>
				<Text className="text-muted">
					The widget shows how far away they are, while they share their location with you.
				</Text>
			</View>
			<List role="radiogroup" aria-label="Friends">
				{friends.map(({ id, name, color }) => (
					<ListRow
						key={id}
						role="radio"
						aria-checked={id === friendId}
						title={name}
						leading={<InitialAvatar name={name} color={color} size={36} />}
						trailing={id === friendId && <Icon icon={Check} color="tint" />}
						onPress={() => onChoose(id)}
					/>
				))}
			</List>
		</>
	);
}

/** Configures a Friend distance widget. It is a root component, outside the app's providers. */
export function FriendChoiceScreen({ friends, friendId, onChoose, onCancel }) {
	const theme = THEMES[useColorScheme()] ?? THEMES.light;

	async function openApp() {
		await Linking.openURL(APP_URL);
		onCancel();
	}

	return (
		<SafeAreaProvider>
			<ThemeScope theme={theme} style={{ flex: 1, backgroundColor: theme.colors.background }}>
				<SafeAreaView style={{ flex: 1 }}>
					<ScrollView contentContainerClassName="grow gap-2.5 p-4">
						{friends.length > 0 ? (
							<FriendList friends={friends} friendId={friendId} onChoose={onChoose} />
						) : (
							<EmptyState
								icon={Users}
								title="Open the app to set up"
								message="Add a friend in Nearbeat, then add this widget again."
								action={{ label: 'Open Nearbeat', onPress: openApp }}
							/>
						)}
					</ScrollView>
					<View className="px-4 pb-3 pt-2">
						<Button variant="secondary" label="Cancel" onPress={onCancel} />
					</View>
				</SafeAreaView>
			</ThemeScope>
		</SafeAreaProvider>
	);
}
