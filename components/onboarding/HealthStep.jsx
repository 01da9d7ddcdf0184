import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';

import { MetricSwitch } from '@/components/health/MetricSwitch';
import { describeUnavailability } from '@/components/health/storeUnavailability';
import { List } from '@/components/ui/List';
import { METRICS } from '@/constants/metrics';
import { useAccount } from '@/hooks/useAccount';
import { useHealthState } from '@/hooks/useHealthState';
import { useEnableMetrics, useOpenHealthSettings } from '@/queries/healthAccess';

import { OnboardingStep } from './OnboardingStep';

function UnavailableStep({ step, title, message, installLabel }) {
	const openSettings = useOpenHealthSettings();
	const actions = installLabel
		? { action: { label: installLabel, onPress: () => openSettings.mutate() } }
		: { action: { label: 'Continue', onPress: step.goToNext }, skipLabel: null };
	return (
		<OnboardingStep
			step={step}
			icon={HeartPulse}
			iconColor="heart"
			title={title}
			message={message}
			{...actions}
		/>
	);
}

export function HealthStep({ step }) {
	const { storeName, disableMetric } = useAccount().health;
	const { availability, enabledMetrics } = useHealthState();
	const enableMetrics = useEnableMetrics();
	const [selectedMetrics, setSelectedMetrics] = useState(
		enabledMetrics.length > 0 ? enabledMetrics : METRICS,
	);

	function selectMetric(metric, isSelected) {
		const otherMetrics = selectedMetrics.filter((other) => other !== metric);
		setSelectedMetrics(isSelected ? [...otherMetrics, metric] : otherMetrics);
		// After a return to this step, `metric` may already be importing.
		if (!isSelected && enabledMetrics.includes(metric)) disableMetric(metric);
	}

	const unavailability = describeUnavailability(availability, storeName);
	if (unavailability) return <UnavailableStep step={step} {...unavailability} />;

	return (
		<OnboardingStep
			step={step}
			icon={HeartPulse}
			iconColor="heart"
			title="Add your health data"
			message={`Choose what Nearbeat reads from ${storeName}. Friends see nothing until you share it.`}
			action={{
				label: 'Continue',
				disabled: selectedMetrics.length === 0,
				isLoading: enableMetrics.isPending,
				onPress: () => enableMetrics.mutate(selectedMetrics, { onSuccess: () => step.goToNext() }),
			}}
		>
			<List>
				{METRICS.map((metric) => (
					<MetricSwitch
						key={metric}
						metric={metric}
						isOn={selectedMetrics.includes(metric)}
						onChange={(isOn) => selectMetric(metric, isOn)}
					/>
				))}
			</List>
		</OnboardingStep>
	);
}
