import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useDeleteFriendRequest } from '@/queries/friendRequests';

function OutgoingRequestRow({ person }) {
	const cancelRequest = useDeleteFriendRequest();
	return (
		<ListRow
			leading={<Avatar person={person} size={36} />}
			title={person.displayName}
			trailing={
				<Button
					variant="link"
					size="small"
					label="Cancel"
					aria-label={`Cancel request to ${person.displayName}`}
					className="px-1"
					isLoading={cancelRequest.isPending}
					onPress={() => cancelRequest.mutate(person.id)}
				/>
			}
		/>
	);
}

export function OutgoingRequests({ people }) {
	if (people.length === 0) return null;
	return (
		<Section title="Waiting for a reply">
			<List>
				{people.map((person) => (
					<OutgoingRequestRow key={person.id} person={person} />
				))}
			</List>
		</Section>
	);
}
