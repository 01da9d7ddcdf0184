import { router } from 'expo-router';

import { ListRow } from '@/components/ui/List';
import { useNow } from '@/hooks/useNow';
import { formatRouteSummary, formatRouteTitle } from '@/lib/routes';

import { RouteThumbnail } from './RouteThumbnail';

export function RouteRow({ route }) {
	const now = useNow();
	return (
		<ListRow
			leading={<RouteThumbnail points={route.thumbnail} />}
			title={formatRouteTitle(route)}
			description={formatRouteSummary(route, now)}
			onPress={() => router.push(`/routes/${route.id}`)}
		/>
	);
}
