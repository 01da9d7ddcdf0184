import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { List, ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useCircle } from '@/queries/circle';
import { useProfile } from '@/queries/profile';

const AVATAR_SIZE = 34;

function SharedBenefitCard() {
	const profile = useProfile();
	const friend = useCircle().data?.[0];
	return (
		<Card className="flex-row items-center gap-3">
			<View className="flex-row items-center">
				<Avatar person={profile} size={AVATAR_SIZE} />
				<View className="-ml-2 rounded-full border-2 border-card">
					{friend ? (
						<Avatar person={friend} size={AVATAR_SIZE} />
					) : (
						<View className="h-[34px] w-[34px] items-center justify-center rounded-full bg-border">
							<Icon icon={UsersRound} color="muted" size={17} />
						</View>
					)}
				</View>
			</View>
			<Text variant="caption" className="flex-1">
				Friends get the longer history and alerts too, just between you and them.
			</Text>
		</Card>
	);
}

export function PlusBenefits() {
	return (
		<>
			<List>
				<ListRow
					icon={UsersRound}
					title="Unlimited friends"
					description="Room for everyone you love"
				/>
				<ListRow
					icon={ChartColumn}
					iconColor="steps"
					title="90 days of history"
					description="Instead of 7"
				/>
				<ListRow
					icon={BellRing}
					iconColor="heart"
					title="Extra alerts"
					description="Heart rate, late trips, resumed sharing"
				/>
			</List>
			<SharedBenefitCard />
		</>
	);
}
