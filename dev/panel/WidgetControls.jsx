import { useState } from 'react';
import { Modal } from 'react-native';
import { useStore } from 'zustand';

import { ThemeScope } from '@/components/shell/ThemeScope';
import { useTheme } from '@/hooks/useTheme';
import { FriendChoiceScreen } from '@/widgets/FriendChoiceScreen';

import { PanelButton, PanelSection } from './controls';
import { HomeScreen } from './HomeScreen';

function FriendChoice({ widgets, onClose }) {
	const { snapshot, friendId } = useStore(widgets.store);
	return (
		<FriendChoiceScreen
			friends={snapshot.friends}
			friendId={friendId}
			onChoose={(chosenId) => widgets.chooseFriend(chosenId).then(onClose)}
			onCancel={onClose}
		/>
	);
}

export function WidgetControls({ fakes: { widgets } }) {
	const [openScreen, setOpenScreen] = useState(null);
	const theme = useTheme();
	const closeScreen = () => setOpenScreen(null);
	return (
		<PanelSection title="Widgets">
			<PanelButton label="Show home screen" onPress={() => setOpenScreen('home')} />
			<PanelButton label="Configure Friend distance" onPress={() => setOpenScreen('choice')} />
			<Modal visible={openScreen !== null} aria-label="Widgets" onRequestClose={closeScreen}>
				<ThemeScope theme={theme} style={{ flex: 1 }}>
					{openScreen === 'home' && <HomeScreen widgets={widgets} onClose={closeScreen} />}
					{openScreen === 'choice' && <FriendChoice widgets={widgets} onClose={closeScreen} />}
				</ThemeScope>
			</Modal>
		</PanelSection>
	);
}
