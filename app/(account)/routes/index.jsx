import { EmptyRoutes } from '@/components/routes/EmptyRoutes';
import { RouteList } from '@/components/routes/RouteList';
import { RoutesSkeleton } from '@/components/routes/RoutesSkeleton';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useRoutes } from '@/queries/routes';

export default function RoutesScreen() {
	const query = useRoutes();
	const hasRoutes = query.data?.routes.length > 0;
	return (
		<Screen
			header={<Header title="Route history" />}
			isScrollable={!hasRoutes}
			onRefresh={query.refetch}
		>
			<QueryContent
				query={query}
				skeleton={<RoutesSkeleton count={6} />}
				errorTitle="Couldn’t load your routes"
			>
				{({ historyDays }) =>
					hasRoutes ? <RouteList query={query} /> : <EmptyRoutes historyDays={historyDays} />
				}
			</QueryContent>
		</Screen>
	);
}
