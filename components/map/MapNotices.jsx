import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SampleDataBanner } from '@/components/ui/SampleDataBanner';
import { useAccount } from '@/hooks/useAccount';
import { isPermissionGranted } from '@/lib/locationRules';
import { showErrorToast } from '@/lib/toast';

const BANNER_CLASS_NAME = 'mx-4 mt-2.5 border border-border';

function LocationBanner() {
	const { location } = useAccount();
	const { permission, isPrecise } = useStore(location.store);
	const isGranted = isPermissionGranted(permission);
	if (isGranted && isPrecise) return null;

	const enableLocation = () =>
		isGranted ? location.openSettings() : location.requestPermission('whileUsing');
	return (
		<Banner
			icon={MapPinOff}
			color="tint"
			title={isGranted ? 'Precise location is off' : 'Location is off'}
			message="Showing friends only."
			action={{ label: 'Turn on', onPress: () => enableLocation().catch(showErrorToast) }}
			className={BANNER_CLASS_NAME}
		/>
	);
}

/** The banners that float over the top of the map. */
export function MapNotices() {
	return (
		<>
			<SampleDataBanner />
			<OfflineBanner message="Pins may be out of date." className={BANNER_CLASS_NAME} />
			<LocationBanner />
		</>
	);
}
