import { SHARING_LABELS } from './sharingLabels';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useExtendSharing, useRestrictSharing, useSharePolicy } from '@/queries/sharing';

export function SharingSwitch({ friend, type }) {
	const { policy, unsentChange } = useSharePolicy(friend);
	const extendSharing = useExtendSharing(friend.id);
	const restrictSharing = useRestrictSharing(friend.id);
	const isUnsaved = useIsOffline() && type in unsentChange;

	return (
		<SwitchRow
			{...SHARING_LABELS[type]}
			{...(isUnsaved && { description: 'Not saved yet' })}
			isOn={policy[type] || extendSharing.isPending}
			onChange={(isOn) => (isOn ? extendSharing : restrictSharing).mutate({ [type]: isOn })}
		/>
	);
}
