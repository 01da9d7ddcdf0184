import { Pressable } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Icon } from './Icon';

/** A round 44-point button. `label` is what a screen reader says. */
export function IconButton({ icon, label, color, iconSize = 22, className, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className={mergeClassNames(
				'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
				props.disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			<Icon icon={icon} color={color} size={iconSize} />
		</Pressable>
	);
}
