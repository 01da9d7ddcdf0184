import { View } from 'react-native';

import { Text } from './Text';

/** A group of content with a small `title` above and an explanatory `note` below. */
export function Section({ title, note, children }) {
	return (
		<View className="gap-2 pt-1.5">
			{title && (
				<Text role="heading" variant="caption" className="px-0.5 font-semibold">
					{title}
				</Text>
			)}
			{children}
			{note && (
				<Text variant="caption" className="px-1">
					{note}
				</Text>
			)}
		</View>
	);
}
