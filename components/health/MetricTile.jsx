import { METRIC_LABELS } from './metricLabels';
import { MetricTitle } from './MetricTitle';
import { MetricValue } from './MetricValue';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { describeMeasurement, formatValueParts } from '@/lib/readingText';

/** Half of a row in the grid of readings, or a whole row when it is alone in it. */
export function Tile({ metric, children, ...props }) {
	return (
		<Card className="grow basis-2/5 gap-1 pr-2" {...props}>
			{metric && <MetricTitle metric={metric} isShort />}
			{children}
		</Card>
	);
}

export function MetricTile({ metric, measurement, onPress }) {
	const { title, unit } = METRIC_LABELS[metric];
	const { parts, caption, isStale } = describeMeasurement(measurement, unit, useNow());
	return (
		<Tile
			metric={metric}
			aria-label={`${title}, ${formatValueParts(parts)}, ${caption}`}
			accessibilityHint="Shows its chart"
			onPress={onPress}
		>
			<MetricValue parts={parts} variant="subtitle" isStale={isStale} />
			<Text variant="caption">{caption.replace(' · ', '\n')}</Text>
		</Tile>
	);
}
