import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChartPlaceholder } from '@/components/charts/ChartPlaceholder';
import { HistoryChart } from '@/components/charts/HistoryChart';
import { PressureLegend } from '@/components/charts/PressureLegend';
import { RangePicker } from '@/components/charts/RangePicker';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { buildColumns } from '@/lib/chart';
import { describeColumn, describeHistory, formatSpokenSummary } from '@/lib/chartText';
import { describeMeasurement, formatValueParts } from '@/lib/readingText';
import { useHistory } from '@/queries/readings';

import { METRIC_LABELS } from './metricLabels';
import { MetricTitle } from './MetricTitle';
import { MetricValue } from './MetricValue';

function formatHeadline({ parts, caption }) {
	return `${parts ? formatValueParts(parts) : 'No readings'}, ${caption}`;
}

/** The unit is left to the headline beside it, except in a duration. */
function Statistic({ parts }) {
	return (
		<View className="ml-auto">
			{['h', 'min'].includes(parts[0].unit) ? (
				<MetricValue parts={parts} variant="heading" />
			) : (
				<Text variant="heading" className="font-bold">
					{parts[0].number}
				</Text>
			)}
		</View>
	);
}

/** `headline` is the latest reading or the selected column; `statistic` covers the whole chart. */
function CardHeader({ metric, headline, statistic }) {
	return (
		<View accessible className="gap-0.5">
			<View className="flex-row flex-wrap items-center justify-between gap-x-2">
				<MetricTitle metric={metric} />
				{statistic && <Text variant="caption">{statistic.label}</Text>}
			</View>
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
				{headline.parts ? (
					<MetricValue parts={headline.parts} variant="title" isStale={headline.isStale} />
				) : (
					<Text variant="subtitle" className="leading-9 text-muted">
						No readings
					</Text>
				)}
				{statistic && <Statistic parts={statistic.parts} />}
			</View>
			<Text variant="caption">{headline.caption}</Text>
		</View>
	);
}

/** The latest reading of `metric` above its chart. Selecting a column shows that column's values. */
export function MetricCard({ ownerId, metric, measurement, range, historyDays, onRangeChange }) {
	const now = useNow();
	const query = useHistory(ownerId, metric, range);
	const [selectedIndex, setSelectedIndex] = useState();
	const history = query.data;
	const columns = useMemo(() => history && buildColumns(history, range), [history, range]);

	const chart = { ...METRIC_LABELS[metric], metric, range };
	const statistic = history && describeHistory(history, chart);
	const selectedColumn = statistic && columns[selectedIndex];
	const headline = selectedColumn
		? describeColumn(selectedColumn, chart)
		: describeMeasurement(measurement, chart.unit, now);

	function handleRangeChange(nextRange) {
		setSelectedIndex(undefined);
		onRangeChange(nextRange);
	}

	return (
		<Card className="gap-2 pb-2.5">
			<CardHeader metric={metric} headline={headline} statistic={!selectedColumn && statistic} />
			{statistic ? (
				<HistoryChart
					chart={chart}
					columns={columns}
					summary={formatSpokenSummary(history, chart)}
					selectedIndex={selectedColumn && selectedIndex}
					selectionText={formatHeadline(headline)}
					onSelect={setSelectedIndex}
				/>
			) : (
				<ChartPlaceholder query={query} range={range} />
			)}
			{metric === 'bp' && <PressureLegend />}
			<RangePicker
				metric={metric}
				historyDays={historyDays}
				value={range}
				onChange={handleRangeChange}
			/>
		</Card>
	);
}
