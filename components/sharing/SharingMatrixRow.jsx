import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHARING_TYPES } from '@/constants/sharing';
import { useAccount } from '@/hooks/useAccount';
import { useIsUnsaved } from '@/hooks/useIsUnsaved';
import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/classNames';
import { useSetSharing, useSharePolicy } from '@/queries/sharing';

import { SHARING_LABELS } from './sharingLabels';
import { UnsavedNote } from './UnsavedNote';

const MIN_WIDTH_FOR_AVATARS = 360;

function MatrixSwitch({ name, type, isOn, isTimed, onChange }) {
	const { haptics } = useAccount().adapters;
	const { colors } = useTheme();
	const { title, icon, iconColor } = SHARING_LABELS[type];

	function toggleSwitch() {
		haptics.playSelection();
		onChange(type, !isOn);
	}

	return (
		<Pressable
			role="switch"
			aria-checked={isOn}
			aria-label={`${title} for ${name}${isTimed ? ', for a limited time' : ''}`}
			className="h-14 w-12 items-center justify-center active:opacity-60"
			onPress={toggleSwitch}
		>
			<View
				className="h-9 w-9 items-center justify-center rounded-[10px]"
				style={{ backgroundColor: isOn ? colors[iconColor] : colors.background }}
			>
				<Icon icon={icon} color={isOn ? 'background' : 'muted'} size={18} />
			</View>
			{isTimed && (
				<View className="absolute right-0 top-1 rounded-full bg-card p-0.5">
					<Icon icon={Clock} color="foreground" size={13} />
				</View>
			)}
		</Pressable>
	);
}

/** One friend against every sharing type. The rows of a list join into one card. */
export const SharingMatrixRow = memo(function SharingMatrixRow({ friend, isLast }) {
	const { width, fontScale } = useWindowDimensions();
	const { policy, unsentChange } = useSharePolicy(friend);
	const setSharing = useSetSharing(friend.id);
	const isUnsaved = useIsUnsaved(Object.keys(unsentChange).length > 0);

	return (
		<View className={mergeClassNames('bg-card', isLast && 'rounded-b-card')}>
			<View className="mx-3.5 h-px bg-border" />
			<View className="flex-row items-center pr-1.5">
				<Pressable
					role="button"
					aria-label={`Sharing with ${friend.displayName}`}
					className="min-h-14 flex-1 flex-row items-center gap-2.5 py-2 pl-3.5 active:opacity-60"
					onPress={() => router.push(`/friends/${friend.id}/sharing`)}
				>
					{width / fontScale >= MIN_WIDTH_FOR_AVATARS && <Avatar person={friend} size={32} />}
					<View className="flex-1">
						<Text numberOfLines={2} className="text-left font-medium">
							{friend.displayName}
						</Text>
						{isUnsaved && <UnsavedNote hasIcon={false} />}
						{!isUnsaved && policy.location && policy.isLocationApproximate && (
							<Text variant="caption" numberOfLines={1} className="text-[12px]">
								Approximate
							</Text>
						)}
					</View>
				</Pressable>
				{SHARING_TYPES.map((type) => (
					<MatrixSwitch
						key={type}
						name={friend.displayName}
						type={type}
						isOn={policy[type]}
						isTimed={Boolean(policy[`${type}EndsAt`])}
						onChange={setSharing}
					/>
				))}
			</View>
		</View>
	);
});
