import { View } from 'react-native';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Says what belongs here and offers one `action`, the props of a `Button`. */
export function EmptyState({ icon, iconColor, illustration, title, message, action }) {
	return (
		<View className="grow items-center justify-center gap-2 px-4 py-8">
			<View className="pb-3">
				{illustration ?? <IconTile icon={icon} color={iconColor} size={64} />}
			</View>
			<Text role="heading" variant="subtitle" className="max-w-full text-center">
				{title}
			</Text>
			<Text className="max-w-full text-center text-muted">{message}</Text>
			{action && <Button className="mt-4 self-stretch" {...action} />}
		</View>
	);
}
