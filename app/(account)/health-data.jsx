import ExternalLink from 'lucide-react-native/icons/external-link';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { ImportStatus } from '@/components/health/ImportStatus';
import { ImportSwitches } from '@/components/health/ImportSwitches';
import { describeUnavailability } from '@/components/health/storeUnavailability';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { List, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { METRICS } from '@/constants/metrics';
import { useAccount } from '@/hooks/useAccount';
import { useHealthState } from '@/hooks/useHealthState';
import { useEnableMetrics, useOpenHealthSettings } from '@/queries/healthAccess';

export default function HealthDataScreen() {
	const { storeName } = useAccount().health;
	const { availability, enabledMetrics } = useHealthState();
	const enableMetrics = useEnableMetrics();
	const openSettings = useOpenHealthSettings();
	const header = <Header title="Health data" />;

	const unavailability = describeUnavailability(availability, storeName);
	if (unavailability) {
		const { title, message, installLabel } = unavailability;
		return (
			<Screen header={header}>
				<EmptyState
					icon={HeartPulse}
					iconColor="heart"
					title={title}
					message={message}
					action={installLabel && { label: installLabel, onPress: () => openSettings.mutate() }}
				/>
			</Screen>
		);
	}

	return (
		<Screen
			header={header}
			footer={
				enabledMetrics.length === 0 && (
					<Button
						label="Turn on all"
						isLoading={enableMetrics.isPending}
						onPress={() => enableMetrics.mutate(METRICS)}
					/>
				)
			}
		>
			<ImportStatus />
			<Section
				title={`Read from ${storeName}`}
				note="Turning a type on brings in up to 90 days. Turning it off stops new readings and keeps your history. Friends see only what you share with them."
			>
				<ImportSwitches />
			</Section>
			<Section
				title="Missing a reading?"
				note={`“Not shared from health data” means that access is off in ${storeName}, or that nothing has been recorded there yet.`}
			>
				<List>
					<ListRow
						title={`Open ${storeName} settings`}
						trailing={<Icon icon={ExternalLink} color="muted" size={18} />}
						onPress={() => openSettings.mutate()}
					/>
				</List>
			</Section>
		</Screen>
	);
}
