import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './controls';

export function PhoneControls({ fakes: { background, network } }) {
	const hasNetwork = useStore(network.store, (state) => state.hasNetwork);
	return (
		<PanelSection title="Phone">
			<PanelButton
				label={hasNetwork ? 'Go offline' : 'Go online'}
				onPress={() => network.setHasNetwork(!hasNetwork)}
			/>
			<PanelButton label="Background wake-up" onPress={background.triggerWake} />
		</PanelSection>
	);
}
