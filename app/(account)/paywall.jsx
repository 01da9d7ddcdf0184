import { useLocalSearchParams } from 'expo-router';

import { PlusOffer } from '@/components/plus/PlusOffer';
import { PlusWelcome } from '@/components/plus/PlusWelcome';
import { useProfile } from '@/queries/profile';

export default function PaywallScreen() {
	const { reason } = useLocalSearchParams();
	const { plan } = useProfile();
	return plan === 'plus' ? <PlusWelcome /> : <PlusOffer reason={reason} />;
}
