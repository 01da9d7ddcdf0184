import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOffline } from '@/hooks/useIsOffline';

import { Banner } from './Banner';

export function OfflineBanner({
	message = 'Showing what was last saved.',
	className = 'mx-4 mb-2.5',
}) {
	if (!useIsOffline()) return null;
	return <Banner icon={WifiOff} title="Offline" message={message} className={className} />;
}
