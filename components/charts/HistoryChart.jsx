import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAccount } from '@/hooks/useAccount';

import { CHART_HEIGHT, PLOT_HEIGHT, PLOT_INSET, PLOT_TOP, Y_AXIS_WIDTH } from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { TimeAxis } from './TimeAxis';

const PAN_THRESHOLD = 8;
const MIN_HIGHLIGHT_WIDTH = 7;
const STEP_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION).map((name) => ({ name }));

function ColumnHighlight({ index, columnWidth }) {
	const width = Math.max(columnWidth, MIN_HIGHLIGHT_WIDTH);
	const left = PLOT_INSET + (index + 0.5) * columnWidth - width / 2;
	return (
		<View
			className="absolute top-0 rounded-t-lg bg-muted/15"
			style={{ left, width, height: PLOT_TOP + PLOT_HEIGHT }}
		/>
	);
}

/**
 * A chart of `columns`. A tap, a sideways drag or a screen reader's swipe calls `onSelect` with a
 * column's index; a tap on the selected column calls it with undefined.
 */
export function HistoryChart({ chart, columns, summary, selectedIndex, selectionText, onSelect }) {
	const { haptics } = useAccount().adapters;
	const [width, setWidth] = useState(0);
	const columnWidth = (width - Y_AXIS_WIDTH - 2 * PLOT_INSET) / columns.length;
	const lastIndex = columns.length - 1;

	const clampIndex = (index) => Math.min(Math.max(index, 0), lastIndex);
	const getIndexAt = (x) => clampIndex(Math.floor((x - PLOT_INSET) / columnWidth));

	function selectColumn(index) {
		if (index === selectedIndex) return;
		haptics.playSelection();
		onSelect(index);
	}

	function handleAccessibilityAction({ nativeEvent }) {
		const step = STEP_BY_ACTION[nativeEvent.actionName];
		selectColumn(selectedIndex === undefined ? lastIndex : clampIndex(selectedIndex + step));
	}

	// A vertical drag fails the pan, so that the page scrolls.
	const pan = Gesture.Pan()
		.withTestId('chart-pan')
		.runOnJS(true)
		.activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
		.failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
		.onUpdate(({ x }) => selectColumn(getIndexAt(x)));
	const tap = Gesture.Tap()
		.withTestId('chart-tap')
		.runOnJS(true)
		.maxDistance(PAN_THRESHOLD)
		.onStart(({ x }) => selectColumn(getIndexAt(x) === selectedIndex ? undefined : getIndexAt(x)));

	return (
		<View style={{ height: CHART_HEIGHT }}>
			{width > 0 && (
				<View
					accessibilityElementsHidden
					importantForAccessibility="no-hide-descendants"
					className="pointer-events-none absolute inset-0 overflow-hidden"
				>
					<TimeAxis columns={columns} columnWidth={columnWidth} range={chart.range} />
					{selectedIndex !== undefined && (
						<ColumnHighlight index={selectedIndex} columnWidth={columnWidth} />
					)}
					<ChartPlot
						metric={chart.metric}
						color={chart.color}
						columns={columns}
						columnWidth={columnWidth}
					/>
				</View>
			)}
			<GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
				<View
					accessible
					accessibilityRole="adjustable"
					aria-label={summary}
					aria-valuemin={0}
					aria-valuemax={lastIndex}
					aria-valuenow={selectedIndex ?? lastIndex}
					aria-valuetext={selectionText}
					accessibilityActions={ACCESSIBILITY_ACTIONS}
					onAccessibilityAction={handleAccessibilityAction}
					onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
					style={{ flex: 1 }}
				/>
			</GestureDetector>
		</View>
	);
}
