import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { formatStatus } from '@/lib/status';

import { HeartRateValue } from './HeartRateValue';

/** A person as their friend sees them: picture, name, status and, if shared, heart rate. */
export function PersonSummary({
	person,
	name = person.displayName,
	status,
	isHeartRateShared,
	heartRate,
}) {
	return (
		<View className="flex-row items-center gap-3">
			<Avatar person={person} />
			<View className="flex-1 gap-0.5">
				<Text variant="heading" numberOfLines={1}>
					{name}
				</Text>
				{status && (
					<Text numberOfLines={2} className="text-muted">
						{formatStatus(status)}
					</Text>
				)}
			</View>
			{isHeartRateShared && <HeartRateValue measurement={heartRate} />}
		</View>
	);
}
