import { List } from '@/components/ui/List';
import { METRICS } from '@/constants/metrics';
import { useAccount } from '@/hooks/useAccount';
import { useHealthState } from '@/hooks/useHealthState';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/time';
import { useEnableMetrics } from '@/queries/healthAccess';

import { MetricSwitch } from './MetricSwitch';

function describeAccess(latestSampleTime, now) {
	if (latestSampleTime === undefined) return 'On';
	if (latestSampleTime === null) return 'Not shared from health data';
	return `Measured ${formatAge(latestSampleTime, now)}`;
}

function ImportSwitch({ metric }) {
	const { disableMetric } = useAccount().health;
	const { enabledMetrics, latestSampleTimes } = useHealthState();
	const enableMetrics = useEnableMetrics();
	const now = useNow();
	const isEnabled = enabledMetrics.includes(metric);

	return (
		<MetricSwitch
			metric={metric}
			description={isEnabled ? describeAccess(latestSampleTimes[metric], now) : 'Off'}
			isOn={isEnabled || enableMetrics.isPending}
			onChange={(isOn) => (isOn ? enableMetrics.mutate([metric]) : disableMetric(metric))}
		/>
	);
}

/** A switch per metric, which turns its import on or off. */
export function ImportSwitches() {
	return (
		<List>
			{METRICS.map((metric) => (
				<ImportSwitch key={metric} metric={metric} />
			))}
		</List>
	);
}
