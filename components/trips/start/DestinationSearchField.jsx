import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/useTheme';

export function DestinationSearchField({ value, onChangeText }) {
	const { colors, scheme } = useTheme();
	return (
		<View className="flex-row items-center gap-2.5 rounded-card bg-card pl-3.5">
			<Icon icon={Search} color="muted" size={18} />
			<TextInput
				aria-label="Search destinations"
				placeholder="Where are you going?"
				value={value}
				onChangeText={onChangeText}
				autoCorrect={false}
				returnKeyType="search"
				keyboardAppearance={scheme}
				maxFontSizeMultiplier={2}
				placeholderTextColor={colors.muted}
				className="min-h-[48px] min-w-0 flex-1 font-normal text-[17px] text-foreground outline-none"
			/>
			{value !== '' && (
				<IconButton
					icon={CircleX}
					label="Clear destination"
					color="muted"
					iconSize={18}
					onPress={() => onChangeText('')}
				/>
			)}
		</View>
	);
}
