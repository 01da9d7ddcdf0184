import { FlexWidget } from 'react-native-android-widget';

import { COMPACT_HEIGHT, Disc, Frame, Icon, Label } from './parts';

const SETUP_TEXT = 'Open the app to set up';
const BRAND_GRADIENT = { from: '#FF4F70', to: '#D30F45', orientation: 'TL_BR' };
// The two lines of a narrow widget are balanced at this width.
const WRAPPED_TEXT_WIDTH = 106;
const MIN_ROW_LAYOUT_WIDTH = 250;

/** What a widget shows without data. `hint` says what is missing. */
export function SetupPrompt({ hint, url, colors, width, height }) {
	const isWide = width >= MIN_ROW_LAYOUT_WIDTH;
	const layout = isWide
		? { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', flexGap: 12 }
		: { justifyContent: 'space-between' };
	const markSize = !isWide && height < COMPACT_HEIGHT ? 26 : 38;
	return (
		<Frame url={url} label={`${hint}. ${SETUP_TEXT}`} colors={colors} style={layout}>
			<Disc size={markSize} style={{ backgroundGradient: BRAND_GRADIENT }}>
				<Icon name="heartPulse" color={colors.white} size={markSize * 0.56} />
			</Disc>
			<FlexWidget>
				<Label
					text={SETUP_TEXT}
					size={14}
					weight="semibold"
					maxLines={2}
					color={colors.foreground}
					style={isWide ? {} : { width: WRAPPED_TEXT_WIDTH }}
				/>
				<Label text={hint} color={colors.muted} />
			</FlexWidget>
		</Frame>
	);
}
