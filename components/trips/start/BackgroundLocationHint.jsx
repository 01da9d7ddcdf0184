import Navigation from 'lucide-react-native/icons/navigation';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/useAccount';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { showErrorToast } from '@/lib/toast';

export function BackgroundLocationHint() {
	const { location } = useAccount();
	if (useLocationPermission() === 'always') return null;
	return (
		<Banner
			icon={Navigation}
			color="tint"
			title="Allow location “Always”"
			message="So your trip updates even if the app closes."
			action={{
				label: 'Allow',
				onPress: () => location.requestPermission('always').catch(showErrorToast),
			}}
		/>
	);
}
