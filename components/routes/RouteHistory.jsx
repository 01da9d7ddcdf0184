import { useRouter } from 'expo-router';

import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { useRouteRecording } from '@/queries/locationSettings';
import { useRoutes } from '@/queries/routes';

import { EmptyRoutes } from './EmptyRoutes';
import { RecordRoutesRow } from './RecordRoutesRow';
import { RouteRow } from './RouteRow';
import { RoutesSkeleton } from './RoutesSkeleton';

const RECENT_ROUTE_COUNT = 3;

function RecentRoutes({ routes }) {
	const router = useRouter();
	return (
		<>
			<List>
				{routes.slice(0, RECENT_ROUTE_COUNT).map((route) => (
					<RouteRow key={route.id} route={route} />
				))}
				{routes.length > RECENT_ROUTE_COUNT && (
					<Button
						variant="link"
						size="small"
						label="See all routes"
						onPress={() => router.push('/routes')}
					/>
				)}
			</List>
			<List>
				<RecordRoutesRow />
			</List>
		</>
	);
}

/** The section of My Health with the newest routes and "Record my routes". */
export function RouteHistory() {
	const query = useRoutes();
	const { isRecording } = useRouteRecording();
	return (
		<Section title="Route history">
			<QueryContent
				query={query}
				skeleton={<RoutesSkeleton count={2} />}
				errorTitle="Couldn’t load your routes"
				isErrorInline
			>
				{({ routes, historyDays }) =>
					routes.length > 0 ? (
						<RecentRoutes routes={routes} />
					) : (
						<EmptyRoutes historyDays={historyDays} />
					)
				}
			</QueryContent>
			{isRecording && <LocationPermissionBanner />}
		</Section>
	);
}
