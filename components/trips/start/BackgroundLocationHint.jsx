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
			title="Location is set to “While using”"
			message="With “Always”, friends hear that you arrived even if Nearbeat gets closed."
			action={{
				label: 'Change',
				onPress: () => location.requestPermission('always').catch(showErrorToast),
			}}
		/>
	);
}
