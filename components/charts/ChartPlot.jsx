import { memo } from 'react';
import { View } from 'react-native';
import { BarChart, ruleTypes, yAxisSides } from 'react-native-gifted-charts';

import { TOTAL_METRICS } from '@/constants/metrics';
import typography from '@/constants/typography.json';
import { useTheme } from '@/hooks/useTheme';
import { buildMarks, buildScale } from '@/lib/chart';
import { formatTick } from '@/lib/chartText';

import { PLOT_HEIGHT, PLOT_INSET, PLOT_TOP, Y_AXIS_WIDTH } from './chartLayout';

const COLUMN_FILL_RATIO = 0.62;
const MAX_CAPSULE_WIDTH = 10;
const MIN_POINT_WIDTH = 4;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 5;
const EMPTY_STACK = { value: 0, color: 'transparent' };

function getMarkShape(metric, columnWidth) {
	const filledWidth = columnWidth * COLUMN_FILL_RATIO;
	if (TOTAL_METRICS.includes(metric)) {
		const radius = Math.min(BAR_RADIUS, filledWidth / 2);
		return { width: filledWidth, minHeight: MIN_BAR_HEIGHT, radius };
	}
	const minWidth = ['restingHr', 'bp'].includes(metric) ? MIN_POINT_WIDTH : 0;
	const width = Math.max(minWidth, Math.min(filledWidth, MAX_CAPSULE_WIDTH));
	return { width, minHeight: Math.max(width, MIN_POINT_WIDTH), radius: width / 2 };
}

function renderConnector() {
	return <View className="w-px grow self-center bg-pressure/30" />;
}

/** Converts `marks` to the segments of a stacked bar, in which a transparent one lifts the next. */
function buildStacks(marks, markColors, borderRadius) {
	if (marks.length === 0) return [EMPTY_STACK];
	return marks.flatMap(({ bottom, top }, index) => {
		const previousTop = marks[index - 1]?.top ?? 0;
		const start = Math.max(bottom, previousTop);
		const mark = { value: Math.max(0, top - start), color: markColors[index], borderRadius };
		if (start === previousTop) return [mark];
		const innerBarComponent = index > 0 ? renderConnector : undefined;
		return [{ value: start - previousTop, color: 'transparent', innerBarComponent }, mark];
	});
}

/** Draws the grid, the value axis and the marks of `columns`. It takes no touches. */
export const ChartPlot = memo(function ChartPlot({ metric, color, columns, columnWidth }) {
	const { colors } = useTheme();
	const scale = buildScale(
		metric,
		columns.flatMap(({ points }) => points),
	);
	const { width, minHeight, radius } = getMarkShape(metric, columnWidth);
	const markColors = metric === 'bp' ? [colors.foreground, colors[color]] : [colors[color]];
	const bars = columns.map(({ points }) => {
		const marks = buildMarks(points, { metric, scale, minHeight, plotHeight: PLOT_HEIGHT });
		return { stacks: buildStacks(marks, markColors, radius) };
	});
	// The library applies `initialSpacing` once or twice depending on the layout engine, so an empty
	// bar centres the marks in their columns instead.
	const spacerWidth = PLOT_INSET + (columnWidth - width) / 2;
	const spacer = { spacing: 0, stacks: [{ ...EMPTY_STACK, barWidth: spacerWidth }] };

	return (
		<BarChart
			stackData={[spacer, ...bars]}
			width={columns.length * columnWidth + 2 * PLOT_INSET}
			height={PLOT_HEIGHT}
			maxValue={PLOT_HEIGHT}
			barWidth={width}
			spacing={columnWidth - width}
			initialSpacing={0}
			endSpacing={0}
			noOfSections={scale.ticks.length - 1}
			rulesType={ruleTypes.SOLID}
			rulesColor={colors.border}
			xAxisColor={colors.border}
			xAxisLabelsHeight={0}
			yAxisSide={yAxisSides.RIGHT}
			yAxisThickness={0}
			yAxisExtraHeight={PLOT_TOP}
			yAxisLabelWidth={Y_AXIS_WIDTH}
			yAxisLabelTexts={scale.ticks.map((tick) => formatTick(tick, metric))}
			yAxisTextStyle={{
				color: colors.muted,
				fontFamily: typography.fontFamily.normal,
				fontSize: 11,
				textAlign: 'right',
				width: Y_AXIS_WIDTH,
			}}
			allowFontScaling={false}
			animationDuration={0}
			disablePress
			disableScroll
		/>
	);
});
