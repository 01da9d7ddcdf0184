import { useLocalSearchParams } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';

import { DeleteRouteButton } from '@/components/routes/DeleteRouteButton';
import { RouteDetail, RouteDetailSkeleton } from '@/components/routes/RouteDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { isRefusal } from '@/lib/errors';
import { useRoute } from '@/queries/routes';

export default function RouteScreen() {
	const goBack = useGoBack();
	const { routeId } = useLocalSearchParams();
	const query = useRoute(routeId);
	const isMissing = Boolean(query.error) && isRefusal(query.error);
	const isShown = Boolean(query.data) && !isMissing;

	return (
		<Screen
			header={
				<Header title="Route" trailing={isShown && <DeleteRouteButton route={query.data} />} />
			}
		>
			{isMissing ? (
				<EmptyState
					icon={RouteOff}
					iconColor="muted"
					title="This route is gone"
					message="It was deleted, or it’s older than your history."
					action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
				/>
			) : (
				<QueryContent
					query={query}
					skeleton={<RouteDetailSkeleton />}
					errorTitle="Couldn’t load this route"
				>
					{(route) => <RouteDetail route={route} />}
				</QueryContent>
			)}
		</Screen>
	);
}
