import { View } from 'react-native';

import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useRouteRecording } from '@/queries/locationSettings';

import { RecordRoutesRow } from './RecordRoutesRow';

export function EmptyRoutes({ historyDays }) {
	const { isRecording } = useRouteRecording();
	return (
		<List>
			<View className="items-center gap-1 px-5 py-5">
				<Text variant="heading" className="text-center">
					No routes in the last {historyDays} days
				</Text>
				<Text className="text-center text-muted">
					{isRecording
						? 'Your next walk, ride or trip will show up here.'
						: 'Trips you share show up here. Turn on recording to keep your other routes too.'}
				</Text>
			</View>
			<RecordRoutesRow />
		</List>
	);
}
