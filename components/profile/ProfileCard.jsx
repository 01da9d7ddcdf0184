import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/queries/profile';

export function ProfileCard() {
	const router = useRouter();
	const profile = useProfile();
	return (
		<Card
			aria-label={`${profile.displayName}, edit profile`}
			className="flex-row items-center gap-3.5"
			onPress={() => router.push('/edit-profile')}
		>
			<Avatar person={profile} size={64} />
			<View className="flex-1 gap-0.5">
				<Text variant="subtitle" numberOfLines={2}>
					{profile.displayName}
				</Text>
				<Text variant="caption">Edit name and photo</Text>
			</View>
			<Icon icon={ChevronRight} color="muted" size={18} />
		</Card>
	);
}
