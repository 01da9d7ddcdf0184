import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useHealthState } from '@/hooks/useHealthState';
import { mergeClassNames } from '@/lib/classNames';

function ProgressCard({ progress, isPaused }) {
	const percent = Math.round(progress * 100);
	const title = isPaused ? 'Import paused' : 'Importing your history';
	return (
		<Card
			accessible
			role="progressbar"
			aria-label={title}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="gap-2"
		>
			<View className="flex-row items-baseline gap-3">
				<Text className="flex-1 font-semibold">{title}</Text>
				<Text variant="caption">{percent}%</Text>
			</View>
			<View className="h-1.5 overflow-hidden rounded-full bg-border">
				<View
					className={mergeClassNames('h-full rounded-full', isPaused ? 'bg-muted' : 'bg-tint')}
					style={{ width: `${percent}%` }}
				/>
			</View>
			<Text variant="caption">
				{isPaused ? 'It picks up again when you’re connected.' : 'Your charts fill in as it goes.'}
			</Text>
		</Card>
	);
}

/** Shows an import that is under way or held up. */
export function ImportStatus() {
	const { storeName, importChanges } = useAccount().health;
	const { availability, enabledMetrics, hasFailed, isPaused, progress } = useHealthState();

	if (enabledMetrics.length === 0) return null;
	if (availability === 'locked') {
		return (
			<Banner
				icon={Lock}
				title={`${storeName} is locked`}
				message="New readings arrive once you unlock your phone."
			/>
		);
	}
	if (hasFailed || availability !== 'available') {
		return (
			<Banner
				icon={CircleAlert}
				title={`Couldn’t read from ${storeName}`}
				action={{ label: 'Try again', onPress: () => importChanges() }}
			/>
		);
	}
	return progress === null ? null : <ProgressCard progress={progress} isPaused={isPaused} />;
}
