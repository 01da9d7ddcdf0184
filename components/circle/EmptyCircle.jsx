import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { useProfile } from '@/queries/profile';

export function EmptyCircle() {
	const router = useRouter();
	const profile = useProfile();
	return (
		<EmptyState
			illustration={
				<View className="flex-row items-center gap-1">
					<Avatar person={profile} size={72} />
					{[0, 1, 2, 3].map((index) => (
						<View key={index} className="h-0.5 w-1.5 bg-muted/40" />
					))}
					<View className="h-[72px] w-[72px] items-center justify-center rounded-full border-2 border-dashed border-muted">
						<Icon icon={Plus} color="muted" size={28} />
					</View>
				</View>
			}
			title="Your circle starts with one"
			message="Swap invite codes with someone close. Nothing is shared until you turn it on."
			action={{ label: 'Add your first friend', onPress: () => router.push('/add-friend') }}
		/>
	);
}
