import Eye from 'lucide-react-native/icons/eye';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useExitPreview, useIsPreview } from '@/hooks/usePreview';

import { Icon } from './Icon';
import { Text } from './Text';

const HEIGHT = 44;
const MAX_FONT_SCALE = 1.2;

/** Returns the distance from the top of the window at which an overlay clears the banner. */
export function useOverlayTop() {
	const { top } = useSafeAreaInsets();
	return useIsPreview() ? top + HEIGHT : top;
}

/** Labels a screen or dialog in Preview mode, and otherwise renders nothing. */
export function SampleDataBanner() {
	const isPreview = useIsPreview();
	const exitPreview = useExitPreview();
	if (!isPreview) return null;
	return (
		<View className="flex-row items-center gap-1.5 bg-warning pl-4" style={{ height: HEIGHT }}>
			<Icon icon={Eye} color="background" size={17} />
			<Text
				variant="caption"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className="flex-1 font-bold text-background"
			>
				SAMPLE DATA
			</Text>
			<Pressable
				role="button"
				className="justify-center self-stretch pr-4 active:opacity-60"
				onPress={exitPreview}
			>
				<View className="rounded-full bg-background px-3 py-1">
					<Text
						variant="caption"
						maxFontSizeMultiplier={MAX_FONT_SCALE}
						className="font-semibold text-foreground"
					>
						Exit preview
					</Text>
				</View>
			</Pressable>
		</View>
	);
}
