import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';

import { TRAVEL_MODES } from '@/components/trips/travelModes';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { HOUR_MS } from '@/constants/time';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/classNames';
import { formatAge, isReadingStale } from '@/lib/time';
import { formatSilence, formatTimeLeft, needsAttention } from '@/lib/trips';
import { useAvatarUri } from '@/queries/avatars';

import { MARKER_LAYERS } from './markers';

const FACE_SIZE = 48;
const HEIGHT_WITH_CHIP = 78;

const isLocationStale = (location, now) => now - location.recordedAt > HOUR_MS;

/** Returns the most useful fact about `friend` as `{ icon, color, text }`, or null. */
function getChip({ heartRate, location, trip }, now) {
	if (trip) {
		const color = needsAttention(trip, now) ? 'warning' : 'tint';
		const text = formatSilence(trip, now) ? 'No update' : formatTimeLeft(trip, now);
		return { icon: TRAVEL_MODES[trip.mode].icon, color, text };
	}
	if (isLocationStale(location, now)) {
		return { icon: Clock, color: 'muted', text: formatAge(location.recordedAt, now) };
	}
	if (!heartRate || isReadingStale(heartRate.measuredAt, now)) return null;
	const text = `${Math.round(heartRate.value)} · ${formatAge(heartRate.measuredAt, now)}`;
	return { icon: Heart, color: 'heart', text };
}

function PinChip({ icon, color, text }) {
	return (
		<View className="h-[26px] flex-row items-center gap-1 rounded-full border border-border bg-background px-2.5">
			<Icon icon={icon} color={color} size={12} isFilled={icon === Heart} />
			<Text variant="caption" allowFontScaling={false} className="font-semibold text-foreground">
				{text}
			</Text>
		</View>
	);
}

function PinFace({ friend, otherCount, isSelected, isFaded }) {
	return (
		<View className={mergeClassNames(otherCount > 0 && 'px-3')}>
			<View
				className={mergeClassNames(
					'rounded-full border-[3px] bg-background',
					isFaded ? 'border-border' : 'border-white',
					isSelected && 'border-tint',
				)}
			>
				<View className={mergeClassNames(isFaded && 'opacity-50')}>
					<Avatar person={friend} size={FACE_SIZE - 6} />
				</View>
			</View>
			{otherCount > 0 && (
				<View className="absolute right-0 top-0 rounded-full bg-foreground px-1.5 py-0.5">
					<Text allowFontScaling={false} className="font-bold text-micro text-background">
						{`+${otherCount}`}
					</Text>
				</View>
			)}
		</View>
	);
}

/** The face of `friend` on the map. It also stands for `otherCount` friends beneath it. */
export function FriendPin({ friend, otherCount, isSelected, hasRoomForChip, onPress }) {
	const { Marker } = useAccount().adapters.map;
	const { scheme } = useTheme();
	const now = useNow();
	const hasPhoto = Boolean(useAvatarUri(friend.avatarUrl));

	const { avatarUrl, displayName, location, trip } = friend;
	const isProminent = isSelected || Boolean(trip);
	const chip = isProminent || (hasRoomForChip && otherCount === 0) ? getChip(friend, now) : null;
	const isFaded = isLocationStale(location, now);
	const names = otherCount > 0 ? `${displayName} and ${otherCount} more` : displayName;
	const label = [`${names} on the map`, location.isApproximate && 'approximate', chip?.text]
		.filter(Boolean)
		.join(', ');

	return (
		<Marker
			position={location}
			anchorY={chip ? FACE_SIZE / 2 / HEIGHT_WITH_CHIP : 0.5}
			label={label}
			appearanceKey={[
				label,
				chip?.color,
				hasPhoto && avatarUrl,
				isFaded,
				isSelected,
				scheme,
			].join()}
			zIndex={isProminent ? MARKER_LAYERS.prominentFriend : MARKER_LAYERS.friend}
			onPress={onPress}
		>
			<View
				className="items-center justify-between"
				style={{ height: chip ? HEIGHT_WITH_CHIP : FACE_SIZE }}
			>
				<PinFace
					friend={friend}
					otherCount={otherCount}
					isSelected={isSelected}
					isFaded={isFaded}
				/>
				{chip && <PinChip {...chip} />}
			</View>
		</Marker>
	);
}
