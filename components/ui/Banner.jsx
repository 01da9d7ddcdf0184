import { View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** A slim notice. `action` is `{ label, onPress }`. */
export function Banner({ icon, color = 'warning', title, message, action, className }) {
	return (
		<View
			role="status"
			className={mergeClassNames(
				'flex-row items-center gap-2 rounded-[10px] bg-card pl-3',
				!action && 'pr-3',
				className,
			)}
		>
			<Icon icon={icon} color={color} size={15} />
			<Text variant="caption" className="flex-1 py-2">
				<Text variant="caption" className="font-semibold text-foreground">
					{title}
				</Text>
				{message && `  ${message}`}
			</Text>
			{action && <Button variant="link" size="small" className="px-3" {...action} />}
		</View>
	);
}
