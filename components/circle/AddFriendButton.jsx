import { useRouter } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { formatCount } from '@/lib/text';
import { useFriendRequests } from '@/queries/friendRequests';

export function AddFriendButton() {
	const router = useRouter();
	const requestCount = useFriendRequests().data?.incoming.length;
	return (
		<View>
			<IconButton
				icon={UserRoundPlus}
				label={
					requestCount ? `Add a friend, ${formatCount(requestCount, 'request')}` : 'Add a friend'
				}
				className="bg-card"
				onPress={() => router.push('/add-friend')}
			/>
			<CountBadge count={requestCount} className="absolute -right-1 -top-1" />
		</View>
	);
}
