import { View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Text } from './Text';

/** A count of unread things. Its parent's label says the count to a screen reader. */
export function CountBadge({ count, className }) {
	if (!count) return null;
	return (
		<View
			aria-hidden
			className={mergeClassNames(
				'pointer-events-none h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5',
				className,
			)}
		>
			<Text allowFontScaling={false} className="font-semibold text-micro text-white">
				{count > 99 ? '99+' : count}
			</Text>
		</View>
	);
}
