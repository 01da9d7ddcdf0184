import { SignOutRow } from '@/components/settings/SignOutRow';
import { TabHeader } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useProfileQuery } from '@/queries/profile';

/** Renders `children` once the profile is known, from the cache or the server. */
export function AccountGate({ children }) {
	const query = useProfileQuery();
	if (query.data) return children;
	return (
		<Screen header={<TabHeader title="Nearbeat" />}>
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton />}
				errorTitle="Couldn’t open your account"
			/>
			{query.error && (
				<List>
					<SignOutRow />
				</List>
			)}
		</Screen>
	);
}
