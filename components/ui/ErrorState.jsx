import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorMessage } from '@/lib/errors';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

/** The failure of `query`, with a retry. `isInline` makes it a banner, for one part of a screen. */
export function ErrorState({ query, title = 'Couldn’t load this', isInline = false }) {
	const icon = query.error.code === 'offline' ? WifiOff : CircleAlert;
	const action = { label: 'Try again', onPress: () => query.refetch() };
	if (isInline) return <Banner icon={icon} title={title} action={action} />;
	return (
		<EmptyState
			icon={icon}
			iconColor="warning"
			title={title}
			message={getErrorMessage(query.error)}
			action={{ ...action, variant: 'secondary' }}
		/>
	);
}
