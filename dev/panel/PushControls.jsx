import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './controls';

const PERMISSION_LABELS = { granted: 'Allow', denied: 'Deny', undetermined: 'Reset permission' };

export function PushControls({ fakes: { background, push } }) {
	const { permission, presented } = useStore(push.store);

	async function changePermission(nextPermission) {
		await push.setPermission(nextPermission);
		await background.triggerWake();
	}

	return (
		<PanelSection title={`Notifications (${permission})`}>
			{Object.entries(PERMISSION_LABELS).map(([value, label]) => (
				<PanelButton key={value} label={label} onPress={() => changePermission(value)} />
			))}
			{presented.map(({ id, title, body }) => (
				<PanelButton
					key={id}
					label={`${title}: ${body}`}
					className="max-w-full"
					onPress={() => push.tapNotification(id)}
				/>
			))}
		</PanelSection>
	);
}
