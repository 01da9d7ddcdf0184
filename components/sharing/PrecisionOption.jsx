import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { useExtendSharing, useRestrictSharing } from '@/queries/sharing';

import { OptionMenu } from './OptionMenu';

/** Shows and changes whether `friend` sees a precise or an approximate location. */
export function PrecisionOption({ friend, isApproximate }) {
	const extendSharing = useExtendSharing(friend.id);
	const restrictSharing = useRestrictSharing(friend.id);

	return (
		<OptionMenu
			icon={isApproximate ? CircleDashed : LocateFixed}
			label="Location precision"
			value={isApproximate ? 'Approximate' : 'Precise'}
			isHighlighted={isApproximate}
			title="How exact should it be?"
			message={`Approximate shows ${friend.displayName} an area about 2\u00A0km wide instead of a pin. A trip they follow is always precise.`}
			choices={[
				{
					label: 'Precise',
					icon: LocateFixed,
					onSelect: () => extendSharing.mutate({ isLocationApproximate: false }),
				},
				{
					label: 'Approximate',
					icon: CircleDashed,
					onSelect: () => restrictSharing.mutate({ isLocationApproximate: true }),
				},
			]}
		/>
	);
}
