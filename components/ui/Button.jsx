import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/classNames';

import { Icon } from './Icon';
import { Text } from './Text';

const buttonVariants = cva(
	'min-w-11 flex-row items-center justify-center gap-2 active:opacity-70',
	{
		variants: {
			variant: { primary: 'bg-primary', secondary: 'bg-card', destructive: 'bg-card', link: '' },
			size: {
				regular: 'min-h-[50px] rounded-card px-5 py-2',
				small: 'min-h-11 rounded-full px-4 py-1',
			},
		},
	},
);

const LABEL_COLORS = {
	primary: 'white',
	secondary: 'tint',
	destructive: 'destructive',
	link: 'tint',
};

export function Button({
	label,
	icon,
	variant = 'primary',
	size = 'regular',
	isLoading = false,
	disabled = false,
	className,
	...props
}) {
	const { colors } = useTheme();
	const color = LABEL_COLORS[variant];
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			className={mergeClassNames(
				buttonVariants({ variant, size }),
				disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			{isLoading ? (
				<ActivityIndicator aria-hidden color={colors[color]} />
			) : (
				icon && <Icon icon={icon} color={color} size={size === 'small' ? 17 : 20} />
			)}
			<Text
				variant="heading"
				className={mergeClassNames('shrink text-center', size === 'small' && 'text-body')}
				style={{ color: colors[color] }}
			>
				{label}
			</Text>
		</Pressable>
	);
}
