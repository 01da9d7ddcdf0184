import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { CONTACT_EMAIL } from '@/constants/contact';

import { AppTheme } from './AppTheme';

/** Replaces the root layout, and so its providers, after a render error. */
export function ErrorBoundary({ retry }) {
	return (
		<AppTheme>
			<View className="flex-1 bg-background px-4">
				<EmptyState
					icon={CircleAlert}
					iconColor="warning"
					title="Something went wrong"
					message={`Your sharing hasn’t changed. If this keeps happening, write to ${CONTACT_EMAIL}.`}
					action={{ label: 'Try again', onPress: retry }}
				/>
			</View>
		</AppTheme>
	);
}
