import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useOwnPosition } from '@/hooks/useOwnPosition';

const BUTTON_CLASS_NAME = 'border border-border bg-background';

export function MapControls({ top, hasFriends, onFocusChange }) {
	const position = useOwnPosition();
	return (
		<View className="absolute right-4 gap-2.5 pt-2.5" style={{ top }}>
			{position && (
				<IconButton
					icon={LocateFixed}
					label="Show my location"
					className={BUTTON_CLASS_NAME}
					onPress={() => onFocusChange({ kind: 'user' })}
				/>
			)}
			{hasFriends && (
				<IconButton
					icon={UsersRound}
					iconSize={20}
					label="Show everyone"
					className={BUTTON_CLASS_NAME}
					onPress={() => onFocusChange({ kind: 'everyone' })}
				/>
			)}
		</View>
	);
}
