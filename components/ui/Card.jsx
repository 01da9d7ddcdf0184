import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

/** With `onPress`, the whole card is a button. */
export function Card({ className, onPress, ...props }) {
	const cardClassName = mergeClassNames('rounded-card bg-card p-3.5', className);
	if (!onPress) return <View className={cardClassName} {...props} />;
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className={mergeClassNames(cardClassName, 'active:opacity-70')}
			{...props}
		/>
	);
}
