import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { FriendMenu } from '@/components/safety/FriendMenu';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/lib/toast';
import {
	useAcceptFriendRequest,
	useDeleteFriendRequest,
	useFriendRequests,
} from '@/queries/friendRequests';

function IncomingRequestCard({ person, isAccepting, onAccept }) {
	const declineRequest = useDeleteFriendRequest();
	return (
		<Card className="gap-3">
			<View className="flex-row items-center gap-3">
				<Avatar person={person} />
				<View className="flex-1 gap-0.5">
					<Text variant="heading" numberOfLines={2}>
						{person.displayName}
					</Text>
					<Text variant="caption">Wants to join your circle</Text>
				</View>
				<FriendMenu person={person} isFriend={false} />
			</View>
			<View className="flex-row gap-2.5">
				<Button
					variant="secondary"
					size="small"
					label="Decline"
					aria-label={`Decline ${person.displayName}`}
					className="flex-1 bg-background"
					disabled={isAccepting}
					isLoading={declineRequest.isPending}
					onPress={() => declineRequest.mutate(person.id)}
				/>
				<Button
					size="small"
					label="Accept"
					aria-label={`Accept ${person.displayName}`}
					className="flex-1"
					disabled={declineRequest.isPending}
					isLoading={isAccepting}
					onPress={onAccept}
				/>
			</View>
		</Card>
	);
}

export function IncomingRequests() {
	const router = useRouter();
	const people = useFriendRequests().data?.incoming;
	// An accepted request's card unmounts before the callbacks of `mutate` would run in it.
	const acceptRequest = useAcceptFriendRequest();

	function acceptPerson({ id }) {
		acceptRequest.mutate(id, {
			onSuccess: () => router.replace(`/friends/${id}/sharing`),
			onError(error) {
				if (error.code === 'friend_limit_reached') router.push('/paywall?reason=friends');
				else showErrorToast(error);
			},
		});
	}

	if (!people?.length) return null;
	return (
		<Section title="Requests">
			{people.map((person) => (
				<IncomingRequestCard
					key={person.id}
					person={person}
					isAccepting={acceptRequest.isPending && acceptRequest.variables === person.id}
					onAccept={() => acceptPerson(person)}
				/>
			))}
		</Section>
	);
}
