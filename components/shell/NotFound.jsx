import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useHomePath } from '@/hooks/useHomePath';

export function NotFound() {
	const router = useRouter();
	const homePath = useHomePath();
	return (
		<Screen>
			<EmptyState
				icon={Unlink}
				title="This link doesn’t work"
				message="It may be incomplete or out of date."
				action={{ label: 'Back to Nearbeat', onPress: () => router.dismissTo(homePath) }}
			/>
		</Screen>
	);
}
