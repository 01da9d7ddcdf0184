import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { mergeClassNames } from '@/lib/classNames';

// prettier-ignore
const EMOJIS = [
	'🙂', '🥰', '😴', '🤒', '🥳', '😮‍💨',
	'☕', '🍝', '🏠', '💻', '📚', '🎧',
	'🏃', '🚴', '🧘', '🚗', '✈️', '🌴',
];

export function EmojiGrid({ value, onChange }) {
	return (
		<View
			role="radiogroup"
			aria-label="Suggested emoji"
			className="flex-row flex-wrap rounded-card bg-card p-1.5"
		>
			{EMOJIS.map((emoji) => (
				<Pressable
					key={emoji}
					role="radio"
					aria-checked={emoji === value}
					aria-label={emoji}
					className={mergeClassNames(
						'h-[52px] w-[16.6%] items-center justify-center rounded-[10px] border-2 active:opacity-60',
						emoji === value ? 'border-tint bg-tint/15' : 'border-transparent',
					)}
					onPress={() => onChange(emoji)}
				>
					<Text allowFontScaling={false} className="text-value">
						{emoji}
					</Text>
				</Pressable>
			))}
		</View>
	);
}
