import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Vibrate from 'lucide-react-native/icons/vibrate';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withSequence,
	withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useOverlayTop } from '@/components/ui/SampleDataBanner';
import { Text } from '@/components/ui/Text';
import { WindowOverlay } from '@/components/ui/WindowOverlay';
import { SECOND_MS } from '@/constants/time';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { mergeClassNames } from '@/lib/classNames';
import { getNudgeRhythm, startPulses } from '@/lib/nudges';
import { formatAge, isReadingStale } from '@/lib/time';
import { useFriend } from '@/queries/circle';

const DISPLAY_DURATION_MS = 9 * SECOND_MS;
const HEADER_HEIGHT = 60;
const PULSE_SCALE = 1.25;

/** Pulses the phone at `bpm`, and with it `children` unless the user prefers reduced motion. */
function Pulse({ bpm, children }) {
	const { haptics } = useAccount().adapters;
	const isMotionReduced = useReducedMotion();
	const scale = useSharedValue(1);
	const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

	useEffect(
		() =>
			startPulses(getNudgeRhythm(bpm), () => {
				haptics.playPulse();
				if (isMotionReduced) return;
				scale.set(
					withSequence(withTiming(PULSE_SCALE, { duration: 90 }), withTiming(1, { duration: 180 })),
				);
			}),
		[bpm, haptics, isMotionReduced, scale],
	);

	return <Animated.View style={style}>{children}</Animated.View>;
}

function HeartbeatValue({ measurement: { value, measuredAt } }) {
	const now = useNow();
	const isStale = isReadingStale(measuredAt, now);
	return (
		<>
			<Text variant="value" className={mergeClassNames(isStale && 'text-muted')}>
				{Math.round(value)}
				<Text variant="caption" className="tracking-normal">
					{' bpm'}
				</Text>
			</Text>
			<Text variant="caption">
				{`${isStale ? 'last reading ·' : 'measured'} ${formatAge(measuredAt, now)}`}
			</Text>
		</>
	);
}

function NudgeCard({ friendId, onClose }) {
	const top = useOverlayTop();
	const friend = useFriend(friendId).data;
	const heartRate = friend?.heartRate;
	const title = friend && `${friend.displayName} ${heartRate ? 'sent a heartbeat' : 'nudged you'}`;

	useEffect(() => {
		if (title) AccessibilityInfo.announceForAccessibility(title);
	}, [title]);

	useEffect(() => {
		const timer = setTimeout(onClose, DISPLAY_DURATION_MS);
		return () => clearTimeout(timer);
	}, [onClose]);

	function openChat() {
		onClose();
		router.navigate(`/chats/${friendId}`);
	}

	if (!friend) return null;
	return (
		<WindowOverlay>
			<View
				className="absolute inset-x-4 flex-row items-center rounded-[20px] border border-border bg-card pr-1 shadow-lg shadow-black/30"
				style={{ top: top + HEADER_HEIGHT }}
			>
				<Pressable
					role="button"
					accessibilityHint="Opens the chat"
					className="flex-1 flex-row items-center gap-3.5 p-3.5 pr-0 active:opacity-70"
					onPress={openChat}
				>
					<View
						className={mergeClassNames(
							'items-center justify-center rounded-full',
							heartRate ? 'h-16 w-16 bg-heart/15' : 'h-11 w-11 bg-tint/15',
						)}
					>
						<Pulse bpm={heartRate?.value}>
							{heartRate ? (
								<Icon icon={Heart} color="heart" size={32} isFilled />
							) : (
								<Icon icon={Vibrate} size={22} />
							)}
						</Pulse>
					</View>
					<View className="flex-1">
						<Text numberOfLines={2} className="text-left font-semibold">
							{title}
						</Text>
						{heartRate && <HeartbeatValue measurement={heartRate} />}
					</View>
				</Pressable>
				<IconButton icon={X} label="Dismiss" color="muted" iconSize={20} onPress={onClose} />
			</View>
		</WindowOverlay>
	);
}

/**
 * Shows a received nudge over any screen. The heart rate comes from the cached circle, which has
 * one only while the sender shares it; the message carries none.
 */
export function NudgeBanner() {
	const { nudges } = useAccount().messages;
	const { nudge } = useStore(nudges);
	if (!nudge) return null;
	return <NudgeCard key={nudge.id} friendId={nudge.senderId} onClose={nudges.stopNudge} />;
}
