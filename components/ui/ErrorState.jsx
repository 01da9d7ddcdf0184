import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState } from './EmptyState';
import { getErrorMessage } from '@/lib/errors';

/** The failure of `query`, with a retry. */
export function ErrorState({ query, title = 'Couldn’t load this' }) {
	return (
		<EmptyState
			icon={query.error.code === 'offline' ? WifiOff : CircleAlert}
			iconColor="warning"
			title={title}
			message={getErrorMessage(query.error)}
			action={{ label: 'Try again', variant: 'secondary', onPress: () => query.refetch() }}
		/>
	);
}
