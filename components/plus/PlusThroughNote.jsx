import Sparkles from 'lucide-react-native/icons/sparkles';

import { List, ListRow } from '@/components/ui/List';
import { PLUS_HISTORY_DAYS } from '@/constants/billing';
import { formatPlusThrough } from '@/lib/billing';
import { useProfile } from '@/queries/profile';

/** Tells a free member that the Plus of `friend` applies to their friendship. */
export function PlusThroughNote({ friend }) {
	const { plan } = useProfile();
	if (plan === 'plus' || friend.historyDays !== PLUS_HISTORY_DAYS) return null;
	return (
		<List>
			<ListRow
				icon={Sparkles}
				iconColor="sleep"
				title={formatPlusThrough([friend])}
				description="90 days of history and extra alerts, between the two of you"
			/>
		</List>
	);
}
