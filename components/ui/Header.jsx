import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** The large title of a tab. */
export function TabHeader({ title, trailing }) {
	return (
		<View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
			<Text role="heading" variant="title" numberOfLines={1} className="grow">
				{title}
			</Text>
			{trailing}
		</View>
	);
}

/** A back button, or for a sheet a close button, beside a centred `title` or custom `children`. */
export function Header({ title, isSheet = false, trailing, children }) {
	const goBack = useGoBack();
	return (
		<View className="min-h-[56px] flex-row items-center gap-1 px-2">
			{isSheet ? (
				<IconButton icon={CircleX} label="Close" color="muted" iconSize={28} onPress={goBack} />
			) : (
				<IconButton icon={ChevronLeft} label="Back" iconSize={28} onPress={goBack} />
			)}
			<View className="flex-1">
				{children}
				{Boolean(title) && (
					<Text role="heading" variant="heading" numberOfLines={1} className="text-center">
						{title}
					</Text>
				)}
			</View>
			<View className="min-w-11 items-end">{trailing}</View>
		</View>
	);
}
