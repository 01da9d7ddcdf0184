import { useState } from 'react';
import { Platform, View } from 'react-native';
import {
	KeyboardAvoidingView,
	KeyboardAwareScrollView,
	KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '@/hooks/useAccount';
import { mergeClassNames } from '@/lib/classNames';

import { OfflineBanner } from './OfflineBanner';
import { PullToRefresh } from './PullToRefresh';
import { SampleDataBanner } from './SampleDataBanner';

/** Space below the caret of a focused field, for its padding and its hint or error. */
const FOCUSED_FIELD_MARGIN = 64;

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
	onScroll,
	contentClassName,
	scrollRef,
	children,
}) {
	const insets = useSafeAreaInsets();
	const account = useAccount();
	const [footerHeight, setFooterHeight] = useState(0);
	// An iOS page sheet starts below the status bar, and the tab bar clears the home indicator.
	const paddingTop = kind === 'sheet' && Platform.OS === 'ios' ? 4 : insets.top;
	const paddingBottom = kind === 'tab' ? 0 : insets.bottom;

	// Scrollable content scrolls the focused field above the keyboard. Other content shrinks.
	return (
		<View className="flex-1 bg-background" style={{ paddingTop, paddingBottom }}>
			<KeyboardAvoidingView
				enabled={!isScrollable}
				automaticOffset
				behavior="padding"
				style={{ flex: 1 }}
			>
				<SampleDataBanner />
				{header}
				{account && <OfflineBanner message={offlineMessage} />}
				{isScrollable ? (
					<KeyboardAwareScrollView
						ref={scrollRef}
						onScroll={onScroll}
						keyboardShouldPersistTaps="handled"
						bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
						contentContainerStyle={{ flexGrow: 1 }}
						refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
					>
						<View className={mergeClassNames('grow gap-2.5 px-4 pb-4', contentClassName)}>
							{children}
						</View>
					</KeyboardAwareScrollView>
				) : (
					<View className="flex-1">{children}</View>
				)}
				{footer && (
					<KeyboardStickyView
						enabled={isScrollable}
						offset={{ opened: paddingBottom }}
						onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
					>
						<View className="gap-2.5 bg-background px-4 pb-3 pt-2">{footer}</View>
					</KeyboardStickyView>
				)}
			</KeyboardAvoidingView>
		</View>
	);
}
