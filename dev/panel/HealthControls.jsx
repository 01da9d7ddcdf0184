import { useStore } from 'zustand';

import { METRIC_LABELS } from '@/components/health/metricLabels';
import { METRICS } from '@/constants/metrics';

import { PanelButton, PanelSection } from './controls';

const pickInteger = (min, max) => min + Math.floor(Math.random() * (max - min + 1));

const VALUE_GENERATORS = {
	hr: () => pickInteger(58, 130),
	restingHr: () => pickInteger(52, 66),
	steps: () => pickInteger(200, 2000),
	sleepMin: () => pickInteger(360, 500),
	spo2: () => pickInteger(95, 99),
	bp: () => [pickInteger(110, 130), pickInteger(70, 85)],
};
const AVAILABILITY_LABELS = {
	available: 'Make available',
	locked: 'Lock',
	missing: 'Uninstall',
	unsupported: 'Make unsupported',
};

const getName = (metric) => METRIC_LABELS[metric].title.toLowerCase();

export function HealthControls({ fakes: { health } }) {
	const { availability, permissions } = useStore(health.store);
	return (
		<>
			<PanelSection title="Health samples (turn types on in My Health first)">
				{METRICS.map((metric) => (
					<PanelButton
						key={metric}
						label={`Add ${getName(metric)}`}
						onPress={() => health.addSample({ metric, value: VALUE_GENERATORS[metric]() })}
					/>
				))}
			</PanelSection>
			<PanelSection title="Health permissions">
				{METRICS.map((metric) => {
					const isDenied = permissions[metric] === 'denied';
					return (
						<PanelButton
							key={metric}
							label={`${isDenied ? 'Allow' : 'Deny'} ${getName(metric)}`}
							onPress={() => health.setPermission(metric, isDenied ? 'granted' : 'denied')}
						/>
					);
				})}
			</PanelSection>
			<PanelSection title="Health store">
				{Object.entries(AVAILABILITY_LABELS).map(([value, label]) => (
					<PanelButton
						key={value}
						label={label}
						disabled={value === availability}
						onPress={() => health.setAvailability(value)}
					/>
				))}
			</PanelSection>
		</>
	);
}
