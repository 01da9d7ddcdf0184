import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

import { ProfileCard } from '@/components/profile/ProfileCard';
import { TabHeader } from '@/components/ui/Header';
import { List, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { formatInviteCode } from '@/lib/invite';
import { formatStatus } from '@/lib/status';
import { useProfile } from '@/queries/profile';
import { useOwnStatus } from '@/queries/status';

export default function MoreScreen() {
	const router = useRouter();
	const { inviteCode, isSharingPaused, plan } = useProfile();
	const status = useOwnStatus();
	return (
		<Screen kind="tab" header={<TabHeader title="More" />} contentClassName="gap-4">
			<ProfileCard />
			<List>
				<ListRow
					icon={Smile}
					iconColor="steps"
					title="Status"
					description={status ? formatStatus(status) : 'Tell friends what you’re up to'}
					onPress={() => router.push('/status')}
				/>
				<ListRow
					icon={UserRoundPlus}
					title="Invite a friend"
					description={`Your code is ${formatInviteCode(inviteCode)}`}
					onPress={() => router.push('/add-friend')}
				/>
			</List>
			<List>
				<ListRow
					icon={ShieldCheck}
					iconColor="success"
					title="Privacy"
					description={isSharingPaused ? 'Sharing is paused' : 'Sharing and your data'}
					onPress={() => router.push('/privacy')}
				/>
				<ListRow
					icon={Bell}
					iconColor="heart"
					title="Alerts"
					description="Trips and heart rate"
					onPress={() => router.push('/alerts')}
				/>
				<ListRow
					icon={Sparkles}
					iconColor="sleep"
					title="Plan"
					description={plan === 'plus' ? 'Nearbeat Plus' : 'Free'}
					onPress={() => router.push('/plan')}
				/>
				<ListRow
					icon={Settings}
					iconColor="muted"
					title="Settings"
					description="Permissions and account"
					onPress={() => router.push('/settings')}
				/>
			</List>
		</Screen>
	);
}
