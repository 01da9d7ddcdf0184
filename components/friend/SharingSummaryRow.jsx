import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { SHARING_LABELS } from '@/components/sharing/sharingLabels';
import { List, ListRow } from '@/components/ui/List';
import { SHARING_TYPES } from '@/constants/sharing';
import { useProfile } from '@/queries/profile';
import { useSharePolicy } from '@/queries/sharing';

/** Returns "Heart rate, trips". */
function formatPolicy(policy) {
	const titles = SHARING_TYPES.filter((type) => policy[type]).map(
		(type) => SHARING_LABELS[type].title,
	);
	if (titles.length === 0) return 'Nothing right now';
	return titles.map((title, index) => (index === 0 ? title : title.toLowerCase())).join(', ');
}

/** Says what the user shares with `friend`, and opens the sharing controls. */
export function SharingSummaryRow({ friend }) {
	const router = useRouter();
	const { isSharingPaused } = useProfile();
	const { policy, unsentChange } = useSharePolicy(friend);
	const summary = isSharingPaused ? 'Sharing is paused' : formatPolicy(policy);
	return (
		<List>
			<ListRow
				icon={ShieldCheck}
				iconColor="success"
				title={`What you share with ${friend.displayName}`}
				description={Object.keys(unsentChange).length > 0 ? `${summary} · Not saved yet` : summary}
				onPress={() => router.push(`/friends/${friend.id}/sharing`)}
			/>
		</List>
	);
}
