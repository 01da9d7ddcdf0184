import Ban from 'lucide-react-native/icons/ban';

import { BlockedPersonRow } from '@/components/safety/BlockedPersonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useBlockedPeople } from '@/queries/safety';

export default function BlockedScreen() {
	const query = useBlockedPeople();
	return (
		<Screen header={<Header title="Blocked" />} onRefresh={query.refetch}>
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton count={2} />}
				errorTitle="Couldn’t load your blocked list"
			>
				{(people) =>
					people.length > 0 ? (
						<Section note="People you block can’t see you, message you or add you. They aren’t told.">
							<List>
								{people.map((person) => (
									<BlockedPersonRow key={person.id} person={person} />
								))}
							</List>
						</Section>
					) : (
						<EmptyState
							icon={Ban}
							iconColor="muted"
							title="No one is blocked"
							message="To block someone, tap ⋯ on their page, in your chat or on their request."
						/>
					)
				}
			</QueryContent>
		</Screen>
	);
}
