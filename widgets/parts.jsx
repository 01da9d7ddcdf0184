import { PixelRatio } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { fontFamily } from '@/constants/typography.json';

import { buildIconSvg } from './icons';

export const PADDING = 12;
/** A widget below this height uses smaller values and icons. */
export const COMPACT_HEIGHT = 140;

// A widget cannot grow or scroll, so its text follows the system's font size only this far.
const MAX_FONT_SCALE = 1.15;

/** The card of a widget. A tap opens `url`, and a screen reader says `label`. */
export function Frame({ url, label, colors, style, children }) {
	return (
		<FlexWidget
			clickAction="OPEN_URI"
			clickActionData={{ uri: url }}
			accessibilityLabel={label}
			style={{
				width: 'match_parent',
				height: 'match_parent',
				padding: PADDING,
				borderRadius: 22,
				backgroundColor: colors.background,
				...style,
			}}
		>
			{children}
		</FlexWidget>
	);
}

export function Row({ style, children, ...props }) {
	return (
		<FlexWidget
			style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', ...style }}
			{...props}
		>
			{children}
		</FlexWidget>
	);
}

/** Takes the width that the other children of a `Row` leave. */
export function FlexibleColumn({ style, children }) {
	return <FlexWidget style={{ flex: 1, width: 0, ...style }}>{children}</FlexWidget>;
}

export function Label({ text, color, size = 12, weight = 'normal', maxLines = 1, style }) {
	const fontSize = size * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
	return (
		<TextWidget
			text={text}
			maxLines={maxLines}
			truncate="END"
			allowFontScaling={false}
			style={{ color, fontSize, fontFamily: fontFamily[weight], ...style }}
		/>
	);
}

export function Icon({ name, color, size }) {
	return <SvgWidget svg={buildIconSvg(name, color)} style={{ width: size, height: size }} />;
}

export function Disc({ size, style, children }) {
	return (
		<FlexWidget
			style={{
				width: size,
				height: size,
				borderRadius: size / 2,
				alignItems: 'center',
				justifyContent: 'center',
				...style,
			}}
		>
			{children}
		</FlexWidget>
	);
}

export function Avatar({ person, size, colors, style }) {
	return (
		<Disc size={size} style={{ backgroundColor: person.color, ...style }}>
			<Label text={person.initial} size={size * 0.42} weight="semibold" color={colors.white} />
		</Disc>
	);
}

// The width of a bold digit and the space below the baseline, as fractions of the font size.
const CHARACTER_WIDTH = 0.66;
const DESCENT = 0.3;
const UNIT_SIZE = 13;
const UNIT_WIDTH = 34;

/** A dominant `value` with its `unit` and `caption`, as large as the widget's size allows. */
export function Measurement({ value, unit, caption, color, colors, width, height }) {
	const availableWidth = width - 2 * PADDING - (unit ? UNIT_WIDTH : 0);
	const fittingSize = availableWidth / (value.length * CHARACTER_WIDTH);
	const size = Math.floor(Math.min(height < COMPACT_HEIGHT ? 26 : 44, fittingSize));
	const baselineOffset = Math.max(size - UNIT_SIZE, 0) * DESCENT;
	return (
		<FlexWidget style={{ width: 'match_parent' }}>
			<Row style={{ alignItems: 'flex-end', flexGap: 5 }}>
				<Label text={value} size={size} weight="bold" color={color} />
				<Label
					text={unit}
					size={UNIT_SIZE}
					color={colors.muted}
					style={{ marginBottom: baselineOffset }}
				/>
			</Row>
			<Label text={caption} size={width < 150 ? 11 : 12} color={colors.muted} />
		</FlexWidget>
	);
}
