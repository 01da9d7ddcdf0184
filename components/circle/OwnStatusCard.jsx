import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatStatus } from '@/lib/status';
import { formatCount } from '@/lib/text';
import { useCircle } from '@/queries/circle';
import { useProfile } from '@/queries/profile';
import { useIsPausedOnServer } from '@/queries/sharingPause';
import { useOwnStatus } from '@/queries/status';

function countHeartRateViewers(friends) {
	return friends.filter((friend) => friend.policy.heartRate).length;
}

export function OwnStatusCard() {
	const router = useRouter();
	const isCompact = useIsCompact();
	const profile = useProfile();
	const isPaused = useIsPausedOnServer();
	const status = useOwnStatus();
	const { data: viewerCount } = useCircle(countHeartRateViewers);
	const viewers = viewerCount && !isPaused ? formatCount(viewerCount, 'friend') : 'No one';

	return (
		<Card
			className="mb-2.5 flex-row items-center gap-3 py-2.5"
			accessibilityHint="Edits your status"
			onPress={() => router.push('/status')}
		>
			<Avatar person={profile} size={36} />
			<View className="flex-1">
				<Text numberOfLines={1} className="font-semibold">
					{status ? formatStatus(status) : 'Set a status'}
				</Text>
				<Text variant="caption">{viewers} can see your heart rate</Text>
			</View>
			{!isCompact && <Icon icon={ChevronRight} color="muted" size={18} />}
		</Card>
	);
}
