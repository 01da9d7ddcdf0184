import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useNow } from '@/hooks/useNow';
import { describeMeasurement, formatValueParts } from '@/lib/readingText';
import { formatAge } from '@/lib/time';

import { METRIC_LABELS } from './metricLabels';
import { MetricTitle } from './MetricTitle';
import { MetricValue } from './MetricValue';

const MIN_TILE_WIDTH = 125;

/** Half of a row in the grid of readings, or a whole row when it is alone or the text is large. */
export function Tile({ metric, children, ...props }) {
	const { fontScale } = useWindowDimensions();
	return (
		<Card
			className="grow basis-2/5 gap-1 pr-1"
			style={{ minWidth: MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
			{...props}
		>
			{metric && <MetricTitle metric={metric} isShort />}
			{children}
		</Card>
	);
}

export function MetricTile({ metric, measurement, onPress }) {
	const now = useNow();
	const isCompact = useIsCompact();
	const { title, unit } = METRIC_LABELS[metric];
	const { parts, caption, isStale } = describeMeasurement(measurement, unit, now);
	// "yesterday" does not fit beside a five-digit step count, so it becomes the caption.
	const isPreviousDayTotal = metric === 'steps' && !measurement.isToday && !isStale;

	function formatCaption() {
		if (isPreviousDayTotal) return 'yesterday';
		if (isStale) return caption.replace(' · ', '\n');
		return isCompact ? formatAge(measurement.measuredAt, now) : caption;
	}

	return (
		<Tile
			metric={metric}
			aria-label={`${title}, ${formatValueParts(parts)}, ${caption}`}
			accessibilityHint="Shows its chart"
			onPress={onPress}
		>
			<MetricValue
				parts={isPreviousDayTotal ? [{ ...parts[0], unit }] : parts}
				variant="subtitle"
				isStale={isStale}
			/>
			<Text variant="caption">{formatCaption()}</Text>
		</Tile>
	);
}
