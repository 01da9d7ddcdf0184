import { Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';
import { PullToRefresh } from './PullToRefresh';
import { SampleDataBanner } from './SampleDataBanner';
import { useAccount } from '@/hooks/useAccount';
import { cn } from '@/lib/cn';

/**
 * The frame of a screen: safe areas, `header`, banners, content, and a `footer` that stays above
 * the keyboard. `kind` is "page", "tab" or "sheet". With `isScrollable` false, `children` fill the
 * space without margins, for a list that scrolls by itself.
 */
export function Screen({
	kind = 'page',
	header,
	footer,
	offlineMessage,
	isScrollable = true,
	onRefresh,
	contentClassName,
	scrollRef,
	children,
}) {
	const insets = useSafeAreaInsets();
	const account = useAccount();
	// An iOS page sheet starts below the status bar, and the tab bar clears the home indicator.
	const paddingTop = kind === 'sheet' && Platform.OS === 'ios' ? 4 : insets.top;
	const paddingBottom = kind === 'tab' ? 0 : insets.bottom;

	return (
		<View className="flex-1 bg-background" style={{ paddingTop, paddingBottom }}>
			<KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
				<SampleDataBanner />
				{header}
				{account && <OfflineBanner message={offlineMessage} />}
				{isScrollable ? (
					<ScrollView
						ref={scrollRef}
						keyboardShouldPersistTaps="handled"
						contentContainerClassName={cn('grow gap-2.5 px-4 pb-4', contentClassName)}
						refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
					>
						{children}
					</ScrollView>
				) : (
					<View className="flex-1">{children}</View>
				)}
				{footer && <View className="gap-2.5 px-4 pb-3 pt-2">{footer}</View>}
			</KeyboardAvoidingView>
		</View>
	);
}
