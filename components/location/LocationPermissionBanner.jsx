import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/useAccount';

const NOTICES = {
	off: {
		title: 'Location is off',
		message: 'Yours can’t be shared or recorded.',
		actionLabel: 'Turn on',
		requestAccess: (location) => location.requestPermission('whileUsing'),
	},
	imprecise: {
		title: 'Precise location is off',
		message: 'Yours can’t be shared or recorded.',
		actionLabel: 'Settings',
		requestAccess: (location) => location.openSettings(),
	},
	foregroundOnly: {
		color: 'muted',
		title: 'Limited location',
		message: 'Yours updates only while Nearbeat is open.',
		actionLabel: 'Change',
		requestAccess: (location) => location.requestPermission('always'),
	},
};

/**
 * Appears while location is shared, recorded or on a trip, and the permission does not allow it.
 * "While using" is a valid choice: `isForegroundAccepted` leaves it unmentioned.
 */
export function LocationPermissionBanner({ isForegroundAccepted = false, className }) {
	const { location } = useAccount();
	const permissionIssue = useStore(location.statusStore, (state) => state.permissionIssue);
	if (!permissionIssue) return null;
	if (permissionIssue === 'foregroundOnly' && isForegroundAccepted) return null;

	const { actionLabel, requestAccess, ...notice } = NOTICES[permissionIssue];
	return (
		<Banner
			{...notice}
			icon={MapPinOff}
			action={{ label: actionLabel, onPress: () => requestAccess(location) }}
			className={className}
		/>
	);
}
