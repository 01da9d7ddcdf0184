import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { PrivacyShortcuts } from '@/components/privacy/PrivacyShortcuts';
import { PauseSwitch } from '@/components/sharing/PauseSwitch';
import { OFFLINE_SHARING_MESSAGE } from '@/components/sharing/sharingLabels';
import { SharingMatrix } from '@/components/sharing/SharingMatrix';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useCircle } from '@/queries/circle';

export default function PrivacyScreen() {
	const router = useRouter();
	const query = useCircle();
	const hasFriends = query.data?.length > 0;
	const accountControls = (
		<>
			<PauseSwitch />
			<PrivacyShortcuts />
		</>
	);

	return (
		<Screen
			header={<Header title="Privacy" />}
			offlineMessage={OFFLINE_SHARING_MESSAGE}
			isScrollable={!hasFriends}
			onRefresh={query.refetch}
		>
			{hasFriends ? (
				<SharingMatrix friends={query.data} header={accountControls} onRefresh={query.refetch} />
			) : (
				<>
					{accountControls}
					<QueryContent
						query={query}
						skeleton={<PersonCardsSkeleton />}
						errorTitle="Couldn’t load your friends"
					>
						{() => (
							<EmptyState
								icon={ShieldCheck}
								iconColor="success"
								title="No one sees anything"
								message="Once you add a friend, you choose here what they see."
								action={{ label: 'Add a friend', onPress: () => router.push('/add-friend') }}
							/>
						)}
					</QueryContent>
				</>
			)}
		</Screen>
	);
}
