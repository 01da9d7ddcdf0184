import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, TextInput, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/classNames';

import { MAX_FONT_SCALE, Text } from './Text';

/** A labelled react-hook-form input with its error below it. Other props go to `TextInput`. */
export function TextField({ control, name, label, hint, className, onChangeText, ...props }) {
	const { colors, scheme } = useTheme();
	const {
		field: { ref, value, onBlur, onChange },
		fieldState: { error },
	} = useController({ control, name });
	const errorMessage = error?.message;

	// The "alert" role makes neither VoiceOver nor TalkBack speak.
	useEffect(() => {
		if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
	}, [errorMessage]);

	function handleChangeText(text) {
		onChange(text);
		onChangeText?.(text);
	}

	return (
		<View className="gap-2">
			<Text variant="caption" className="px-0.5 font-semibold">
				{label}
			</Text>
			<TextInput
				ref={ref}
				aria-label={label}
				value={value}
				onBlur={onBlur}
				onChangeText={handleChangeText}
				keyboardAppearance={scheme}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				placeholderTextColor={colors.muted}
				className={mergeClassNames(
					'min-h-[50px] rounded-card border bg-card px-4 py-3 font-normal text-[17px] text-foreground outline-none',
					error ? 'border-destructive' : 'border-transparent focus:border-tint',
					className,
				)}
				{...props}
			/>
			{error ? (
				<Text role="alert" variant="caption" className="px-0.5 text-destructive">
					{errorMessage}
				</Text>
			) : (
				Boolean(hint) && (
					<Text variant="caption" className="px-0.5">
						{hint}
					</Text>
				)
			)}
		</View>
	);
}
