import { Fragment, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RANGE_DAYS } from '@/constants/metrics';
import { listRanges } from '@/lib/readings';

import { MetricCard } from './MetricCard';
import { MetricTile } from './MetricTile';

/**
 * Shows one metric with its chart and the others as tiles; a tile moves into the chart when pressed.
 * `measurements` maps each metric to its latest measurement, or to undefined, for which
 * `renderEmptyTile(metric)` is shown. The grid must be a direct child of the view of `scrollRef`.
 */
export function MetricGrid({ ownerId, historyDays, measurements, renderEmptyTile, scrollRef }) {
	const [chosenMetric, setChosenMetric] = useState();
	const [chosenRange, setChosenRange] = useState('week');
	const isMotionReduced = useReducedMotion();
	const gridTop = useRef(0);

	const metrics = Object.keys(measurements);
	const chartMetric = [chosenMetric, ...metrics].find((metric) => measurements[metric]);
	const tileMetrics = metrics.filter((metric) => metric !== chartMetric);
	const isRangeAvailable =
		listRanges(chartMetric).includes(chosenRange) && RANGE_DAYS[chosenRange] <= historyDays;

	function selectMetric(metric) {
		setChosenMetric(metric);
		scrollRef.current?.scrollTo({ y: gridTop.current, animated: !isMotionReduced });
	}

	return (
		<View
			className="gap-2.5"
			onLayout={({ nativeEvent }) => {
				gridTop.current = nativeEvent.layout.y;
			}}
		>
			{chartMetric && (
				<MetricCard
					key={chartMetric}
					ownerId={ownerId}
					metric={chartMetric}
					measurement={measurements[chartMetric]}
					range={isRangeAvailable ? chosenRange : 'week'}
					historyDays={historyDays}
					onRangeChange={setChosenRange}
				/>
			)}
			{tileMetrics.length > 0 && (
				<View className="flex-row flex-wrap gap-2.5">
					{tileMetrics.map((metric) => (
						<Fragment key={metric}>
							{measurements[metric] ? (
								<MetricTile
									metric={metric}
									measurement={measurements[metric]}
									onPress={() => selectMetric(metric)}
								/>
							) : (
								renderEmptyTile(metric)
							)}
						</Fragment>
					))}
				</View>
			)}
		</View>
	);
}
