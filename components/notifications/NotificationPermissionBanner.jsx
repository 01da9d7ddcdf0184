import BellOff from 'lucide-react-native/icons/bell-off';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/useAccount';
import { showErrorToast } from '@/lib/toast';

/** Offers to turn notifications on, while they are off. */
export function NotificationPermissionBanner({ className }) {
	const { adapters, notifications } = useAccount();
	const { permission } = useStore(notifications.store);
	if (permission === undefined || permission === 'granted') return null;

	const action =
		permission === 'denied'
			? {
					label: 'Open settings',
					onPress: () => adapters.push.openSettings().catch(showErrorToast),
				}
			: {
					label: 'Turn on',
					onPress: () => notifications.requestPermission().catch(showErrorToast),
				};
	return (
		<Banner icon={BellOff} title="Notifications are off" action={action} className={className} />
	);
}
