import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { TIMED_SHARING_TYPES } from '@/constants/sharing';
import { useIsUnsaved } from '@/hooks/useIsUnsaved';
import { useSetSharing, useSharePolicy } from '@/queries/sharing';

import { DurationOption } from './DurationOption';
import { PrecisionOption } from './PrecisionOption';
import { SHARING_LABELS } from './sharingLabels';
import { UnsavedNote } from './UnsavedNote';

/** The switch of one sharing `type` for `friend`, above its secondary options. */
export function SharingSwitch({ friend, type }) {
	const { policy, unsentChange } = useSharePolicy(friend);
	const setSharing = useSetSharing(friend.id);
	// Precision is offered while location is off, so that no precise point has to be shared first.
	const hasPrecision = type === 'location';
	const hasDuration = policy[type] && TIMED_SHARING_TYPES.includes(type);
	const isUnsaved = useIsUnsaved(
		type in unsentChange || (hasPrecision && 'isLocationApproximate' in unsentChange),
	);

	return (
		<View>
			<SwitchRow
				{...SHARING_LABELS[type]}
				isOn={policy[type]}
				onChange={(isOn) => setSharing(type, isOn)}
			/>
			{(hasPrecision || hasDuration) && (
				<View className="-mt-2 flex-row flex-wrap gap-x-2 pb-1 pl-[60px] pr-3.5">
					{hasPrecision && (
						<PrecisionOption friend={friend} isApproximate={policy.isLocationApproximate} />
					)}
					{hasDuration && (
						<DurationOption friend={friend} type={type} endsAt={policy[`${type}EndsAt`]} />
					)}
				</View>
			)}
			{isUnsaved && <UnsavedNote className="-mt-1 pb-3 pl-[60px] pr-3.5" />}
		</View>
	);
}
