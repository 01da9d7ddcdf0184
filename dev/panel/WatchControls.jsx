import { useStore } from 'zustand';

import { MINUTE_MS } from '@/constants/time';

import { PanelButton, PanelSection } from './controls';

function generateSamples(count) {
	return Array.from({ length: count }, (_, index) => ({
		value: 65 + Math.floor(Math.random() * 30),
		measuredAt: Date.now() - index * 5 * MINUTE_MS,
	}));
}

export function WatchControls({ fakes: { watch } }) {
	const isSyncEnabled = useStore(watch.store, ({ context }) => context.isSyncEnabled);
	return (
		<PanelSection title={isSyncEnabled ? 'Watch' : 'Watch (turn on heart rate in My Health first)'}>
			<PanelButton
				label="Deliver 1 sample"
				disabled={!isSyncEnabled}
				onPress={() => watch.deliverSamples(generateSamples(1))}
			/>
			<PanelButton
				label="Deliver 12 samples"
				disabled={!isSyncEnabled}
				onPress={() => watch.deliverSamples(generateSamples(12))}
			/>
		</PanelSection>
	);
}
