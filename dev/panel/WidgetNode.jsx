import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text, View } from 'react-native';
import { OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

// Android adds the font's padding to each line.
const LINE_HEIGHT_FACTOR = 1.35;

const convertSize = (size) => (size === 'match_parent' ? '100%' : size);

function convertStyle({ width, height, flexGap, backgroundGradient, ...style } = {}) {
	return { ...style, width: convertSize(width), height: convertSize(height), gap: flexGap };
}

/** Approximates, with React Native views, how Android draws a `node` of a resolved widget tree. */
export function WidgetNode({ node: { type, props, children }, isOverlaid = false }) {
	const style = [convertStyle(props.style), isOverlaid && { position: 'absolute' }];
	if (type === TextWidget) {
		const lineHeight = props.style.fontSize * LINE_HEIGHT_FACTOR;
		return (
			<Text numberOfLines={props.maxLines} allowFontScaling={false} style={[style, { lineHeight }]}>
				{props.text}
			</Text>
		);
	}

	const gradient = props.style?.backgroundGradient;
	return (
		<View style={[style, gradient && { overflow: 'hidden' }]}>
			{gradient && (
				<LinearGradient colors={[gradient.from, gradient.to]} style={StyleSheet.absoluteFill} />
			)}
			{type === SvgWidget && <SvgXml xml={props.svg} width="100%" height="100%" />}
			{children.map((child, index) => (
				<WidgetNode key={index} node={child} isOverlaid={type === OverlapWidget} />
			))}
		</View>
	);
}
