import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { REACTIONS } from '@/constants/messages';

export function ReactionBar({ onSelect }) {
	return (
		<View className="flex-row justify-between gap-1">
			{REACTIONS.map(({ emoji, name }) => (
				<Pressable
					key={emoji}
					role="button"
					aria-label={`Send ${name}`}
					className="h-11 min-w-11 max-w-[62px] flex-1 items-center justify-center rounded-full bg-card active:opacity-60"
					onPress={() => onSelect(emoji)}
				>
					<Text allowFontScaling={false} className="text-[21px] leading-[28px]">
						{emoji}
					</Text>
				</Pressable>
			))}
		</View>
	);
}
