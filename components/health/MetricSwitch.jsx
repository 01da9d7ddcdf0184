import { SwitchRow } from '@/components/ui/SwitchRow';

import { METRIC_LABELS } from './metricLabels';

/** A `SwitchRow` with the name and icon of `metric`. */
export function MetricSwitch({ metric, ...props }) {
	const { title, icon, color } = METRIC_LABELS[metric];
	return <SwitchRow title={title} icon={icon} iconColor={color} {...props} />;
}
