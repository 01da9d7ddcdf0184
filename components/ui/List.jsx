import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** A card of rows with separators. */
export function List({ children, ...props }) {
	return (
		<View className="overflow-hidden rounded-card bg-card" {...props}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <View className="mx-3.5 h-px bg-border" />}
					{row}
				</Fragment>
			))}
		</View>
	);
}

/** With `onPress`, the row is a button and `trailing` defaults to a chevron. */
export function ListRow({
	title,
	description,
	icon,
	iconColor,
	leading,
	trailing,
	isDestructive = false,
	onPress,
	...props
}) {
	const Row = onPress ? Pressable : View;
	const hasChevron = Boolean(onPress) && trailing === undefined && !isDestructive;
	return (
		<Row
			className={mergeClassNames(
				'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5',
				onPress && 'active:bg-border/60',
				props.disabled && 'opacity-50',
			)}
			// Grouping would hide a control in `trailing` from a screen reader.
			accessible={Boolean(onPress) || !trailing}
			{...(onPress && { role: 'button', onPress })}
			{...props}
		>
			{icon ? <IconTile icon={icon} color={iconColor} /> : leading}
			<View className="flex-1 gap-0.5">
				<Text
					className={mergeClassNames(
						'font-medium text-heading',
						isDestructive && 'text-destructive',
					)}
				>
					{title}
				</Text>
				{Boolean(description) && <Text variant="caption">{description}</Text>}
			</View>
			{hasChevron ? <Icon icon={ChevronRight} color="muted" size={18} /> : trailing}
		</Row>
	);
}
