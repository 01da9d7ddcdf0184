export function WidgetControls() {
	return null;
}
