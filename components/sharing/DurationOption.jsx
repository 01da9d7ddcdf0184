import Clock from 'lucide-react-native/icons/clock';

import { useNow } from '@/hooks/useNow';
import { formatSharingEnd, SHARING_DURATIONS } from '@/lib/sharing';
import { useExtendSharing } from '@/queries/sharing';

import { OptionMenu } from './OptionMenu';
import { SHARING_LABELS } from './sharingLabels';

/** Shows and changes when `friend` stops seeing `type`. */
export function DurationOption({ friend, type, endsAt }) {
	const now = useNow();
	const extendSharing = useExtendSharing(friend.id);
	const { title } = SHARING_LABELS[type];

	return (
		<OptionMenu
			icon={Clock}
			label={`${title} time limit`}
			value={formatSharingEnd(endsAt, now)}
			isHighlighted={Boolean(endsAt)}
			title={`Share ${title.toLowerCase()} for how long?`}
			message={`When the time is up, it disappears from ${friend.displayName}’s phone by itself.`}
			choices={SHARING_DURATIONS.map(({ label, getEndsAt }) => ({
				label,
				onSelect: () => extendSharing.mutate({ [type]: true, endsAt: getEndsAt(Date.now()) }),
			}))}
		/>
	);
}
