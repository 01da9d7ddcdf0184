import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatColumnLabel } from '@/lib/chartText';
import { mergeClassNames } from '@/lib/classNames';

import { CHART_HEIGHT, PLOT_INSET, PLOT_TOP } from './chartLayout';

/** Labels each day of a week, or draws a labelled line every six hours or at each month. */
export function TimeAxis({ columns, columnWidth, range }) {
	const isWeek = range === 'week';
	return columns.map(({ wallTime }, index) => {
		const label = formatColumnLabel(wallTime, range);
		return (
			label && (
				<View
					key={wallTime}
					className={mergeClassNames(
						'absolute justify-end',
						!isWeek && 'border-l border-border pl-1',
					)}
					style={{
						left: PLOT_INSET + index * columnWidth,
						top: PLOT_TOP,
						height: CHART_HEIGHT - PLOT_TOP,
						width: isWeek ? columnWidth : undefined,
					}}
				>
					<Text
						numberOfLines={1}
						maxFontSizeMultiplier={1.1}
						className="text-center text-micro text-muted"
					>
						{label}
					</Text>
				</View>
			)
		);
	});
}
