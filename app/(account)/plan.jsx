import { PlanDetails } from '@/components/plus/PlanDetails';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useEntitlement } from '@/queries/billing';

export default function PlanScreen() {
	const query = useEntitlement();
	return (
		<Screen header={<Header title="Plan" />} onRefresh={query.refetch}>
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton />}
				errorTitle="Couldn’t load your plan"
			>
				{(entitlement) => <PlanDetails entitlement={entitlement} />}
			</QueryContent>
		</Screen>
	);
}
