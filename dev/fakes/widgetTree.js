import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

const PRIMITIVES = [FlexWidget, OverlapWidget, SvgWidget, TextWidget];

/** Calls the components of a widget `element` until only the library's primitives remain. */
export function resolveWidgetTree({ type, props }) {
	if (!PRIMITIVES.includes(type)) return resolveWidgetTree(type(props));
	const children = [props.children].flat(2).filter(Boolean).map(resolveWidgetTree);
	return { type, props, children };
}

/** Lists the texts of a resolved tree in reading order. */
export function listWidgetTexts({ props, children }) {
	return props.text ? [props.text] : children.flatMap(listWidgetTexts);
}
