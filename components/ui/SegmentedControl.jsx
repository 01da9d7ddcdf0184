import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Icon } from './Icon';
import { Text } from './Text';

/** Chooses one of `options`, each `{ value, label, icon?, accessibilityLabel? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
	return (
		<View role="radiogroup" aria-label={label} className="flex-row">
			<View className="absolute inset-x-0 inset-y-1 rounded-[10px] bg-border" />
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						aria-label={option.accessibilityLabel ?? option.label}
						className="min-h-11 flex-1 px-0.5 py-1.5 active:opacity-70"
						onPress={() => onChange(option.value)}
					>
						<View
							className={mergeClassNames(
								'grow flex-row items-center justify-center gap-1 rounded-lg',
								isSelected && 'bg-background',
							)}
						>
							{option.icon && (
								<Icon icon={option.icon} color={isSelected ? 'foreground' : 'muted'} size={13} />
							)}
							<Text
								variant="caption"
								numberOfLines={1}
								maxFontSizeMultiplier={1.3}
								className={mergeClassNames('shrink font-semibold', isSelected && 'text-foreground')}
							>
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
