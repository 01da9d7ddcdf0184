import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './controls';

const OUTCOME_LABELS = {
	succeed: 'Succeeds',
	cancel: 'Is cancelled',
	fail: 'Fails',
	pending: 'Stays pending',
};

export function BillingControls({ fakes: { billing } }) {
	const { outcome, isAvailable, pendingPurchase } = useStore(billing.store);
	return (
		<PanelSection title={`Next purchase (${outcome})`}>
			{Object.entries(OUTCOME_LABELS).map(([value, label]) => (
				<PanelButton key={value} label={label} onPress={() => billing.setOutcome(value)} />
			))}
			{isAvailable && pendingPurchase && (
				<PanelButton label="Approve purchase" onPress={billing.approvePendingPurchase} />
			)}
			<PanelButton
				label={isAvailable ? 'Make store unavailable' : 'Make store available'}
				onPress={() => billing.setIsAvailable(!isAvailable)}
			/>
			<PanelButton label="Clear store purchases" onPress={billing.clearPurchases} />
		</PanelSection>
	);
}
