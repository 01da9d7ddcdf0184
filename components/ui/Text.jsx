import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

const textVariants = cva('text-left font-normal text-foreground', {
	variants: {
		variant: {
			display: 'font-bold text-display',
			title: 'font-bold text-title',
			value: 'font-bold text-value',
			subtitle: 'font-semibold text-subtitle',
			heading: 'font-semibold text-heading',
			body: 'text-body',
			caption: 'text-caption text-muted',
		},
	},
	defaultVariants: { variant: 'body' },
});

export const MAX_FONT_SCALE = 2;

const LARGE_VARIANTS = ['display', 'title', 'value', 'subtitle'];

/** A nested `Text` does not inherit: it needs its own `variant`. */
export function Text({ variant, className, ...props }) {
	return (
		<NativeText
			className={mergeClassNames(textVariants({ variant }), className)}
			maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.4 : MAX_FONT_SCALE}
			{...props}
		/>
	);
}
