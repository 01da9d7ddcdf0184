import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useStore } from 'zustand';

import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { showErrorToast } from '@/lib/toast';

const PERMISSION_LABELS = {
	undetermined: 'Not set up',
	denied: 'Off',
	granted: 'On',
	whileUsing: 'While using the app',
	always: 'Always',
};

/** Shows the system prompt the first time. After that, only the system settings can change it. */
function PermissionRow({ permission, requestPermission, openSettings, ...props }) {
	async function changePermission() {
		await (permission === 'undetermined' ? requestPermission() : openSettings());
	}

	return (
		<ListRow
			description={PERMISSION_LABELS[permission]}
			onPress={() => changePermission().catch(showErrorToast)}
			{...props}
		/>
	);
}

export function PermissionsSection() {
	const router = useRouter();
	const { adapters, location, notifications } = useAccount();
	const locationPermission = useLocationPermission();
	const notificationPermission = useStore(notifications.store, (state) => state.permission);
	return (
		<Section title="Permissions">
			<List>
				<ListRow
					icon={HeartPulse}
					iconColor="heart"
					title="Health data"
					description="Choose what Nearbeat reads"
					onPress={() => router.push('/health-data')}
				/>
				<PermissionRow
					icon={MapPin}
					title="Location"
					permission={locationPermission}
					requestPermission={() => location.requestPermission('whileUsing')}
					openSettings={location.openSettings}
				/>
				<PermissionRow
					icon={Bell}
					iconColor="warning"
					title="Notifications"
					permission={notificationPermission}
					requestPermission={notifications.requestPermission}
					openSettings={adapters.push.openSettings}
				/>
			</List>
		</Section>
	);
}
