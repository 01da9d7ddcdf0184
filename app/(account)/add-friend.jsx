import { useLocalSearchParams } from 'expo-router';

import { IncomingRequests } from '@/components/friendRequests/IncomingRequests';
import { InviteCodeCard } from '@/components/friendRequests/InviteCodeCard';
import { InviteCodeForm } from '@/components/friendRequests/InviteCodeForm';
import { OutgoingRequests } from '@/components/friendRequests/OutgoingRequests';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useFriendRequests } from '@/queries/friendRequests';

export default function AddFriendScreen() {
	const { code } = useLocalSearchParams();
	const query = useFriendRequests();
	return (
		<Screen
			kind="sheet"
			header={<Header isSheet title="Add a friend" />}
			offlineMessage="Requests need a connection."
		>
			<IncomingRequests />
			<InviteCodeForm key={code} linkedCode={code} />
			<Section title="Your code" note="Anyone with it can ask to join. You decide.">
				<InviteCodeCard />
			</Section>
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton count={1} />}
				errorTitle="Couldn’t load your requests"
				isErrorInline
			>
				{({ outgoing }) => <OutgoingRequests people={outgoing} />}
			</QueryContent>
		</Screen>
	);
}
