import { useLocalSearchParams, useRouter } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useFriend } from '@/queries/circle';

/** Renders `children(friend)` for the route's `friendId`, for as long as they are in the circle. */
export function FriendGate({ children }) {
	const router = useRouter();
	const query = useFriend(useLocalSearchParams().friendId);
	if (query.data) return children(query.data);

	const skeleton = <PersonCardsSkeleton count={2} />;
	const notFound = (
		<EmptyState
			icon={UserRoundX}
			iconColor="muted"
			title="Not in your circle"
			message="You’re no longer sharing anything with each other."
			action={{ label: 'Back to Circle', onPress: () => router.dismissTo('/') }}
		/>
	);
	return (
		<Screen header={<Header />}>
			<QueryContent query={query} skeleton={skeleton}>
				{() => (query.isFetching ? skeleton : notFound)}
			</QueryContent>
		</Screen>
	);
}
