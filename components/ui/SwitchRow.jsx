import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useApp } from '@/hooks/useApp';
import { mergeClassNames } from '@/lib/classNames';

import { ListRow } from './List';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }) {
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
	}));
	return (
		<View
			className={mergeClassNames(
				'h-[31px] w-[51px] items-start rounded-full p-0.5',
				isOn ? 'bg-success' : 'bg-muted/40',
			)}
		>
			<Animated.View style={thumbStyle}>
				<View className="h-[27px] w-[27px] rounded-full bg-white" />
			</Animated.View>
		</View>
	);
}

/** A list row that is one switch. It takes the props of `ListRow`. */
export function SwitchRow({ isOn, onChange, ...props }) {
	const { haptics } = useApp().adapters;

	function toggleSwitch() {
		haptics.playSelection();
		onChange(!isOn);
	}

	return (
		<ListRow
			role="switch"
			aria-checked={isOn}
			aria-label={props.title}
			accessibilityHint={props.description}
			trailing={<SwitchTrack isOn={isOn} />}
			onPress={toggleSwitch}
			{...props}
		/>
	);
}
